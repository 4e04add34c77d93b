import type { CellValue, FieldType } from '@/core/database/schema/customTables';
import type { Formatter } from '@/core/time/formatter';

import type { Choice, Field } from './tables';

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  number: 'Number',
  text: 'Text',
  boolean: 'Yes/no',
  date: 'Date',
  choice: 'Choice',
};

export const FIELD_TYPES = Object.keys(FIELD_TYPE_LABELS) as FieldType[];

const BOOLEAN_CHOICES: Choice[] = [
  { id: 'yes', label: 'Yes' },
  { id: 'no', label: 'No' },
];

const MAX_FRACTION_DIGITS = 10;

/** The values that a choice or boolean field can hold. Empty for any other type. */
export function listCategories(field: Field): Choice[] {
  if (field.type === 'boolean') return BOOLEAN_CHOICES;
  return field.type === 'choice' ? field.choices : [];
}

/** `value` as text that `parseCell` reads back: no unit, digit grouping or locale. */
export function formatPlainValue(field: Field, value: CellValue, decimalSeparator = '.'): string {
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  if (field.type !== 'choice' && field.type !== 'boolean') return value;
  return listCategories(field).find(({ id }) => id === value)?.label ?? '';
}

/** "72.5 kg", "12.50 €" or "-$3" */
function formatQuantity(
  value: number,
  unit: string,
  { formatNumber }: Formatter,
  fractionDigits = MAX_FRACTION_DIGITS,
): string {
  // Adding 0 turns a negative zero into 0.
  const digits = formatNumber(Number(value.toFixed(fractionDigits)) + 0, fractionDigits);
  if (!/\p{Sc}/u.test(unit)) return `${digits} ${unit}`.trim();
  const amount = /[.,]\d$/.test(digits) ? `${digits}0` : digits;
  return /^[$£¥₹]$/.test(unit)
    ? amount.replace(/\d/, (digit) => unit + digit)
    : `${amount} ${unit}`;
}

/** A sum or average, rounded to two decimals or three significant digits, whichever is finer. */
export function formatAggregate(value: number, unit: string, formatter: Formatter): string {
  const fractionDigits = 2 - Math.min(0, Math.floor(Math.log10(Math.abs(value))));
  return formatQuantity(value, unit, formatter, Math.min(fractionDigits, MAX_FRACTION_DIGITS));
}

/** `value` for display, in the device's locale. */
export function formatCell(field: Field, value: CellValue, formatter: Formatter): string {
  if (typeof value === 'number') return formatQuantity(value, field.unit, formatter);
  if (field.type === 'date') return formatter.formatDay(value, 'dayMonthAndYear');
  return formatPlainValue(field, value);
}
