import { getIds } from '@/core/collections/arrays';
import { toFlag } from '@/core/database/schema/columns';
import type { FoodRow } from '@/core/database/schema/foods';
import type { RecipeIngredientRow } from '@/core/database/schema/recipes';
import type { Writer } from '@/core/database/transaction';
import { createCustomFood, type Food } from '@/core/foods/food';
import { normalizeFoodText } from '@/core/foods/searchText';
import { pickNutrition, UNKNOWN_NUTRITION } from '@/core/nutrition/nutrition';

import type { StoredIngredient } from './recipe';

export function toStoredIngredient(
  row: RecipeIngredientRow,
  foods: ReadonlyMap<string, Food>,
): StoredIngredient {
  const { id, sortKey, line, grams, gramsSource } = row;
  return {
    id,
    sortKey,
    line,
    food: getIngredientFood(row, foods),
    weight: grams === null ? null : { grams, source: gramsSource ?? 'user' },
    isSetAside: row.isSetAside === 1,
  };
}

export function toIngredientRow(
  recipeId: string,
  { id, sortKey, line, food, weight, isSetAside }: StoredIngredient,
): RecipeIngredientRow {
  return {
    id,
    recipeId,
    sortKey,
    line,
    searchText: normalizeFoodText(line),
    grams: weight?.grams ?? null,
    gramsSource: weight?.source ?? null,
    isSetAside: toFlag(isSetAside),
    foodId: food?.id ?? null,
    foodName: food?.name ?? null,
    ...(food?.per100g ?? UNKNOWN_NUTRITION),
  };
}

/** A commit hook: copies the last values of each deleted food to the ingredients that use it. */
export async function preserveDeletedFoods(writer: Writer): Promise<void> {
  const deletedFoods = writer.changes
    .filter((change) => change.tableName === 'foods' && change.type === 'delete')
    .map((change) => change.row as FoodRow);

  for (const food of deletedFoods) {
    const ingredients = await writer.db
      .selectFrom('recipeIngredients')
      .select('id')
      .where('foodId', '=', food.id)
      .execute();
    const values = { foodName: food.name, ...pickNutrition(food) };
    await writer.updateRows('recipeIngredients', getIds(ingredients), values);
  }
}

function getIngredientFood(
  row: RecipeIngredientRow,
  foods: ReadonlyMap<string, Food>,
): Food | null {
  if (row.foodId === null) return null;
  return (
    foods.get(row.foodId) ??
    createCustomFood({ id: row.foodId, name: row.foodName ?? '', per100g: pickNutrition(row) })
  );
}
