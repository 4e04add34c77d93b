import { indexById } from '@/core/collections/arrays';
import type { FoodSourceName } from '@/core/database/schema/foods';
import { roundToHundredths, type Nutrient } from '@/core/nutrition/nutrition';
import { deriveUuid } from '@/core/text/deriveUuid';

import type { Food, FoodPortion } from './food';
import { normalizeFoodText } from './searchText';
import { isPossiblePer100g, isValidWeight, MAX_NAME_LENGTH } from './validateFood';

const FOOD_ID_NAMESPACE = '0b6f1c52-7d0e-4c1b-9a43-5f2d8e7a6c10';
const MAX_SOURCED_PORTION_COUNT = 8;

/** A food as a source describes it. */
export type FoodRecord = Pick<Food, 'sourceRef' | 'name' | 'per100g'> &
  Partial<Pick<Food, 'brand' | 'barcode'>> & {
    source: FoodSourceName;
    portions: Omit<FoodPortion, 'id'>[];
  };

/** Converts `record` to a valid food, whose ids are the same on every device. */
export function createSourcedFood({ brand = '', barcode = null, ...record }: FoodRecord): Food {
  const id = deriveUuid(`${record.source}:${record.sourceRef}`, FOOD_ID_NAMESPACE);
  const portions = record.portions
    .filter(({ name, grams }) => normalizeFoodText(name) !== '' && isValidWeight(grams))
    .slice(0, MAX_SOURCED_PORTION_COUNT)
    .map(({ name, grams }) => ({
      id: deriveUuid(normalizeFoodText(name), id),
      name: cleanName(name),
      grams,
    }));
  return {
    ...record,
    id,
    name: cleanName(record.name),
    brand: cleanName(brand),
    barcode,
    portions: [...indexById(portions).values()].sort((left, right) => left.grams - right.grams),
  };
}

/** The first of `candidates` that 100 g of food can contain, or `null`. Absent values are `NaN`. */
export function pickPer100gValue(nutrient: Nutrient, candidates: readonly number[]): number | null {
  const value = candidates.find((candidate) => isPossiblePer100g(nutrient, candidate));
  return value === undefined ? null : roundToHundredths(value);
}

function cleanName(name: string): string {
  return name.replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH).trim();
}
