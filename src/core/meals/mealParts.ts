import { groupByKey } from '@/core/collections/arrays';
import { compareBySortKey } from '@/core/collections/sortKeys';
import type { DishRow, PortionRow } from '@/core/database/schema/meals';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { sumNutrition, type NutritionTotal } from '@/core/nutrition/nutrition';

import { getDishNutrition, type DishValues } from './dish';

/** The dishes and portions of one meal. An `EntryDocument` is one. */
export type MealParts = { dishes: readonly DishRow[]; portions: readonly PortionRow[] };

/** An amount of a dish, in the dish's unit. */
export type DishAmount<Dish extends DishValues = DishRow> = { dish: Dish; amount: number };

/** Pairs each entry with its parts. `entries` must come from `entryAccess`, which decides what may be shown. */
export async function attachMealParts<Entry extends { id: string }>(
  { db }: Reader,
  entries: readonly Entry[],
): Promise<(MealParts & { entry: Entry })[]> {
  if (entries.length === 0) return [];
  const entryIds = toValueList(entries.map((entry) => entry.id));
  const dishes = await db
    .selectFrom('dishes')
    .selectAll()
    .where('entryId', 'in', entryIds)
    .execute();
  const portions = await db
    .selectFrom('portions')
    .selectAll()
    .where('entryId', 'in', entryIds)
    .execute();

  const dishesByEntry = groupByKey(dishes, (dish) => dish.entryId);
  const portionsByEntry = groupByKey(portions, (portion) => portion.entryId);
  return entries.map((entry) => ({
    entry,
    dishes: dishesByEntry.get(entry.id) ?? [],
    portions: portionsByEntry.get(entry.id) ?? [],
  }));
}

export function sortDishes(dishes: readonly DishRow[]): DishRow[] {
  return [...dishes].sort(compareBySortKey);
}

/** 0 if the person has none of the dish. */
export function getPortionAmount(meal: MealParts, dishId: string, personId: string): number {
  return (
    meal.portions.find((row) => row.dishId === dishId && row.personId === personId)?.amount ?? 0
  );
}

/** The dishes of which the person has some, in order. */
export function listPersonDishes(meal: MealParts, personId: string): DishAmount[] {
  return sortDishes(meal.dishes)
    .map((dish) => ({ dish, amount: getPortionAmount(meal, dish.id, personId) }))
    .filter(({ amount }) => amount > 0);
}

/** Each dish with the sum of everyone's amounts, in order. */
export function listTotalAmounts({ dishes, portions }: MealParts): DishAmount[] {
  return sortDishes(dishes).map((dish) => {
    const dishPortions = portions.filter((portion) => portion.dishId === dish.id);
    return { dish, amount: dishPortions.reduce((sum, portion) => sum + portion.amount, 0) };
  });
}

export function sumDishAmounts(dishAmounts: readonly DishAmount<DishValues>[]): NutritionTotal {
  return sumNutrition(dishAmounts.map(({ dish, amount }) => getDishNutrition(dish, amount)));
}

/** A meal without a title is named after its dishes. */
export function getMealName(title: string, dishes: readonly Pick<DishRow, 'name'>[]): string {
  return title.trim() || dishes.map((dish) => dish.name).join(' + ');
}
