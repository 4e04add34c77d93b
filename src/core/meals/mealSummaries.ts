import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import type { NutritionTotal } from '@/core/nutrition/nutrition';
import { listPersons, type Person } from '@/core/persons/persons';

import {
  attachMealParts,
  getMealName,
  listPersonDishes,
  listTotalAmounts,
  sortDishes,
  sumDishAmounts,
  type DishAmount,
  type MealParts,
} from './mealParts';

/** What one person has of a meal. */
export type MealShare = { person: Person; dishes: DishAmount[]; nutrition: NutritionTotal };

/** `dishes` has the amounts of all persons together. */
export type MealSummary = { name: string; dishes: DishAmount[]; shares: MealShare[] };

/** Maps those of `entryIds` that are open meals to their summaries. */
export async function getMealSummaries(
  reader: Reader,
  entryIds: readonly string[],
): Promise<Map<string, MealSummary>> {
  const entries = await selectOpenEntries(reader)
    .select(['entry.id', 'entry.title'])
    .where('entry.id', 'in', toValueList(entryIds))
    .where('entry.contentKind', '=', 'meal')
    .execute();
  if (entries.length === 0) return new Map();

  const persons = await listPersons(reader);
  const meals = await attachMealParts(reader, entries);
  return new Map(
    meals.map((meal) => {
      const name = getMealName(meal.entry.title, sortDishes(meal.dishes));
      const shares = listMealShares(meal, persons);
      return [meal.entry.id, { name, dishes: listTotalAmounts(meal), shares }];
    }),
  );
}

/** The shares of those `persons` who have some of the meal. */
export function listMealShares(meal: MealParts, persons: readonly Person[]): MealShare[] {
  return persons.flatMap((person) => {
    const dishes = listPersonDishes(meal, person.id);
    return dishes.length === 0 ? [] : [{ person, dishes, nutrition: sumDishAmounts(dishes) }];
  });
}
