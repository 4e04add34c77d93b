import { joinLabels } from '@/core/text/joinLabels';

import { MACROS, NUTRIENT_LABELS, type Nutrient, type Nutrition } from './nutrition';

type FormatNumber = (value: number) => string;

/** "540 kcal", or "? kcal" if unknown. */
export function formatKcal({ kcal }: Pick<Nutrition, 'kcal'>, formatNumber: FormatNumber): string {
  return `${kcal === null ? '?' : formatNumber(kcal)} kcal`;
}

/** "Protein 34 g | Carbs 72 g | Fat unknown" */
export function formatMacros(nutrition: Nutrition, formatNumber: FormatNumber): string {
  if (MACROS.every((macro) => nutrition[macro] === null)) return 'Protein, carbs and fat unknown';
  const labels = MACROS.map((macro) => {
    const grams = nutrition[macro];
    return `${NUTRIENT_LABELS[macro]} ${grams === null ? 'unknown' : `${formatNumber(grams)} g`}`;
  });
  return joinLabels(...labels);
}

/** "P 34 | C 72 | F ?" or, with `isCompact`, "P34 C72 F?", which fits a quarter of a phone's width. */
export function abbreviateMacros(
  formatValue: (macro: Nutrient) => string,
  isCompact = false,
): string {
  const labels = MACROS.map((macro) => [NUTRIENT_LABELS[macro].charAt(0), formatValue(macro)]);
  return isCompact
    ? labels.map((parts) => parts.join('')).join(' ')
    : joinLabels(...labels.map((parts) => parts.join(' ')));
}

export function formatShortMacros(
  nutrition: Nutrition,
  formatNumber: FormatNumber,
  isCompact = false,
): string {
  return abbreviateMacros((macro) => {
    const grams = nutrition[macro];
    return grams === null ? '?' : formatNumber(grams);
  }, isCompact);
}
