import type { DishRow } from '@/core/database/schema/meals';
import type { Food, FoodPortion } from '@/core/foods/food';
import {
  getNutritionForGrams,
  NUTRIENTS,
  pickNutrition,
  scaleNutrition,
  type Nutrient,
  type Nutrition,
  type NutritionTotal,
} from '@/core/nutrition/nutrition';

/** What a dish is, apart from the meal that it belongs to. */
export type DishValues = Omit<DishRow, 'id' | 'entryId' | 'sortKey'>;

export type DishUnit = Pick<DishRow, 'foodPortionId' | 'unitName' | 'unitGrams'>;

export const GRAM_UNIT: DishUnit = { foodPortionId: null, unitName: null, unitGrams: 1 };

const SERVING_UNIT: DishUnit = { foodPortionId: null, unitName: null, unitGrams: null };

export function toDishUnit(portion: FoodPortion): DishUnit {
  return { foodPortionId: portion.id, unitName: portion.name, unitGrams: portion.grams };
}

export function isGramUnit({ unitName, unitGrams }: DishUnit): boolean {
  return unitName === null && unitGrams !== null;
}

/** Grams and each of `portions`, with `currentUnit` as it was logged even if its portion has changed. */
export function listDishUnits(currentUnit: DishUnit, portions: readonly FoodPortion[]): DishUnit[] {
  const units = [GRAM_UNIT, ...portions.map(toDishUnit), currentUnit];
  return [...new Map(units.map((unit) => [unit.foodPortionId, unit])).values()];
}

export function createFoodDish(food: Food, unit: DishUnit = GRAM_UNIT): DishValues {
  const { foodPortionId, unitName, unitGrams } = unit;
  return {
    ...createQuickDish(food.name, food.per100g),
    foodId: food.id,
    foodPortionId,
    unitName,
    unitGrams,
  };
}

export function createQuickDish(name: string, perServing: Nutrition): DishValues {
  return {
    name,
    foodId: null,
    recipeId: null,
    ...pickNutrition(perServing),
    partialNutrients: '',
    ...SERVING_UNIT,
  };
}

/** The nutrition of `amount` units of `dish`. */
export function getDishNutrition(dish: DishValues, amount: number): NutritionTotal {
  const nutrition =
    dish.unitGrams === null
      ? scaleNutrition(dish, amount)
      : getNutritionForGrams(dish, amount * dish.unitGrams);
  return { ...nutrition, isIncomplete: isDishIncomplete(dish) };
}

export function isDishIncomplete(dish: DishValues): boolean {
  return !NUTRIENTS.every((nutrient) => isNutrientKnown(dish, nutrient));
}

export function isNutrientKnown(dish: DishValues, nutrient: Nutrient): boolean {
  return dish[nutrient] !== null && !dish.partialNutrients.split(',').includes(nutrient);
}

export function hasDishSource(dish: DishValues): boolean {
  return dish.foodId !== null || dish.recipeId !== null;
}

/** Equal for dishes of the same food or recipe, and for quick meals of the same name. */
export function getDishKey(dish: DishValues): string {
  return dish.foodId ?? dish.recipeId ?? dish.name.toLowerCase();
}
