import * as v from 'valibot';

import type { Food } from '@/core/foods/food';
import { createSourcedFood, pickPer100gValue, type FoodRecord } from '@/core/foods/sourcedFood';
import { KILOJOULES_PER_KCAL, mapNutrients, type Nutrient } from '@/core/nutrition/nutrition';

import { LenientBarcode, LenientNumber, LenientText, parseBody } from './responseSchemas';

const KILOJOULES_ID = 1062;
const CARBS_BY_DIFFERENCE_ID = 1005;

/** In order of preference. Names cannot be used: kcal and kJ are both called "Energy". */
const NUTRIENT_IDS: Record<Nutrient, number[]> = {
  // Plain kcal, then the specific and the general Atwater calculations.
  kcal: [1008, 2048, 2047, KILOJOULES_ID],
  protein: [1003],
  // 1050 is carbohydrate by summation.
  carbs: [CARBS_BY_DIFFERENCE_ID, 1050],
  // Total lipid, then total fat as labels define it.
  fat: [1004, 1085],
};

// Drinks are listed per 100 ml with a serving in ml, so the arithmetic is the same as for grams.
const SERVING_UNIT_PATTERN = /^(g|gm|grm|ml|mlt)$/i;

const UsdaFoodSchema = v.object({
  fdcId: v.number(),
  description: LenientText,
  brandName: LenientText,
  brandOwner: LenientText,
  gtinUpc: LenientBarcode,
  servingSize: LenientNumber,
  servingSizeUnit: LenientText,
  foodNutrients: v.nullish(
    v.array(v.object({ nutrientId: LenientNumber, value: LenientNumber })),
    [],
  ),
  foodMeasures: v.nullish(
    v.array(v.object({ disseminationText: LenientText, gramWeight: LenientNumber })),
    [],
  ),
});

type UsdaFood = v.InferOutput<typeof UsdaFoodSchema>;

const SearchResponseSchema = v.object({ foods: v.array(UsdaFoodSchema) });

/** Reads the body of a `/foods/search` response. */
export function parseUsdaSearch(body: unknown): Food[] {
  return parseBody(SearchResponseSchema, body).foods.map((food) =>
    createSourcedFood({
      source: 'usda',
      sourceRef: String(food.fdcId),
      name: convertAllCaps(food.description) || String(food.fdcId),
      brand: convertAllCaps(food.brandName || food.brandOwner),
      barcode: food.gtinUpc,
      per100g: mapNutrients((nutrient) => {
        const candidates = NUTRIENT_IDS[nutrient].map((id) => readNutrient(food, id));
        return pickPer100gValue(nutrient, candidates);
      }),
      portions: readPortions(food),
    }),
  );
}

function readNutrient({ foodNutrients }: UsdaFood, nutrientId: number): number {
  const value = foodNutrients.find((nutrient) => nutrient.nutrientId === nutrientId)?.value ?? NaN;
  if (nutrientId === KILOJOULES_ID) return value / KILOJOULES_PER_KCAL;
  // A difference of measurements can be slightly negative for a food without carbohydrate.
  if (nutrientId === CARBS_BY_DIFFERENCE_ID) return Math.max(value, 0);
  return value;
}

function readPortions(food: UsdaFood): FoodRecord['portions'] {
  if (SERVING_UNIT_PATTERN.test(food.servingSizeUnit)) {
    return [{ name: 'serving', grams: food.servingSize }];
  }
  return food.foodMeasures.flatMap(({ disseminationText, gramWeight }) => {
    const name = /^1 (\D.*)/.exec(disseminationText)?.[1];
    return name ? [{ name, grams: gramWeight }] : [];
  });
}

/** Branded foods are listed in capitals: "CHEDDAR CHEESE" becomes "Cheddar Cheese". */
function convertAllCaps(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text.toLowerCase().replace(/(^|[\s(/-])\S/g, (wordStart) => wordStart.toUpperCase());
}
