import { joinLabels } from '@/core/text/joinLabels';

import { MACROS, NUTRIENT_LABELS, type Nutrition } from './nutrition';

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

/** "P 34 | C 72 | F ?" */
export function formatShortMacros(nutrition: Nutrition, formatNumber: FormatNumber): string {
  const labels = MACROS.map((macro) => {
    const grams = nutrition[macro];
    return `${NUTRIENT_LABELS[macro].charAt(0)} ${grams === null ? '?' : formatNumber(grams)}`;
  });
  return joinLabels(...labels);
}
