import {
  getNutritionPerServing,
  NUTRIENTS,
  scaleNutrition,
  type Nutrition,
} from '@/core/nutrition/nutrition';
import { formatCount } from '@/core/text/formatCount';

import {
  isHeadingLine,
  isIngredientUnresolved,
  type Ingredient,
  type RecipeNutrition,
} from './recipe';

type RecipeContent = {
  servings: number;
  ingredients: readonly Ingredient[];
  publishedNutrition: Nutrition;
};

/** Uses `publishedNutrition`, if it has a value, until every ingredient is matched or set aside. */
export function getRecipeNutrition({
  servings,
  ingredients,
  publishedNutrition,
}: RecipeContent): RecipeNutrition {
  const included = ingredients.filter(
    ({ line, isSetAside }) => !isSetAside && !isHeadingLine(line),
  );
  const unresolvedCount = included.filter(isIngredientUnresolved).length;
  const isResolved = included.length > 0 && unresolvedCount === 0;

  if (!isResolved && NUTRIENTS.some((nutrient) => publishedNutrition[nutrient] !== null)) {
    const perServing = scaleNutrition(publishedNutrition, 1);
    return {
      source: 'published',
      perServing,
      servingGrams: null,
      unresolvedCount,
      estimateCount: 0,
    };
  }

  const weighed = included.map(({ food, weight }) => ({
    per100g: food?.per100g ?? null,
    grams: weight?.grams ?? null,
  }));
  const totalGrams = weighed.reduce((sum, { grams }) => sum + (grams ?? 0), 0);
  const estimated = included.filter(({ food, weight }) => food && weight?.source === 'estimate');
  return {
    source: 'ingredients',
    perServing: getNutritionPerServing(weighed, servings),
    servingGrams: isResolved ? totalGrams / servings : null,
    unresolvedCount,
    estimateCount: estimated.length,
  };
}

/** Tells the user which figures are in use, and what is missing from them or estimated. */
export function describeRecipeNutrition(nutrition: RecipeNutrition): {
  message: string;
  detail?: string;
} {
  const { source, perServing, unresolvedCount, estimateCount } = nutrition;
  const remaining = `${formatCount(unresolvedCount, 'ingredient')} to match or set aside`;

  if (source === 'published') {
    const message = 'Using the page’s own nutrition';
    if (unresolvedCount > 0) return { message, detail: remaining };
    return perServing.isIncomplete ? { message, detail: 'Some values are missing' } : { message };
  }
  if (perServing.isIncomplete) {
    const message = 'Nutrition is incomplete';
    if (unresolvedCount > 0) return { message, detail: remaining };
    const hasMatches = nutrition.servingGrams !== null;
    return {
      message,
      detail: hasMatches ? 'A food lacks some values' : 'No ingredient is counted',
    };
  }
  const message = 'Calculated from the ingredients';
  if (estimateCount === 0) return { message };
  return {
    message,
    detail: formatCount(estimateCount, 'weight is an estimate', 'weights are estimates'),
  };
}
