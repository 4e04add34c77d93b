import { generateKeyBetween } from 'fractional-indexing';

import { getIds, indexById } from '@/core/collections/arrays';
import { pickChangedValues } from '@/core/database/rowChange';
import type { RecipeRow } from '@/core/database/schema/recipes';
import type { Writer } from '@/core/database/transaction';
import { UserError } from '@/core/errors/userError';
import { normalizeFoodText } from '@/core/foods/searchText';
import { mergeTexts } from '@/core/text/mergeTexts';

import { rememberIngredient } from './ingredientAnswers';
import { toIngredientRow } from './ingredientRows';
import { MAX_SERVINGS, type EditedIngredient, type Recipe, type StoredIngredient } from './recipe';
import { getRecipe } from './recipes';

export type EditedRecipe = Omit<Recipe, 'nutrition' | 'ingredients'> & {
  ingredients: EditedIngredient[];
};

/** An edited `recipe`, and the `base` revision that the editing began from, if it is not new. */
export type RecipeEdit = { base: Recipe | null; recipe: EditedRecipe };

/** Writes only what differs from `edit.base`, so concurrent changes to the recipe are kept. */
export async function saveRecipe(writer: Writer, edit: RecipeEdit): Promise<void> {
  const { recipe } = edit;
  validateRecipe(recipe);
  const stored = await getRecipe(writer, recipe.id);
  if (!stored) {
    await writer.insertRows('recipes', [toRecipeRow(recipe)]);
    return saveIngredients(writer, recipe, { base: [], stored: [] });
  }

  const base = edit.base ?? stored;
  const baseRow = toRecipeRow(base);
  const storedSteps = toRecipeRow(stored).steps;
  const values: Partial<RecipeRow> = pickChangedValues(baseRow, toRecipeRow(recipe));
  if (values.steps !== undefined && storedSteps !== baseRow.steps) {
    values.steps = mergeTexts(values.steps, storedSteps, '\nThe other version of the steps:\n');
  }
  await writer.updateRows('recipes', [recipe.id], values);
  await saveIngredients(writer, recipe, { base: base.ingredients, stored: stored.ingredients });
}

function validateRecipe({ title, servings }: EditedRecipe): void {
  if (title === '') throw new UserError('Give the recipe a title.', { field: 'title' });
  if (!(servings > 0 && servings <= MAX_SERVINGS)) {
    const message = `Enter how many servings it makes, up to ${MAX_SERVINGS}.`;
    throw new UserError(message, { field: 'servings' });
  }
}

function toRecipeRow(recipe: EditedRecipe): RecipeRow {
  const { id, title, servings, steps, sourceUrl, publishedNutrition } = recipe;
  const searchText = normalizeFoodText(title);
  return {
    id,
    title,
    searchText,
    servings,
    steps: steps.join('\n'),
    sourceUrl,
    ...publishedNutrition,
  };
}

async function saveIngredients(
  writer: Writer,
  recipe: EditedRecipe,
  { base, stored }: Record<'base' | 'stored', StoredIngredient[]>,
): Promise<void> {
  const ingredients = assignRowKeys(recipe.ingredients, writer.generateId);
  const baseIngredients = indexById(base);
  const storedIds = new Set(getIds(stored));
  const keptIds = new Set(getIds(ingredients));
  await writer.deleteRows(
    'recipeIngredients',
    getIds(base).filter((id) => !keptIds.has(id)),
  );

  for (const ingredient of ingredients) {
    const row = toIngredientRow(recipe.id, ingredient);
    const previous = baseIngredients.get(row.id);
    const values = previous ? pickChangedValues(toIngredientRow(recipe.id, previous), row) : row;
    if (Object.keys(values).length === 0) continue;
    if (storedIds.has(row.id)) await writer.updateRows('recipeIngredients', [row.id], values);
    else await writer.insertRows('recipeIngredients', [row]);
    await rememberIngredient(writer, ingredient);
  }
}

/** Keeps each `sortKey` that is still in order, so that adding a line writes one row. */
function assignRowKeys(
  ingredients: readonly EditedIngredient[],
  generateId: () => string,
): StoredIngredient[] {
  let previousKey: string | null = null;
  return ingredients.map((ingredient, index) => {
    const next = ingredients.slice(index).find(({ sortKey = '' }) => sortKey > (previousKey ?? ''));
    const sortKey =
      next === ingredient && next.sortKey
        ? next.sortKey
        : generateKeyBetween(previousKey, next?.sortKey);
    previousKey = sortKey;
    return { ...ingredient, id: ingredient.id ?? generateId(), sortKey };
  });
}
