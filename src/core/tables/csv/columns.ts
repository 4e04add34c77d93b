import type { FieldType } from '@/core/database/schema/customTables';
import { DATE_ORDERS, parseDateTime, parseTime } from '@/core/time/parseDate';

import { MAX_UNIT_LENGTH } from '../normalizeTable';
import { findField, normalizeName, type Field, type Table } from '../tables';
import type { Sheet } from './readSheet';
import { DECIMAL_SEPARATORS, parseSheetNumber, type ValueFormat } from './valueFormats';

export const ENTRY_HEADERS = {
  day: 'Entry date',
  time: 'Entry time',
  title: 'Entry title',
  body: 'Entry text',
};

export type EntryColumnName = keyof typeof ENTRY_HEADERS;

export const ENTRY_COLUMN_NAMES = Object.keys(ENTRY_HEADERS) as EntryColumnName[];

export type ColumnTarget = 'skip' | EntryColumnName | `field:${string}` | `new:${FieldType}`;

/** What the user has chosen for one column of a sheet. */
export type ColumnMapping = { target: ColumnTarget; format?: ValueFormat };

const BLANK_MARKER_PATTERN = /^(?:#?n\/?a|null|nan|none|[-–—]*)$/i;
const DATE_HEADERS = ['date', 'datetime', 'timestamp'];
const SAMPLE_SIZE = 200;
const MAX_INFERRED_CHOICE_COUNT = 12;

/** Whether `text` stands for a missing number, date or yes/no value. */
export function isBlankMarker(text: string): boolean {
  return BLANK_MARKER_PATTERN.test(text);
}

export function formatFieldHeader({ label, unit }: Pick<Field, 'label' | 'unit'>): string {
  return unit ? `${label} (${unit})` : label;
}

/** The non-empty texts of a column. */
export function listColumnTexts({ records }: Sheet, columnIndex: number): string[] {
  return records.map(({ texts }) => texts[columnIndex] ?? '').filter(Boolean);
}

/** The label and unit of a number column, from "Weight (kg)" or from a value such as "72 kg". */
export function parseNumberHeader(
  header: string,
  texts: readonly string[],
): Pick<Field, 'label' | 'unit'> {
  const [, label = header, headerUnit] = /^(.{1,100}?) ?[([]([^()[\]]+)[)\]]$/.exec(header) ?? [];
  const firstText = texts.find((text) => /\d/.test(text)) ?? '';
  const [, prefix, suffix] =
    /^-?(\p{Sc})?-?[\d.,]+\s?(\p{Sc}|%|\p{L}{1,4})?$/u.exec(firstText) ?? [];
  const unit = headerUnit ?? prefix ?? suffix ?? '';
  return unit.length <= MAX_UNIT_LENGTH ? { label, unit } : { label: header, unit: '' };
}

/** Maps each column by its header, or else by its values. An unknown column becomes a new field. */
export function suggestMappings(sheet: Sheet, table: Table): ColumnMapping[] {
  const targets: (ColumnTarget | undefined)[] = [];
  for (const header of sheet.headers) {
    const target = findTargetByHeader(header, table);
    targets.push(targets.includes(target) ? undefined : target);
  }
  for (const [index, header] of sheet.headers.entries()) {
    const candidates = listTargetsByValues(header, listColumnTexts(sheet, index));
    targets[index] ??= candidates.find(
      (target) => target.startsWith('new:') || !targets.includes(target),
    );
  }
  return targets.map((target = 'skip') => ({ target }));
}

function findTargetByHeader(header: string, table: Table): ColumnTarget | undefined {
  const isHeader = (name: string) => normalizeName(name) === normalizeName(header);
  const fieldWithoutUnit = findField(table, parseNumberHeader(header, []).label);
  const field =
    table.fields.find((candidate) => isHeader(formatFieldHeader(candidate))) ??
    findField(table, header) ??
    // A column in another unit than the field's is not the same measurement.
    (fieldWithoutUnit?.unit === '' ? fieldWithoutUnit : undefined);
  if (field) return `field:${field.id}`;
  if (DATE_HEADERS.some(isHeader)) return 'day';
  return ENTRY_COLUMN_NAMES.find((name) => isHeader(ENTRY_HEADERS[name]));
}

/** In order of preference. */
function listTargetsByValues(header: string, columnTexts: readonly string[]): ColumnTarget[] {
  const texts = columnTexts.filter((text) => !isBlankMarker(text)).slice(0, SAMPLE_SIZE);
  if (texts.length === 0) return [];
  const isMajority = (test: (text: string) => unknown) =>
    texts.filter(test).length > texts.length / 2;
  const { unit } = parseNumberHeader(header, texts);
  const isNumber = (text: string) =>
    DECIMAL_SEPARATORS.some((separator) => parseSheetNumber(text, separator, unit) !== null);
  const hasLeadingZeros = texts.some((text) => /^0\d+$/.test(text));

  if (isMajority((text) => DATE_ORDERS.some((order) => parseDateTime(text, order))))
    return ['day', 'new:date'];
  if (isMajority(isNumber) && !hasLeadingZeros) return ['new:number'];
  if (normalizeName(header) === 'time' && isMajority(parseTime)) return ['time', 'new:text'];
  if (texts.every((text) => /^(yes|no|y|n|true|false)$/i.test(text))) return ['new:boolean'];

  const distinctCount = new Set(texts.map(normalizeName)).size;
  const isRepetitive = distinctCount <= Math.min(MAX_INFERRED_CHOICE_COUNT, texts.length / 2);
  return [isRepetitive ? 'new:choice' : 'new:text'];
}
