export type ParsedNumber =
  { status: 'valid'; value: number } | { status: 'empty' } | { status: 'invalid'; message: string };

const UNGROUPED_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Parses a typed number with either decimal separator and optional digit grouping. Input such as
 * `1,250` is a decimal only if its separator is `decimalSeparator`; otherwise it is ambiguous.
 */
export function parseNumber(input: string, decimalSeparator = '.'): ParsedNumber {
  const text = input.normalize('NFKC').replace('−', '-').replaceAll('’', "'").trim();
  if (text === '') return { status: 'empty' };

  const separator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  if (separator !== undefined && separator !== decimalSeparator) {
    const asInteger = text.replace(separator, '');
    const asDecimal = text.replace(separator, decimalSeparator);
    return { status: 'invalid', message: `${text} is unclear. Type ${asInteger} or ${asDecimal}.` };
  }

  const value = convertToNumber(text);
  if (Number.isNaN(value)) return { status: 'invalid', message: 'Enter a number.' };
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    return { status: 'invalid', message: 'That number is too large.' };
  }
  return { status: 'valid', value };
}

/** The text with which a number field shows `value` for editing. */
export function formatNumberInput(value: number | null, decimalSeparator = '.'): string {
  return value === null ? '' : String(Number(value.toFixed(6))).replace('.', decimalSeparator);
}

function convertToNumber(text: string): number {
  if (UNGROUPED_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const [, integerPart, , fraction = '0'] = GROUPED_PATTERN.exec(text) ?? [];
  return integerPart ? Number(`${integerPart.replace(/[., ']/g, '')}.${fraction}`) : NaN;
}
