import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';

import { useServices } from '@/app/data/services';

/** `servings` opens the page scaled to that number. */
export type RecipeParams = { recipeId: string; servings?: string };

export type RecipeEditorTab = 'recipe' | 'nutrition';

export type RecipeEditorParams = { recipeId: string; tab?: RecipeEditorTab };

/** The import screen's link field. It is not a route parameter, which would enter the address. */
export const useImportLinkStore = create(() => ({ link: '' }));

export function useRecipeNavigation() {
  const navigation = useNavigation();
  const { generateId } = useServices();
  return {
    openRecipe: (recipeId: string) => navigation.navigate('Recipe', { recipeId }, { pop: true }),
    editRecipe: (recipeId: string, tab?: RecipeEditorTab) =>
      navigation.navigate('RecipeEditor', { recipeId, tab }),
    /** Returns to an open editor, so that two editors never hold the same draft. */
    resumeDraft: (recipeId: string) =>
      navigation.navigate('RecipeEditor', { recipeId }, { pop: true }),
    createRecipe: () => navigation.navigate('RecipeEditor', { recipeId: generateId() }),
    /** Opens the import screen with `link` filled in. Nothing is fetched until the user asks. */
    importRecipe: (link = '') => {
      useImportLinkStore.setState({ link });
      navigation.navigate('RecipeImport');
    },
  };
}
