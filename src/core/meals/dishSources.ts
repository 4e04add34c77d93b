import type { Reader } from '@/core/database/transaction';
import type { Food } from '@/core/foods/food';
import { getFoodsByIds } from '@/core/foods/foods';
import { listUnknownNutrients, NUTRIENTS, type Nutrient } from '@/core/nutrition/nutrition';
import type { Recipe } from '@/core/recipes/recipe';
import { getRecipesByIds } from '@/core/recipes/recipes';

import { createFoodDish, createQuickDish, toDishUnit, type DishValues } from './dish';

/** Foods and recipes by id. Deleted ones are absent. */
export type DishSources = { foods: Map<string, Food>; recipes: Map<string, Recipe> };

export async function getDishSources(
  reader: Reader,
  dishes: readonly DishValues[],
): Promise<DishSources> {
  const foodIds = dishes.flatMap((dish) => dish.foodId ?? []);
  const recipeIds = dishes.flatMap((dish) => dish.recipeId ?? []);
  return {
    foods: await getFoodsByIds(reader, foodIds),
    recipes: await getRecipesByIds(reader, recipeIds),
  };
}

export function createRecipeDish(recipe: Recipe): DishValues {
  return {
    ...createQuickDish(recipe.title, recipe.nutrition.perServing),
    recipeId: recipe.id,
    partialNutrients: listPartialNutrients(recipe).join(','),
  };
}

/** `dish` as it would be logged now, or `null` if it has no source or that was deleted. */
export function getCurrentValues(dish: DishValues, sources: DishSources): DishValues | null {
  const recipe = sources.recipes.get(dish.recipeId ?? '');
  if (recipe) return createRecipeDish(recipe);

  const food = sources.foods.get(dish.foodId ?? '');
  if (!food) return null;
  const portion = food.portions.find(({ id }) => id === dish.foodPortionId);
  return createFoodDish(food, portion ? toDishUnit(portion) : dish);
}

function listPartialNutrients({ ingredients, nutrition }: Recipe): readonly Nutrient[] {
  if (nutrition.source === 'published') return [];
  if (nutrition.unresolvedCount > 0) return NUTRIENTS;
  const included = ingredients.filter(({ isSetAside }) => !isSetAside);
  return listUnknownNutrients(included.flatMap(({ food }) => food?.per100g ?? []));
}
