import Papa from 'papaparse';

import type { Database } from '@/core/database/database';
import type { Viewer } from '@/core/database/transaction';
import type { OutgoingFile } from '@/core/files/fileDialogs';
import { sanitizeFileName } from '@/core/files/fileNames';

import { formatPlainValue } from '../formatCell';
import { scanRows, type TableRow } from '../rowPages';
import type { Table } from '../tables';
import { ENTRY_HEADERS, formatFieldHeader } from './columns';
import { FORMULA_PATTERN } from './formulaEscape';

type ExportRequest = { table: Table; viewer: Viewer; decimalSeparator: string };

// Excel reads a file without this mark in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

/** The rows of `table` that are open to `viewer`, oldest first. Pending rows are left out. */
export function createCsvFile(
  database: Database,
  { table, viewer, decimalSeparator }: ExportRequest,
): OutgoingFile {
  // Where the decimal separator is a comma, spreadsheets expect semicolons.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const formatRecords = (records: string[][]) =>
    `${Papa.unparse(records, { delimiter, quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`;

  function toRecord({ entry, values }: TableRow): string[] {
    const texts = table.fields.map((field) =>
      formatPlainValue(field, values[field.id] ?? '', decimalSeparator),
    );
    return [entry.day, entry.time, ...texts, entry.title, entry.body];
  }

  const { day, time, title, body } = ENTRY_HEADERS;
  const headers = [day, time, ...table.fields.map(formatFieldHeader), title, body];
  return {
    name: sanitizeFileName(`${table.name}.csv`),
    mimeType: 'text/csv',
    async content(writeChunk) {
      const writeText = (text: string) => writeChunk(new TextEncoder().encode(text));
      await writeText(BYTE_ORDER_MARK + formatRecords([headers]));
      const filter = { tableId: table.id, isCountedOnly: true };
      await scanRows(database, { filter, viewer }, (rows) =>
        writeText(formatRecords(rows.map(toRecord))),
      );
    },
  };
}
