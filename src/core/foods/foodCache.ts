import { getIds, indexById } from '@/core/collections/arrays';
import type { FoodSourceName } from '@/core/database/schema/foods';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { DAY_MS } from '@/core/time/clock';

import { listBarcodeForms } from './barcode';
import type { Food } from './food';
import {
  getFoodSearchText,
  matchSearchText,
  normalizeFoodText,
  rankSearchText,
} from './searchText';

export const CACHE_LIFETIME_MS = 30 * DAY_MS;

export type SourceQuery = { source: FoodSourceName; query: string };

/** The results of an earlier search, or `null` if there was none or it has expired. */
export async function getCachedSearch(
  reader: Reader,
  { source, query }: SourceQuery,
): Promise<Food[] | null> {
  const search = await reader.db
    .selectFrom('cachedFoodSearches')
    .select('foodIds')
    .where('source', '=', source)
    .where('query', '=', normalizeFoodText(query))
    .where('fetchedAt', '>', reader.now - CACHE_LIFETIME_MS)
    .executeTakeFirst();
  if (!search) return null;

  const foodIds = JSON.parse(search.foodIds) as string[];
  const rows = await selectCachedFoods(reader).where('id', 'in', toValueList(foodIds)).execute();
  const foodsById = indexById(rows.map(parseCachedFood));
  return foodIds.flatMap((foodId) => foodsById.get(foodId) ?? []);
}

/** The cached results that match `query` and are not saved, best match first. */
export async function searchCachedFoods(
  reader: Reader,
  query: string,
  limit = 20,
): Promise<Food[]> {
  if (normalizeFoodText(query) === '') return [];
  const rows = await selectCachedFoods(reader)
    .where(matchSearchText(query))
    .where('id', 'not in', reader.db.selectFrom('foods').select('foods.id'))
    .orderBy(rankSearchText(query))
    .limit(limit)
    .execute();
  return rows.map(parseCachedFood);
}

export async function findCachedFood(reader: Reader, barcode: string): Promise<Food | null> {
  const row = await selectCachedFoods(reader)
    .where('barcode', 'in', listBarcodeForms(barcode))
    .limit(1)
    .executeTakeFirst();
  return row ? parseCachedFood(row) : null;
}

export async function cacheSearch(
  writer: Writer,
  { source, query }: SourceQuery,
  foods: readonly Food[],
): Promise<void> {
  await cacheFoods(writer, foods);
  const foodIds = JSON.stringify(getIds(foods));
  await writer.db
    .replaceInto('cachedFoodSearches')
    .values({ source, query: normalizeFoodText(query), foodIds, fetchedAt: writer.now })
    .execute();
}

/** Stores `foods` and deletes everything that has expired. */
export async function cacheFoods({ db, now }: Writer, foods: readonly Food[]): Promise<void> {
  const expiredAt = now - CACHE_LIFETIME_MS;
  await db.deleteFrom('cachedFoodSearches').where('fetchedAt', '<=', expiredAt).execute();
  await db.deleteFrom('cachedFoods').where('fetchedAt', '<=', expiredAt).execute();
  if (foods.length === 0) return;

  const rows = foods.map((food) => ({
    id: food.id,
    searchText: getFoodSearchText(food),
    barcode: food.barcode,
    food: JSON.stringify(food),
    fetchedAt: now,
  }));
  await db.replaceInto('cachedFoods').values(rows).execute();
}

export async function clearFoodCache({ db }: Writer): Promise<void> {
  await db.deleteFrom('cachedFoodSearches').execute();
  await db.deleteFrom('cachedFoods').execute();
}

function selectCachedFoods({ db }: Reader) {
  return db.selectFrom('cachedFoods').select('food');
}

function parseCachedFood(row: { food: string }): Food {
  return JSON.parse(row.food) as Food;
}
