import { getIds, groupByKey, indexById } from '@/core/collections/arrays';
import type { FoodRow } from '@/core/database/schema/foods';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { UserError } from '@/core/errors/userError';
import { pickNutrition } from '@/core/nutrition/nutrition';

import { listBarcodeForms } from './barcode';
import type { Food } from './food';
import { getFoodSearchText, matchSearchText, rankSearchText } from './searchText';
import { validateFood } from './validateFood';

export const FOOD_PAGE_SIZE = 50;

export type FoodPage = { foods: Food[]; nextCursor: Pick<FoodRow, 'searchText' | 'id'> | null };

/** Maps each id to its food. Ids of deleted foods are absent. */
export async function getFoodsByIds(
  reader: Reader,
  foodIds: readonly string[],
): Promise<Map<string, Food>> {
  const rows = await selectFoods(reader).where('id', 'in', toValueList(foodIds)).execute();
  return indexById(await attachPortions(reader, rows));
}

export async function getFood(reader: Reader, foodId: string): Promise<Food | null> {
  return (await getFoodsByIds(reader, [foodId])).get(foodId) ?? null;
}

/** The saved foods whose name and brand contain every word of `query`, best match first. */
export async function searchSavedFoods(reader: Reader, query: string, limit = 20): Promise<Food[]> {
  const rows = await selectFoods(reader)
    .where(matchSearchText(query))
    .orderBy(query.trim() === '' ? 'searchText' : rankSearchText(query))
    .limit(limit)
    .execute();
  return attachPortions(reader, rows);
}

/** One page of the saved foods that match `query`, in alphabetical order. */
export async function getFoodPage(
  reader: Reader,
  query: string,
  cursor: FoodPage['nextCursor'],
): Promise<FoodPage> {
  const { searchText, id } = cursor ?? { searchText: '', id: '' };
  const rows = await selectFoods(reader)
    .where(matchSearchText(query))
    .where((eb) => eb(eb.refTuple('searchText', 'id'), '>', eb.tuple(searchText, id)))
    .orderBy('searchText')
    .orderBy('id')
    .limit(FOOD_PAGE_SIZE)
    .execute();
  return {
    foods: await attachPortions(reader, rows),
    nextCursor: rows[FOOD_PAGE_SIZE - 1] ?? null,
  };
}

export async function countFoods({ db }: Reader): Promise<number> {
  const { foodCount } = await db
    .selectFrom('foods')
    .select(({ fn }) => fn.countAll<number>().as('foodCount'))
    .executeTakeFirstOrThrow();
  return foodCount;
}

export async function findFoodByBarcode(
  reader: Reader,
  barcode: string | null,
): Promise<Food | null> {
  if (barcode === null) return null;
  const rows = await selectFoods(reader)
    .where('barcode', 'in', listBarcodeForms(barcode))
    .limit(1)
    .execute();
  const [food] = await attachPortions(reader, rows);
  return food ?? null;
}

/**
 * Saves a search result, or returns its saved copy with the user's corrections. A new result
 * without calories needs the user's input first, so it is not saved and `null` is returned.
 */
export async function savePickedFood(writer: Writer, result: Food): Promise<Food | null> {
  const savedFood =
    (await getFood(writer, result.id)) ?? (await findFoodByBarcode(writer, result.barcode));
  if (savedFood) return savedFood;
  return result.per100g.kcal === null ? null : saveFood(writer, result);
}

/** Inserts `food` or updates the food with its id, portions included. */
export async function saveFood(writer: Writer, food: Food): Promise<Food> {
  validateFood(food);
  const { per100g, portions, ...columns } = food;
  const row = { ...columns, ...per100g, searchText: getFoodSearchText(food) };
  const previousFood = await getFood(writer, food.id);
  if (food.barcode !== previousFood?.barcode) await validateUnusedBarcode(writer, food);

  if (previousFood) await writer.updateRows('foods', [food.id], row);
  else await writer.insertRows('foods', [row]);

  const removedIds = new Set(getIds(previousFood?.portions ?? []));
  for (const portion of portions) {
    if (removedIds.delete(portion.id))
      await writer.updateRows('foodPortions', [portion.id], portion);
    else await writer.insertRows('foodPortions', [{ ...portion, foodId: food.id }]);
  }
  await writer.deleteRows('foodPortions', [...removedIds]);
  return food;
}

/** Meals keep the figures that they were logged with. */
export async function deleteFood(writer: Writer, foodId: string): Promise<void> {
  const food = await getFood(writer, foodId);
  await writer.deleteRows('foodPortions', getIds(food?.portions ?? []));
  await writer.deleteRows('foods', [foodId]);
}

async function validateUnusedBarcode(reader: Reader, { id, barcode }: Food): Promise<void> {
  const otherFood = await findFoodByBarcode(reader, barcode);
  if (otherFood && otherFood.id !== id) {
    throw new UserError(`“${otherFood.name}” already has this barcode.`, { field: 'barcode' });
  }
}

function selectFoods({ db }: Reader) {
  return db.selectFrom('foods').selectAll();
}

async function attachPortions({ db }: Reader, rows: readonly FoodRow[]): Promise<Food[]> {
  const portionRows = await db
    .selectFrom('foodPortions')
    .selectAll()
    .where('foodId', 'in', toValueList(getIds(rows)))
    .orderBy('grams')
    .orderBy('id')
    .execute();
  const portionsByFood = groupByKey(portionRows, (portion) => portion.foodId);
  return rows.map((row) => ({
    id: row.id,
    source: row.source,
    sourceRef: row.sourceRef,
    name: row.name,
    brand: row.brand,
    barcode: row.barcode,
    per100g: pickNutrition(row),
    portions: (portionsByFood.get(row.id) ?? []).map(({ id, name, grams }) => ({
      id,
      name,
      grams,
    })),
  }));
}
