import type { Reader, Writer } from '@/core/database/transaction';
import { UserError } from '@/core/errors/userError';
import { mapNutrients, UNKNOWN_NUTRITION } from '@/core/nutrition/nutrition';
import {
  formatNutritionInput,
  parseNutritionInput,
  type NutritionInput,
} from '@/core/nutrition/nutritionInput';
import { formatNumberInput, parseNumber } from '@/core/text/parseNumber';

import type { PageRecipe } from './import/readRecipe';
import { recallIngredients } from './ingredientAnswers';
import { reconcileIngredients } from './ingredientEdits';
import type { EditedIngredient, Recipe, RecipeNutrition } from './recipe';
import { findIngredientLimitError, splitIngredientLines, splitStepLines } from './recipeLines';
import { getRecipeNutrition } from './recipeNutrition';
import { getRecipe } from './recipes';
import { saveRecipe } from './saveRecipe';
import { findPageUrl } from './sourceUrl';

/** The editor's fields as typed. It is stored on each change, until it is saved or discarded. */
export type RecipeDraft = {
  id: string;
  /** The revision that the editing began from, or `null` for a new recipe. */
  base: Recipe | null;
  title: string;
  servings: string;
  ingredientText: string;
  stepText: string;
  sourceUrl: string;
  publishedNutrition: NutritionInput;
  /** The foods and weights chosen so far. `ingredientText` may have changed since. */
  ingredients: EditedIngredient[];
};

const EMPTY_CONTENT: PageRecipe = {
  title: '',
  ingredients: [],
  steps: [],
  servings: null,
  nutrition: UNKNOWN_NUTRITION,
};

export function createRecipeDraft(
  {
    id,
    sourceUrl = '',
    content = EMPTY_CONTENT,
  }: { id: string; sourceUrl?: string; content?: PageRecipe },
  decimalSeparator: string,
): RecipeDraft {
  return {
    id,
    base: null,
    title: content.title,
    servings: formatNumberInput(content.servings, decimalSeparator),
    ingredientText: content.ingredients.join('\n'),
    stepText: content.steps.join('\n\n'),
    sourceUrl,
    publishedNutrition: formatNutritionInput(content.nutrition, decimalSeparator),
    ingredients: [],
  };
}

/** The stored draft of `recipeId`, or else a new one that holds the saved recipe, if there is one. */
export async function openRecipeDraft(
  reader: Reader,
  recipeId: string,
  decimalSeparator: string,
): Promise<{ draft: RecipeDraft; isStored: boolean }> {
  const stored = (await listRecipeDrafts(reader)).find(({ id }) => id === recipeId);
  if (stored) return { draft: stored, isStored: true };

  const base = await getRecipe(reader, recipeId);
  if (!base)
    return { draft: createRecipeDraft({ id: recipeId }, decimalSeparator), isStored: false };

  const { ingredients, publishedNutrition: nutrition } = base;
  const content = { ...base, ingredients: ingredients.map(({ line }) => line), nutrition };
  const draft = { ...createRecipeDraft({ ...base, content }, decimalSeparator), base, ingredients };
  return { draft, isStored: false };
}

export async function listRecipeDrafts({ db }: Reader): Promise<RecipeDraft[]> {
  const rows = await db.selectFrom('recipeDrafts').select('draft').orderBy('id', 'desc').execute();
  return rows.map((row) => JSON.parse(row.draft) as RecipeDraft);
}

export async function storeRecipeDraft({ db }: Writer, draft: RecipeDraft): Promise<void> {
  await db
    .replaceInto('recipeDrafts')
    .values({ id: draft.id, draft: JSON.stringify(draft) })
    .execute();
}

export async function discardRecipeDraft({ db }: Writer, recipeId: string): Promise<void> {
  await db.deleteFrom('recipeDrafts').where('id', '=', recipeId).execute();
}

/** The nutrition of `draft` as typed so far, or `null` until it has a number of servings. */
export function getDraftNutrition(
  draft: RecipeDraft,
  decimalSeparator: string,
): RecipeNutrition | null {
  const servings = readNumber(draft.servings, decimalSeparator);
  if (servings === null || servings <= 0) return null;
  const publishedNutrition = mapNutrients((nutrient) =>
    readNumber(draft.publishedNutrition[nutrient], decimalSeparator),
  );
  return getRecipeNutrition({ servings, ingredients: draft.ingredients, publishedNutrition });
}

/** Validates `draft`, saves it as a recipe and deletes it. */
export async function commitRecipeDraft(
  writer: Writer,
  draft: RecipeDraft,
  decimalSeparator: string,
): Promise<void> {
  const lines = splitIngredientLines(draft.ingredientText);
  const limitError = findIngredientLimitError(lines);
  if (limitError) throw new UserError(limitError, { field: 'ingredientText' });
  const sourceUrl = draft.sourceUrl.trim() && findPageUrl(draft.sourceUrl);
  if (sourceUrl === null) {
    throw new UserError('Enter a web address, or leave this empty.', { field: 'sourceUrl' });
  }

  const recipe = {
    id: draft.id,
    title: draft.title.trim(),
    servings: readNumber(draft.servings, decimalSeparator) ?? 0,
    ingredients: reconcileIngredients(await recallIngredients(writer, lines), draft.ingredients),
    steps: splitStepLines(draft.stepText),
    sourceUrl,
    publishedNutrition: parseNutritionInput(draft.publishedNutrition, decimalSeparator),
  };
  await saveRecipe(writer, { base: draft.base, recipe });
  await discardRecipeDraft(writer, draft.id);
}

function readNumber(text: string, decimalSeparator: string): number | null {
  const parsed = parseNumber(text, decimalSeparator);
  return parsed.status === 'valid' ? parsed.value : null;
}
