import type { CellRow, CellValue } from '@/core/database/schema/customTables';
import type { EntryRow } from '@/core/database/schema/entries';
import type { Reader } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, type EntryDocument } from '@/core/entries/entryDocument';
import { UserError } from '@/core/errors/userError';
import { deriveUuid } from '@/core/text/deriveUuid';
import { parseNumber } from '@/core/text/parseNumber';

import { formatPlainValue } from './formatCell';
import { parseCell, type ParsedCell } from './parseCell';
import type { RowValues } from './rowValues';
import { findField, getTable, type Field, type Table } from './tables';

const CELL_NAMESPACE = 'c3d1a6f2-8e47-4b09-a5d3-61f0b7e92c48';

// The id is derived, so two devices that fill in the same blank create one cell.
function createCell(entryId: string, fieldId: string, value: CellValue): CellRow {
  return { id: deriveUuid(`${entryId}/${fieldId}`, CELL_NAMESPACE), entryId, fieldId, value };
}

/** A row written at `now`. `entryValues.tableId` is `null` until the editor has a table. */
export function createRowDocument(
  entryId: string,
  now: number,
  entryValues: Pick<EntryRow, 'tableId'> & Partial<EntryRow>,
  values: RowValues = {},
): EntryDocument {
  const entry = createEntryRow(entryId, now, { ...entryValues, contentKind: 'row' });
  const cells = Object.entries(values).map(([id, value]) => createCell(entryId, id, value));
  return createDocument(entry, { cells });
}

/** The cells of the previous table stay in the draft, and are dropped on Save. */
export function setRowTable(document: EntryDocument, tableId: string): EntryDocument {
  return { ...document, entry: { ...document.entry, tableId } };
}

/** A `value` of `null` makes the cell blank. */
export function setCellValue(
  document: EntryDocument,
  fieldId: string,
  value: CellValue | null,
): EntryDocument {
  const cells = document.cells.filter((cell) => cell.fieldId !== fieldId);
  if (value !== null) cells.push(createCell(document.entry.id, fieldId, value));
  return { ...document, cells };
}

/** Removes a row's values. It is in no figure, count or CSV until it is saved with a value. */
export function toPendingRow(document: EntryDocument): EntryDocument {
  return { ...document, entry: { ...document.entry, isPending: 1 }, cells: [] };
}

/** Builds a row from typed `texts`, by field key or label. Throws a `UserError` for bad input. */
export function parseRowDocument(
  table: Table,
  texts: Record<string, string>,
  { entryId, now, decimalSeparator }: { entryId: string; now: number; decimalSeparator?: string },
): EntryDocument {
  const values: RowValues = {};
  for (const [name, text] of Object.entries(texts)) {
    const field = findField(table, name);
    if (!field) {
      const keys = table.fields.map(({ key }) => key).join(', ');
      throw new UserError(`“${table.name}” has no field “${name}”. Its fields are: ${keys}.`);
    }
    const value = unwrapParsedCell(field, parseCell(field, text, decimalSeparator));
    if (value !== null) values[field.id] = value;
  }
  if (Object.keys(values).length === 0) {
    throw new UserError(`A row of “${table.name}” needs at least one value.`);
  }
  return createRowDocument(entryId, now, { tableId: table.id }, values);
}

/** Validates a row on Save and drops its blank cells. Other documents pass through. */
export async function prepareRowDocument(
  reader: Reader,
  document: EntryDocument,
): Promise<EntryDocument> {
  const { entry } = document;
  if (entry.contentKind !== 'row') return document;
  const table = await getTable(reader, entry.tableId);
  if (!table) throw new UserError('Choose a table and fill in a value first.');

  const cells = document.cells.flatMap((cell) => {
    const field = table.fields.find(({ id }) => id === cell.fieldId);
    const value = field ? unwrapParsedCell(field, validateDraftValue(field, cell.value)) : null;
    return value === null ? [] : [{ ...cell, value }];
  });
  const isPending = cells.length > 0 ? 0 : entry.isPending;
  return { ...document, entry: { ...entry, isPending }, cells };
}

function validateDraftValue(field: Field, value: CellValue): ParsedCell {
  if (field.type !== 'number') return parseCell(field, formatPlainValue(field, value));
  if (typeof value === 'number') return { status: 'valid', value };
  // A draft holds typed text only if the form refused it, with the separator that it is invalid for.
  const parsed = parseNumber(value, '.');
  return parsed.status === 'invalid' ? parsed : parseNumber(value, ',');
}

function unwrapParsedCell(field: Field, parsed: ParsedCell): CellValue | null {
  if (parsed.status === 'invalid') {
    throw new UserError(`${field.label}: ${parsed.message}`, { field: field.id });
  }
  return parsed.status === 'valid' ? parsed.value : null;
}
