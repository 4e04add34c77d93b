import { UserError } from '@/core/errors/userError';
import { NUTRIENTS, type Nutrient } from '@/core/nutrition/nutrition';
import { parseNutritionInput, type NutritionInput } from '@/core/nutrition/nutritionInput';

import type { DishValues } from './dish';

/** The part of a dish that the user can type in. */
export type DishFigures = Pick<DishValues, 'name' | 'partialNutrients' | Nutrient>;

export type DishFiguresInput = { name: string; nutrition: NutritionInput };

const MAX_NAME_LENGTH = 200;
const MAX_NUTRIENT_VALUE = 20_000;
const TRAILING_KCAL_PATTERN =
  /(?:^|[\s,;:(–-]+)(\d{1,2}\s\d{3}|\d[\d.,'’]{0,9})\s*(?:k?cals?|calories)[).]?$/i;
// "Menu 2 800 kcal" can be 2800 kcal of "Menu" or 800 kcal of "Menu 2".
const AMBIGUOUS_KCAL_PATTERN = /^\s+\d{1,2}\s\d{3}/;

/** Moves the calories of a name such as "Pizza out, 800 kcal" to their field, if that is empty. */
export function extractKcalFromName(input: DishFiguresInput): DishFiguresInput {
  const name = input.name.trim();
  const match = name.length <= MAX_NAME_LENGTH ? TRAILING_KCAL_PATTERN.exec(name) : null;
  if (!match?.[1] || input.nutrition.kcal.trim() !== '') return { ...input, name };
  if (AMBIGUOUS_KCAL_PATTERN.test(match[0])) return { ...input, name };
  return { name: name.slice(0, match.index), nutrition: { ...input.nutrition, kcal: match[1] } };
}

/** Throws a `UserError` whose field is `name` or a nutrient. */
export function parseDishFigures(input: DishFiguresInput, decimalSeparator: string): DishFigures {
  const name = input.name.trim();
  if (name === '') throw new UserError('Enter a name.', { field: 'name' });
  if (name.length > MAX_NAME_LENGTH) {
    throw new UserError(`A name can have up to ${MAX_NAME_LENGTH} characters.`, { field: 'name' });
  }

  const nutrition = parseNutritionInput(input.nutrition, decimalSeparator);
  const field = NUTRIENTS.find((nutrient) => (nutrition[nutrient] ?? 0) > MAX_NUTRIENT_VALUE);
  if (field) throw new UserError(`Enter ${MAX_NUTRIENT_VALUE} or less.`, { field });
  if (nutrition.kcal === null && TRAILING_KCAL_PATTERN.test(name)) {
    throw new UserError('The calories in the name are unclear. Type them here.', { field: 'kcal' });
  }
  return { name, partialNutrients: '', ...nutrition };
}
