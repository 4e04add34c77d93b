import Papa from 'papaparse';

import { groupByKey } from '@/core/collections/arrays';
import { UserError } from '@/core/errors/userError';
import { readText, type ReadableFile } from '@/core/files/file';
import { formatCount } from '@/core/text/formatCount';
import { parseDateTime } from '@/core/time/parseDate';

import { unescapeFormula } from './formulaEscape';

/** `rowNumber` is the one that a spreadsheet shows. */
export type SheetRecord = { rowNumber: number; texts: string[] };

export type Sheet = {
  fileName: string;
  /** A header is empty if the file has none for that column. */
  headers: string[];
  records: SheetRecord[];
  /** The number of non-empty rows above the header. */
  titleRowCount: number;
};

export const MAX_CSV_MEGABYTES = 20;
const MAX_CSV_ROW_COUNT = 100_000;
export const MAX_CSV_COLUMN_COUNT = 100;

// The comma is last, so that decimal commas do not win a tie.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_SIZE = 50;
const MAX_TITLE_ROW_COUNT = 15;

/** Reads a CSV file as people save it: any common delimiter, empty rows, a title above the header. */
export async function readSheet(file: ReadableFile): Promise<Sheet> {
  const allRecords = parseRecords(await readCsvText(file));
  const headerIndex = findHeaderIndex(allRecords.slice(0, SAMPLE_SIZE).map(({ texts }) => texts));
  const header = allRecords[headerIndex]?.texts;
  const records = allRecords
    .slice(headerIndex + 1)
    .filter(({ texts }) => texts.join() !== header?.join());
  const columnCount = header?.length ?? records[0]?.texts.length ?? 0;

  if (records.length === 0) throw new UserError(`“${file.name}” has no rows.`);
  if (records.length > MAX_CSV_ROW_COUNT || columnCount > MAX_CSV_COLUMN_COUNT) {
    const rowLimit = formatCount(MAX_CSV_ROW_COUNT, 'row');
    throw new UserError(
      `A CSV file can have up to ${rowLimit} and ${MAX_CSV_COLUMN_COUNT} columns.`,
    );
  }
  const headers = header ?? Array.from({ length: columnCount }, () => '');
  return { fileName: file.name, headers, records, titleRowCount: Math.max(headerIndex, 0) };
}

async function readCsvText(file: ReadableFile): Promise<string> {
  if (file.byteCount > MAX_CSV_MEGABYTES * 1_000_000) {
    throw new UserError(`A CSV file can be up to ${MAX_CSV_MEGABYTES} MB. Split it in two.`);
  }
  const text = await readText(file);
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new UserError(`“${file.name}” is not UTF-8 text. Save it as “CSV UTF-8” and try again.`);
  }
  return text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/, '');
}

function parseRecords(text: string): SheetRecord[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: detectDelimiter(text) });
  const [error] = errors;
  if (error) {
    throw new UserError(`Row ${(error.row ?? 0) + 1} has a quotation mark that is not closed.`);
  }
  return data
    .map((texts, index) => ({
      rowNumber: index + 1,
      texts: texts.map((value) => unescapeFormula(value.trim())),
    }))
    .filter(({ texts }) => texts.some(Boolean));
}

/** The delimiter that gives the most rows of one width. Papa's own guess fails on title rows. */
function detectDelimiter(text: string): string {
  const isOneNumberColumn = /^[^,\n]*(\n-?\d+(,\d+)?)+\s*$/.test(
    text.split('\n', SAMPLE_SIZE).join('\n'),
  );
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_SIZE });
    return [...groupByKey(data, (texts) => texts.length)]
      .filter(([width]) => width > 1 && !isOneNumberColumn)
      .map(([, rows]) => ({ delimiter, rowCount: rows.length }));
  });
  const maxRowCount = Math.max(...candidates.map(({ rowCount }) => rowCount));
  return candidates.find(({ rowCount }) => rowCount === maxRowCount)?.delimiter ?? '\t';
}

/** The fullest of the first rows that has only words, or -1 if none is wide enough. */
function findHeaderIndex(rows: readonly string[][]): number {
  const countTexts = (texts: string[]) => texts.filter(Boolean).length;
  const dataWidth = Math.max(0, ...rows.filter(hasNumberOrDate).map(countTexts));
  const widths = rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .map((texts) => (hasNumberOrDate(texts) ? 0 : countTexts(texts)));
  const headerWidth = Math.max(...widths);
  return headerWidth > dataWidth / 2 ? widths.indexOf(headerWidth) : -1;
}

function hasNumberOrDate(texts: string[]): boolean {
  return texts.some(
    (text) => /\d/.test(text) && (!/\p{L}/u.test(text) || parseDateTime(text, 'dmy') !== null),
  );
}
