import { useId } from 'react';

import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { getFoodsByIds } from '@/core/foods/foods';
import { NUTRIENTS } from '@/core/nutrition/nutrition';
import { recallIngredients } from '@/core/recipes/ingredientAnswers';
import type { EditedIngredient } from '@/core/recipes/recipe';
import {
  commitRecipeDraft,
  discardRecipeDraft,
  listRecipeDrafts,
  openRecipeDraft,
  storeRecipeDraft,
  type RecipeDraft,
} from '@/core/recipes/recipeDrafts';
import { countRecipes, deleteRecipe, getRecipe, searchRecipes } from '@/core/recipes/recipes';
import { useLocale } from '@/stores/locale';

export const RECIPE_FIELDS = ['title', 'servings', 'ingredientText', 'sourceUrl'];

export function useRecipeList(query: string, limit: number) {
  return useRead(
    ['recipeList', query, limit],
    async (reader) => ({
      recipes: await searchRecipes(reader, query, limit),
      totalCount: await countRecipes(reader),
    }),
    { keepsPreviousData: true },
  );
}

export function useRecipe(recipeId: string) {
  return useRead(['recipe', recipeId], (reader) => getRecipe(reader, recipeId));
}

export function useDeleteRecipe() {
  return useWrite(deleteRecipe);
}

export function useRecipeDrafts() {
  return useRead(['recipeDrafts'], listRecipeDrafts);
}

/** Read once by each editor, which then owns the draft. */
export function useOpenedRecipeDraft(recipeId: string) {
  const { decimalSeparator } = useLocale();
  return useRead(
    ['openedRecipeDraft', recipeId, useId()],
    (reader) => openRecipeDraft(reader, recipeId, decimalSeparator),
    { enabled: ({ state }) => state.data === undefined, isAlwaysSubscribed: true, gcTime: 0 },
  );
}

export function useRecalledIngredients(lines: readonly string[]) {
  return useRead(['recalledIngredients', lines], (reader) => recallIngredients(reader, lines), {
    gcTime: 0,
  });
}

/** Replaces the food of each of `ingredients` with its saved revision, unless it was deleted. */
export function useCurrentFoods(ingredients: readonly EditedIngredient[]): EditedIngredient[] {
  const foodIds = ingredients.flatMap(({ food }) => food?.id ?? []);
  const { data: foods } = useRead(['ingredientFoods', foodIds], (reader) =>
    getFoodsByIds(reader, foodIds),
  );
  return ingredients.map(({ food, ...ingredient }) => ({
    ...ingredient,
    food: food && (foods?.get(food.id) ?? food),
  }));
}

export function useStoreRecipeDraft() {
  return useWrite(storeRecipeDraft);
}

export function useDiscardRecipeDraft() {
  return useWrite(discardRecipeDraft);
}

export function useCommitRecipeDraft() {
  const { decimalSeparator } = useLocale();
  return useWrite(
    (writer, draft: RecipeDraft) => commitRecipeDraft(writer, draft, decimalSeparator),
    {
      inlineErrorFields: [...RECIPE_FIELDS, ...NUTRIENTS],
    },
  );
}
