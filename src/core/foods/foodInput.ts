import { UserError } from '@/core/errors/userError';
import { mapNutrients, roundToHundredths, type Nutrition } from '@/core/nutrition/nutrition';
import {
  formatNutritionInput,
  parseNutritionInput,
  type NutritionInput,
} from '@/core/nutrition/nutritionInput';
import { formatNumberInput, parseNumber } from '@/core/text/parseNumber';

import { INVALID_BARCODE_MESSAGE, parseBarcode } from './barcode';
import type { Food } from './food';
import { getPortionField, validateWeight } from './validateFood';

export type PortionInput = { id: string; name: string; grams: string };

/** A food as typed in its form. */
export type FoodInput = Pick<Food, 'id' | 'source' | 'sourceRef' | 'name' | 'brand'> & {
  barcode: string;
  /** The weight that `nutrition` describes. Some labels give figures only for a serving. */
  basisGrams: string;
  nutrition: NutritionInput;
  portions: PortionInput[];
};

export function formatFoodInput({ per100g, ...food }: Food, decimalSeparator: string): FoodInput {
  return {
    ...food,
    barcode: food.barcode ?? '',
    basisGrams: '100',
    nutrition: formatNutritionInput(per100g, decimalSeparator),
    portions: food.portions.map((portion) => ({
      ...portion,
      grams: formatNumberInput(portion.grams, decimalSeparator),
    })),
  };
}

/** Skips empty portion rows. Throws a `UserError` that names a field that cannot be read. */
export function parseFoodInput(
  { basisGrams, nutrition, ...input }: FoodInput,
  decimalSeparator: string,
): Food {
  return {
    ...input,
    name: input.name.trim(),
    brand: input.brand.trim(),
    per100g: convertToPer100g(
      parseNutritionInput(nutrition, decimalSeparator),
      parseWeight(basisGrams, decimalSeparator, 'basisGrams'),
    ),
    portions: input.portions
      .filter(({ name, grams }) => name.trim() !== '' || grams.trim() !== '')
      .map(({ id, name, grams }) => ({
        id,
        name: name.trim(),
        grams: parseWeight(grams, decimalSeparator, getPortionField(id, 'grams')),
      })),
    barcode: parseOptionalBarcode(input.barcode),
  };
}

function parseOptionalBarcode(text: string): string | null {
  if (text.trim() === '') return null;
  const barcode = parseBarcode(text);
  if (barcode === null) throw new UserError(INVALID_BARCODE_MESSAGE, { field: 'barcode' });
  return barcode;
}

function parseWeight(text: string, decimalSeparator: string, field: string): number {
  const parsed = parseNumber(text, decimalSeparator);
  const grams = parsed.status === 'valid' ? parsed.value : NaN;
  validateWeight(grams, field);
  return grams;
}

function convertToPer100g(nutrition: Nutrition, basisGrams: number): Nutrition {
  return mapNutrients((nutrient) => {
    const value = nutrition[nutrient];
    return value === null ? null : roundToHundredths((value * 100) / basisGrams);
  });
}
