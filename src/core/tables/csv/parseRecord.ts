import type { EntryRow } from '@/core/database/schema/entries';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/core/entries/validateEntry';
import { truncateText } from '@/core/text/truncateText';
import { DATE_ORDERS, parseDateTime, parseTime } from '@/core/time/parseDate';

import { parseCell } from '../parseCell';
import type { RowValues } from '../rowValues';
import type { Field } from '../tables';
import {
  ENTRY_COLUMN_NAMES,
  isBlankMarker,
  type ColumnMapping,
  type EntryColumnName,
} from './columns';
import type { SheetRecord } from './readSheet';
import {
  DECIMAL_SEPARATORS,
  expandSerialDate,
  parseSheetNumber,
  parseWithFormat,
  type Ambiguity,
} from './valueFormats';

export type ImportColumn = ColumnMapping & {
  header: string;
  /** The column's first non-empty text. */
  example: string;
  /** Set if the target is a field, existing or new. */
  field: Field | undefined;
  ambiguity: Ambiguity | null;
};

export type ImportRow = { entry: Partial<Pick<EntryRow, EntryColumnName>>; values: RowValues };

export type InvalidRow = { rowNumber: number; message: string };

const PROBLEMS = {
  day: 'is not a date',
  date: 'is not a date',
  time: 'is not a time',
  number: 'is not a number',
  boolean: 'is neither yes nor no',
  choice: 'cannot be added as a choice',
  text: 'is too long',
  title: 'is too long',
  body: 'is too long',
};

type ColumnType = keyof typeof PROBLEMS;

const MAX_QUOTED_LENGTH = 30;

/** What a column holds, or undefined if it is skipped. */
export function getColumnType({
  target,
  field,
}: Pick<ImportColumn, 'target' | 'field'>): ColumnType | undefined {
  return field?.type ?? ENTRY_COLUMN_NAMES.find((name) => name === target);
}

export function parseRecord(
  { rowNumber, texts }: SheetRecord,
  columns: readonly ImportColumn[],
): ImportRow | InvalidRow {
  if (texts.slice(columns.length).some(Boolean)) {
    return { rowNumber, message: 'It has more values than there are columns.' };
  }

  const row: ImportRow = { entry: {}, values: {} };
  for (const [index, column] of columns.entries()) {
    const text = texts[index] ?? '';
    const type = getColumnType(column);
    if (type === 'day' && text === '') return { rowNumber, message: `${column.header} is empty.` };
    if (!type || isBlank(text, type)) continue;

    const part = parseText(text, column);
    if (!part)
      return {
        rowNumber,
        message: `“${truncateText(text, MAX_QUOTED_LENGTH)}” in ${column.header} ${PROBLEMS[type]}.`,
      };
    // A time column takes precedence over the time in a date column.
    row.entry = type === 'day' ? { ...part.entry, ...row.entry } : { ...row.entry, ...part.entry };
    Object.assign(row.values, part.values);
  }

  const hasContent = Object.keys(row.values).length > 0 || row.entry.title || row.entry.body;
  return hasContent ? row : { rowNumber, message: 'It has no value.' };
}

function isBlank(text: string, type: ColumnType): boolean {
  return ['number', 'date', 'time', 'boolean'].includes(type) ? isBlankMarker(text) : text === '';
}

/** The part of a row that `text` sets, or `null` if it is invalid. */
function parseText(
  text: string,
  { target, field, format }: ImportColumn,
): Partial<ImportRow> | null {
  if (field) {
    const value = parseFieldValue(text, field, format);
    return value === null ? null : { values: { [field.id]: value } };
  }
  if (target === 'title')
    return text.length <= MAX_TITLE_LENGTH ? { entry: { title: text } } : null;
  if (target === 'body') return text.length <= MAX_BODY_LENGTH ? { entry: { body: text } } : null;
  if (target === 'time') {
    const time = parseTime(text);
    return time ? { entry: { time } } : null;
  }
  const { day, time } = parseSheetDate(text, format) ?? {};
  return day ? { entry: time ? { day, time } : { day } } : null;
}

function parseFieldValue(text: string, field: Field, format: ImportColumn['format']) {
  if (field.type === 'date') return parseSheetDate(text, format)?.day ?? null;
  if (field.type === 'number') {
    return parseWithFormat(DECIMAL_SEPARATORS, format, (separator) =>
      parseSheetNumber(text, separator, field.unit),
    );
  }
  const parsed = parseCell(field, text);
  return parsed.status === 'valid' ? parsed.value : null;
}

function parseSheetDate(text: string, format: ImportColumn['format']) {
  return parseWithFormat(DATE_ORDERS, format, (order) =>
    parseDateTime(expandSerialDate(text), order),
  );
}
