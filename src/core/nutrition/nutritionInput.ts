import { UserError } from '@/core/errors/userError';
import { formatNumberInput, parseNumber } from '@/core/text/parseNumber';

import { mapNutrients, type Nutrient, type Nutrition } from './nutrition';

/** The four values as typed. An empty text is an unknown value. */
export type NutritionInput = Record<Nutrient, string>;

export function formatNutritionInput(
  nutrition: Nutrition,
  decimalSeparator: string,
): NutritionInput {
  return mapNutrients((nutrient) => formatNumberInput(nutrition[nutrient], decimalSeparator));
}

/** Throws a `UserError` whose `field` is the first nutrient that is not a number from 0 up. */
export function parseNutritionInput(input: NutritionInput, decimalSeparator: string): Nutrition {
  return mapNutrients((field) => {
    const parsed = parseNumber(input[field], decimalSeparator);
    if (parsed.status === 'empty') return null;
    if (parsed.status === 'invalid') throw new UserError(parsed.message, { field });
    if (parsed.value < 0) throw new UserError('Enter 0 or more.', { field });
    return parsed.value;
  });
}
