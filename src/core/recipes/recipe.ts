import type { GramsSource } from '@/core/database/schema/recipes';
import type { Food } from '@/core/foods/food';
import type { Nutrition, NutritionTotal } from '@/core/nutrition/nutrition';

export type IngredientWeight = { grams: number; source: GramsSource };

export type Ingredient = {
  /** The line as it was written. */
  line: string;
  food: Food | null;
  weight: IngredientWeight | null;
  /** The user chose to leave it out of the nutrition. */
  isSetAside: boolean;
};

export type StoredIngredient = Ingredient & { id: string; sortKey: string };

/** In the editor, a new line has no `id` or `sortKey` yet. */
export type EditedIngredient = Ingredient & Partial<StoredIngredient>;

export type RecipeNutrition = {
  source: 'published' | 'ingredients';
  perServing: NutritionTotal;
  /** The weight of one serving before cooking. It is `null` until every ingredient is resolved. */
  servingGrams: number | null;
  /** The ingredients that still need a food or a weight. */
  unresolvedCount: number;
  /** The matched ingredients whose weight is an estimate. */
  estimateCount: number;
};

export type Recipe = {
  id: string;
  title: string;
  servings: number;
  ingredients: StoredIngredient[];
  steps: string[];
  sourceUrl: string;
  /** Per serving, as the recipe's source gave it. */
  publishedNutrition: Nutrition;
  nutrition: RecipeNutrition;
};

export const MAX_SERVINGS = 999;

const MAX_HEADING_LENGTH = 60;

/** A line such as "For the sauce:" names the group of ingredients or steps below it. */
export function isHeadingLine(line: string): boolean {
  return line.length <= MAX_HEADING_LENGTH && /^[^\d¼-¾⅐-⅞.]+:$/.test(line);
}

/** Whether `ingredient` counts towards the nutrition, but still lacks its food or its weight. */
export function isIngredientUnresolved({ line, food, weight, isSetAside }: Ingredient): boolean {
  return !isSetAside && !isHeadingLine(line) && (!food || !weight);
}
