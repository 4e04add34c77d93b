import BookOpen from 'lucide-react-native/icons/book-open';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import type { RouteTable, SectionTable } from '@/app/routing/routeTypes';

import type { RecipeEditorParams, RecipeParams } from './useRecipeNavigation';

export type RecipeSectionParams = { Recipes: undefined };

export type RecipeRouteParams = {
  Recipe: RecipeParams;
  RecipeEditor: RecipeEditorParams;
  RecipeImport: undefined;
};

const loadScreens = () => import('./screens');

export const RECIPE_SECTIONS: SectionTable<RecipeSectionParams> = {
  Recipes: {
    path: 'recipes',
    title: 'Recipes',
    description: 'Import, write and cook',
    icon: BookOpen,
    component: createLazyScreen(loadScreens, 'RecipesScreen'),
    detailPlaceholder: 'The recipe you choose opens here.',
  },
};

export const RECIPE_ROUTES: RouteTable<RecipeRouteParams> = {
  Recipe: {
    path: 'recipe/:recipeId',
    title: 'Recipe',
    section: 'Recipes',
    component: createLazyScreen(loadScreens, 'RecipeScreen'),
  },
  RecipeEditor: {
    path: 'recipe/:recipeId/edit',
    title: 'Recipe editor',
    section: 'Recipes',
    component: createLazyScreen(loadScreens, 'RecipeEditorScreen'),
  },
  RecipeImport: {
    path: 'recipes/import',
    title: 'Import a recipe',
    section: 'Recipes',
    component: createLazyScreen(loadScreens, 'RecipeImportScreen'),
  },
};
