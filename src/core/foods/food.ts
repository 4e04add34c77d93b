import type { FoodRow } from '@/core/database/schema/foods';
import type { Nutrition } from '@/core/nutrition/nutrition';

/** A named weight of a food, in the singular: "egg", 50 g. */
export type FoodPortion = { id: string; name: string; grams: number };

export type Food = Pick<FoodRow, 'id' | 'source' | 'sourceRef' | 'name' | 'brand' | 'barcode'> & {
  per100g: Nutrition;
  /** Lightest first. */
  portions: FoodPortion[];
};

export function createCustomFood(
  values: Pick<Food, 'id' | 'name' | 'per100g'> & Partial<Food>,
): Food {
  return { source: 'custom', sourceRef: '', brand: '', barcode: null, portions: [], ...values };
}
