import {
  KILOJOULES_PER_KCAL,
  NUTRIENTS,
  UNKNOWN_NUTRITION,
  type Nutrition,
} from '@/core/nutrition/nutrition';

/** Reads the values per serving of a schema.org NutritionInformation, given its texts by name. */
export function parsePublishedNutrition(getText: (propertyName: string) => string): Nutrition {
  // Values per 100 g say nothing about a serving.
  if (/^\D*100 ?(?:g|ml)/i.test(getText('servingSize'))) return UNKNOWN_NUTRITION;

  const nutrition = {
    kcal: parseKcal(getText('calories')),
    protein: parseGrams(getText('proteinContent')),
    carbs: parseGrams(getText('carbohydrateContent')),
    fat: parseGrams(getText('fatContent')),
  };
  // A site without figures often fills its template with zeros.
  return NUTRIENTS.some((nutrient) => nutrition[nutrient]) ? nutrition : UNKNOWN_NUTRITION;
}

function parseKcal(text: string): number | null {
  // No serving has 1.250 kcal, so three digits after one are thousands.
  const ungrouped = text.replace(/(?<![\d.,])([1-9])[., ](\d{3})(?!\d)/g, '$1$2');
  const kcalText = /(?<![\d.,])[\d.,]+ ?k?cal/i.exec(ungrouped)?.[0];
  const value = parseFirstNumber(kcalText ?? ungrouped);
  return value !== null && !kcalText && /kj/i.test(text) ? value / KILOJOULES_PER_KCAL : value;
}

function parseGrams(text: string): number | null {
  const value = parseFirstNumber(text);
  return value !== null && /\d ?(?:mg|milligram)/i.test(text) ? value / 1000 : value;
}

function parseFirstNumber(text: string): number | null {
  const [match, whole = '0', numerator, denominator] =
    /^(?:(\d+) )?(\d)\/([1-9])\b/.exec(text) ?? [];
  if (match) return Number(whole) + Number(numerator) / Number(denominator);
  const decimal = /\d+(?:[.,]\d+)?|\.\d+/.exec(text)?.[0];
  return decimal ? Number(decimal.replace(',', '.')) : null;
}
