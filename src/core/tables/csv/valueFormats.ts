import { MINUTE_MS } from '@/core/time/clock';
import { DATE_ORDERS, parseDateTime, type DateOrder } from '@/core/time/parseDate';
import { MINUTES_PER_DAY } from '@/core/time/wallClock';

import { removeUnit } from '../parseCell';

export const DECIMAL_SEPARATORS = ['.', ','] as const;

export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** How a column writes its dates or numbers. */
export type ValueFormat = DateOrder | DecimalSeparator;

/** A text that the formats read differently. */
export type Ambiguity = {
  text: string;
  readings: { format: ValueFormat; value: string | number }[];
  /** The only format that reads the whole column, if there is one. */
  inferredFormat: ValueFormat | undefined;
};

const NUMBER_PATTERNS = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*))?(e[+-]?\d+)?$/i,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?(e[+-]?\d+)?$/i,
};
const MAX_NUMBER_LENGTH = 60;
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);

/** Rewrites a spreadsheet's day number, such as 46054.5, as a date. Other text is returned as is. */
export function expandSerialDate(text: string): string {
  if (!/^\d{5}([.,]\d+)?$/.test(text)) return text;
  const minutes = Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
  return new Date(SERIAL_DATE_EPOCH + minutes * MINUTE_MS).toISOString().replace('Z', '');
}

/** Reads a number as spreadsheets show it: "1,234.50", "(12)", "$5", "72 kg" or "1E-3". */
export function parseSheetNumber(
  input: string,
  separator: DecimalSeparator,
  unit: string,
): number | null {
  if (input.length > MAX_NUMBER_LENGTH) return null;
  const withoutUnit = removeUnit(input, unit);
  // A field in one currency does not take an amount in another.
  const text = (/\p{Sc}/u.test(unit) ? withoutUnit : withoutUnit.replace(/ ?\p{Sc} ?/u, ''))
    .normalize('NFKC')
    .replace('−', '-')
    .replaceAll('’', "'")
    .trim()
    .replace(/^\((.*)\)$|^(.*)-$/, '-$1$2');
  const [, sign, integer = '', fraction = '', exponent = ''] =
    NUMBER_PATTERNS[separator].exec(text) ?? [];
  if (integer === '' && fraction === '') return null;
  const value = Number(`${sign}${integer.replace(/\D/g, '')}.${fraction}${exponent}`);
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}

/** Reads with `format` if it is one of `formats`, and otherwise with the first that fits. */
export function parseWithFormat<Format extends ValueFormat, Value>(
  formats: readonly Format[],
  format: ValueFormat | undefined,
  parseText: (format: Format) => Value | null,
): Value | null {
  const chosenFormat = formats.find((candidate) => candidate === format);
  for (const candidate of chosenFormat ? [chosenFormat] : formats) {
    const value = parseText(candidate);
    if (value !== null) return value;
  }
  return null;
}

export function findDateAmbiguity(texts: readonly string[]): Ambiguity | null {
  const unorderedTexts = texts.filter((text) => !/^\d{4}/.test(text));
  return findAmbiguity(
    unorderedTexts,
    DATE_ORDERS,
    (text, order) => parseDateTime(text, order)?.day ?? null,
  );
}

export function findNumberAmbiguity(texts: readonly string[], unit: string): Ambiguity | null {
  return findAmbiguity(texts, DECIMAL_SEPARATORS, (text, separator) =>
    parseSheetNumber(text, separator, unit),
  );
}

function findAmbiguity<Format extends ValueFormat>(
  texts: readonly string[],
  formats: readonly Format[],
  parseText: (text: string, format: Format) => string | number | null,
): Ambiguity | null {
  let example: Omit<Ambiguity, 'inferredFormat'> | null = null;
  let fittingFormats = formats;
  for (const text of new Set(texts)) {
    const readings = formats.flatMap((format) => {
      const value = parseText(text, format);
      return value === null ? [] : [{ format, value }];
    });
    if (readings.length === 0) continue;
    fittingFormats = fittingFormats.filter((format) =>
      readings.some((reading) => reading.format === format),
    );
    if (new Set(readings.map(({ value }) => value)).size > 1) example ??= { text, readings };
  }
  return (
    example && {
      ...example,
      inferredFormat: fittingFormats.length === 1 ? fittingFormats[0] : undefined,
    }
  );
}
