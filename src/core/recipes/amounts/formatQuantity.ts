import { formatNumberInput } from '@/core/text/parseNumber';

import { isMetricUnit } from './units';

const FRACTIONS: [value: number, glyph: string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
];
const FRACTION_TOLERANCE = 0.02;

/** Decimals for a metric `unit`, and otherwise the fractions that cooks measure with. */
export function formatQuantity(
  quantity: number,
  unit: string | null,
  decimalSeparator = '.',
): string {
  if (quantity >= 20) return String(Math.round(quantity));

  const whole = Math.floor(quantity);
  const fraction = FRACTIONS.find(
    ([value]) => Math.abs(quantity - whole - value) < FRACTION_TOLERANCE,
  );
  if (fraction && !isMetricUnit(unit)) return `${whole || ''}${fraction[1]}`;
  return formatNumberInput(Number(quantity.toPrecision(quantity < 1 ? 2 : 3)), decimalSeparator);
}
