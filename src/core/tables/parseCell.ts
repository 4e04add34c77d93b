import type { CellValue } from '@/core/database/schema/customTables';
import { formatCount } from '@/core/text/formatCount';
import { parseNumber } from '@/core/text/parseNumber';
import { DATE_ORDERS, parseDateTime } from '@/core/time/parseDate';

import { normalizeName, type Field } from './tables';

export type ParsedCell =
  | { status: 'valid'; value: CellValue }
  | { status: 'empty' }
  | { status: 'invalid'; message: string };

const MAX_TEXT_VALUE_LENGTH = 10_000;

const YES_PATTERN = /^(yes|y|true|t|1|on|x|✓|✔|done)$/i;
const NO_PATTERN = /^(no|n|false|f|0|off)$/i;

/** Reads typed `input` as a value of `field`. */
export function parseCell(field: Field, input: string, decimalSeparator = '.'): ParsedCell {
  const text = input.trim();
  if (text === '') return { status: 'empty' };
  switch (field.type) {
    case 'text':
      return parseText(text);
    case 'number':
      return parseNumber(removeUnit(text, field.unit), decimalSeparator);
    case 'boolean':
      return parseBoolean(text);
    case 'date':
      return parseUnambiguousDate(text);
    case 'choice':
      return parseChoice(field, text);
  }
}

/** Removes `unit` from before or after the digits of `text`: "72 kg", "-$5". */
export function removeUnit(text: string, unit: string): string {
  const index = text.toLowerCase().indexOf(unit.toLowerCase());
  if (unit === '' || index < 0) return text;
  const prefix = text.slice(0, index).trim();
  const suffix = text.slice(index + unit.length).trim();
  return /\d/.test(prefix) === /\d/.test(suffix) ? text : prefix + suffix;
}

function parseText(text: string): ParsedCell {
  if (text.length <= MAX_TEXT_VALUE_LENGTH) return { status: 'valid', value: text };
  const limit = formatCount(MAX_TEXT_VALUE_LENGTH, 'character');
  return { status: 'invalid', message: `A value can have up to ${limit}.` };
}

function parseBoolean(text: string): ParsedCell {
  if (YES_PATTERN.test(text)) return { status: 'valid', value: 'yes' };
  if (NO_PATTERN.test(text)) return { status: 'valid', value: 'no' };
  return { status: 'invalid', message: 'Enter yes or no.' };
}

function parseUnambiguousDate(text: string): ParsedCell {
  const [day, otherDay] = new Set(
    DATE_ORDERS.flatMap((order) => parseDateTime(text, order)?.day ?? []),
  );
  if (day && !otherDay) return { status: 'valid', value: day };
  return { status: 'invalid', message: 'Enter a date such as 7 Jan 2027.' };
}

function parseChoice({ choices }: Field, text: string): ParsedCell {
  const choice =
    choices.find(({ label }) => label === text) ??
    choices.find(({ label }) => normalizeName(label) === normalizeName(text));
  if (choice) return { status: 'valid', value: choice.id };
  const labels = choices.map(({ label }) => label).join(', ');
  return { status: 'invalid', message: `Choose one of ${labels}.` };
}
