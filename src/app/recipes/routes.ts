import type { RouteTable, SectionTable } from '@/app/routing/routeTypes';

export type RecipeSectionParams = Record<never, never>;

export type RecipeRouteParams = Record<never, never>;

export const RECIPE_SECTIONS: SectionTable<RecipeSectionParams> = {};

export const RECIPE_ROUTES: RouteTable<RecipeRouteParams> = {};
