import { UserError } from '@/core/errors/userError';
import { NUTRIENTS, type Nutrient } from '@/core/nutrition/nutrition';

import type { Food, FoodPortion } from './food';
import { normalizeFoodText } from './searchText';

export const MAX_NAME_LENGTH = 200;
export const MAX_PORTION_COUNT = 30;
const MAX_PORTION_GRAMS = 100_000;

// Pure fat has about 900 kcal. Rounding on a label can put it somewhat higher.
const MAX_PER_100_G: Record<Nutrient, number> = { kcal: 1000, protein: 100, carbs: 100, fat: 100 };

export function isPossiblePer100g(nutrient: Nutrient, value: number): boolean {
  return value >= 0 && value <= MAX_PER_100_G[nutrient];
}

export function isValidWeight(grams: number): boolean {
  return grams > 0 && grams <= MAX_PORTION_GRAMS;
}

/** The `UserError.field` of one input of a portion. */
export function getPortionField(portionId: string, column: 'name' | 'grams'): string {
  return `portions.${portionId}.${column}`;
}

/** Throws a `UserError` that names the first invalid field of `food`. */
export function validateFood(food: Food): void {
  if (food.name.trim() === '') throw new UserError('Give the food a name.', { field: 'name' });
  validateLength(food.name, 'name');
  validateLength(food.brand, 'brand');

  for (const field of NUTRIENTS) {
    const value = food.per100g[field];
    if (value === null || isPossiblePer100g(field, value)) continue;
    const message =
      field === 'kcal'
        ? '100 g of food has 0 to about 900 kcal. Is this figure in kJ?'
        : 'This must be between 0 and the weight of the food.';
    throw new UserError(message, { field });
  }
  validatePortions(food.portions);
}

export function validateWeight(grams: number, field: string): void {
  if (isValidWeight(grams)) return;
  const message = grams > 0 ? `Up to ${MAX_PORTION_GRAMS / 1000} kg.` : 'Enter a weight above 0.';
  throw new UserError(message, { field });
}

function validatePortions(portions: readonly FoodPortion[]): void {
  if (portions.length > MAX_PORTION_COUNT) {
    throw new UserError(`A food can have up to ${MAX_PORTION_COUNT} portions.`);
  }
  const seenNames = new Set<string>();
  for (const { id, name, grams } of portions) {
    const field = getPortionField(id, 'name');
    const normalizedName = normalizeFoodText(name);
    if (normalizedName === '') throw new UserError('Give the portion a name.', { field });
    if (seenNames.has(normalizedName)) {
      throw new UserError('Another portion has this name.', { field });
    }
    seenNames.add(normalizedName);
    validateLength(name, field);
    validateWeight(grams, getPortionField(id, 'grams'));
  }
}

function validateLength(text: string, field: string): void {
  if (text.length > MAX_NAME_LENGTH) {
    throw new UserError(`Use up to ${MAX_NAME_LENGTH} characters.`, { field });
  }
}
