import { groupByKey } from '@/core/collections/arrays';
import { pickChangedValues, type RowChange } from '@/core/database/rowChange';
import type { DishRow } from '@/core/database/schema/meals';
import type { JournalTableName } from '@/core/database/schema/tables';
import { UNRESTRICTED_VIEWER, type Reader, type Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { listRecipeIdsUsingFoods } from '@/core/recipes/recipes';
import { toDay } from '@/core/time/days';

import type { DishValues } from './dish';
import { getCurrentValues, getDishSources } from './dishSources';

/** A food also stands for the recipes that use it. */
export type DishSource = { foodId: string } | { recipeId: string };

type SourceIds = { foodIds: string[]; recipeIds: string[] };

type OutdatedDish = { dish: DishRow; currentValues: DishValues };

/** A commit hook: after a food or recipe is edited, updates its dishes from today on. */
export function refreshUpcomingDishes(writer: Writer): Promise<void> {
  return updateUpcomingDishes(writer, getEditedSourceIds(writer.changes));
}

export async function updateUpcomingDishes(writer: Writer, sourceIds: SourceIds): Promise<void> {
  if (sourceIds.foodIds.length === 0 && sourceIds.recipeIds.length === 0) return;
  const reader = { ...writer, viewer: UNRESTRICTED_VIEWER };
  await updateDishes(writer, await listOutdatedDishes(reader, sourceIds, 'upcoming'));
}

/** The open meals before today that were logged with another version of `source`. */
export async function countOutdatedPastMeals(reader: Reader, source: DishSource): Promise<number> {
  const outdatedDishes = await listOutdatedDishes(reader, toSourceIds(source), 'past');
  return new Set(outdatedDishes.map(({ dish }) => dish.entryId)).size;
}

/** Updates exactly the meals that `countOutdatedPastMeals` counts. */
export async function updatePastMeals(writer: Writer, source: DishSource): Promise<void> {
  await updateDishes(writer, await listOutdatedDishes(writer, toSourceIds(source), 'past'));
}

/** Gives unsaved meals their current figures, unless they are dated before today. */
export async function refreshMealDocuments(
  reader: Reader,
  documents: readonly EntryDocument[],
): Promise<EntryDocument[]> {
  const allDishes = documents.flatMap((document) => document.dishes);
  const sources = await getDishSources(reader, allDishes);
  return documents.map((document) => {
    if (document.entry.day < toDay(reader.now)) return document;
    const dishes = document.dishes.map((dish) => ({ ...dish, ...getCurrentValues(dish, sources) }));
    return { ...document, dishes };
  });
}

function toSourceIds(source: DishSource): SourceIds {
  return 'foodId' in source
    ? { foodIds: [source.foodId], recipeIds: [] }
    : { foodIds: [], recipeIds: [source.recipeId] };
}

function getEditedSourceIds(changes: readonly RowChange[]): SourceIds {
  const upserts = changes.filter((change) => change.type !== 'delete');
  return {
    foodIds: [
      ...listColumnValues(upserts, 'foods', 'id'),
      ...listColumnValues(upserts, 'foodPortions', 'foodId'),
    ],
    recipeIds: [
      ...listColumnValues(upserts, 'recipes', 'id'),
      // Removing an ingredient edits its recipe.
      ...listColumnValues(changes, 'recipeIngredients', 'recipeId'),
    ],
  };
}

function listColumnValues(
  changes: readonly RowChange[],
  tableName: JournalTableName,
  column: string,
): string[] {
  return changes
    .filter((change) => change.tableName === tableName)
    .map((change) => String(change.row[column]));
}

async function listOutdatedDishes(
  reader: Reader,
  { foodIds, recipeIds }: SourceIds,
  period: 'past' | 'upcoming',
): Promise<OutdatedDish[]> {
  const allRecipeIds = [...recipeIds, ...(await listRecipeIdsUsingFoods(reader, foodIds))];
  const dishes = await selectOpenEntries(reader)
    .innerJoin('dishes', 'dishes.entryId', 'entry.id')
    .selectAll('dishes')
    .where('entry.day', period === 'past' ? '<' : '>=', toDay(reader.now))
    .where((eb) =>
      eb.or([
        eb('dishes.foodId', 'in', toValueList(foodIds)),
        eb('dishes.recipeId', 'in', toValueList(allRecipeIds)),
      ]),
    )
    .execute();

  const sources = await getDishSources(reader, dishes);
  return dishes.flatMap((dish) => {
    const currentValues = getCurrentValues(dish, sources);
    if (!currentValues) return [];
    const changedColumns = Object.keys(pickChangedValues<DishRow>(dish, currentValues));
    return changedColumns.length === 0 ? [] : [{ dish, currentValues }];
  });
}

async function updateDishes(
  writer: Writer,
  outdatedDishes: readonly OutdatedDish[],
): Promise<void> {
  const groups = groupByKey(outdatedDishes, ({ currentValues }) => JSON.stringify(currentValues));
  for (const group of groups.values()) {
    const dishIds = group.map(({ dish }) => dish.id);
    await writer.updateRows('dishes', dishIds, group[0]?.currentValues ?? {});
  }
}
