import { sql } from 'kysely';

import { getIds, groupByKey, indexById } from '@/core/collections/arrays';
import type { RecipeRow } from '@/core/database/schema/recipes';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { getFoodsByIds } from '@/core/foods/foods';
import { matchSearchText } from '@/core/foods/searchText';
import { pickNutrition } from '@/core/nutrition/nutrition';

import { toStoredIngredient } from './ingredientRows';
import type { Recipe } from './recipe';
import { getRecipeNutrition } from './recipeNutrition';

/** Maps each id to its recipe. Ids of deleted recipes are absent. */
export async function getRecipesByIds(
  reader: Reader,
  recipeIds: readonly string[],
): Promise<Map<string, Recipe>> {
  const rows = await selectRecipes(reader).where('id', 'in', toValueList(recipeIds)).execute();
  return indexById(await attachIngredients(reader, rows));
}

export async function getRecipe(reader: Reader, recipeId: string): Promise<Recipe | null> {
  return (await getRecipesByIds(reader, [recipeId])).get(recipeId) ?? null;
}

/**
 * The recipes whose title and ingredients contain every word of `query`, in title order with title
 * matches first. An empty `query` matches all recipes.
 */
export async function searchRecipes(reader: Reader, query: string, limit = 20): Promise<Recipe[]> {
  const isMatch = sql<boolean>`(
    select ${matchSearchText(query)} from (
      select concat_ws(' ', recipes.searchText, group_concat(ingredient.searchText, ' ')) as searchText
      from recipeIngredients as ingredient where ingredient.recipeId = recipes.id))`;
  const rows = await selectRecipes(reader)
    .$if(query.trim() !== '', (select) =>
      select.where(isMatch).orderBy(matchSearchText(query), 'desc'),
    )
    .orderBy('searchText')
    .orderBy('id')
    .limit(limit)
    .execute();
  return attachIngredients(reader, rows);
}

export async function countRecipes({ db }: Reader): Promise<number> {
  const { count } = await db
    .selectFrom('recipes')
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listRecipeIdsUsingFoods(
  { db }: Reader,
  foodIds: readonly string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('recipeIngredients')
    .select('recipeId')
    .where('foodId', 'in', toValueList(foodIds))
    .execute();
  return [...new Set(rows.map((row) => row.recipeId))];
}

/** Meals keep the figures that they were logged with. */
export async function deleteRecipe(writer: Writer, recipeId: string): Promise<void> {
  const recipe = await getRecipe(writer, recipeId);
  await writer.deleteRows('recipeIngredients', getIds(recipe?.ingredients ?? []));
  await writer.deleteRows('recipes', [recipeId]);
  await writer.db.deleteFrom('recipeDrafts').where('id', '=', recipeId).execute();
}

function selectRecipes({ db }: Reader) {
  return db.selectFrom('recipes').selectAll();
}

async function attachIngredients(reader: Reader, rows: readonly RecipeRow[]): Promise<Recipe[]> {
  const ingredientRows = await reader.db
    .selectFrom('recipeIngredients')
    .selectAll()
    .where('recipeId', 'in', toValueList(getIds(rows)))
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
  const foodIds = ingredientRows.flatMap((row) => row.foodId ?? []);
  const foods = await getFoodsByIds(reader, foodIds);
  const rowsByRecipe = groupByKey(ingredientRows, (row) => row.recipeId);

  return rows.map((row) => {
    const content = {
      id: row.id,
      title: row.title,
      servings: row.servings,
      ingredients: (rowsByRecipe.get(row.id) ?? []).map((ingredientRow) =>
        toStoredIngredient(ingredientRow, foods),
      ),
      steps: row.steps.split('\n').filter(Boolean),
      sourceUrl: row.sourceUrl,
      publishedNutrition: pickNutrition(row),
    };
    return { ...content, nutrition: getRecipeNutrition(content) };
  });
}
