import { indexById } from '@/core/collections/arrays';
import type { Database } from '@/core/database/database';
import type { FoodSourceName } from '@/core/database/schema/foods';
import type { Network } from '@/core/network/network';
import { NUTRIENTS } from '@/core/nutrition/nutrition';

import { listBarcodeForms } from './barcode';
import type { Food } from './food';
import {
  cacheFoods,
  cacheSearch,
  findCachedFood,
  getCachedSearch,
  type SourceQuery,
} from './foodCache';
import { findFoodByBarcode } from './foods';
import {
  FoodSourceError,
  type FoodSource,
  type FoodSources,
  type LookupFailure,
} from './foodSource';

type LookupServices = { database: Database; foodSources: FoodSources; network: Network };

type FailedLookup = { status: 'failed'; failure: LookupFailure };

export type SearchResult = { status: 'found'; foods: Food[] } | FailedLookup;

export type BarcodeResult = { status: 'found'; food: Food } | { status: 'unknown' } | FailedLookup;

/** Searches one source, through the cache. Results without any nutrition are left out. */
export async function searchFoodSource(
  { database, foodSources, network }: LookupServices,
  search: SourceQuery,
): Promise<SearchResult> {
  const cachedFoods = await database.read((reader) => getCachedSearch(reader, search));
  if (cachedFoods) return { status: 'found', foods: cachedFoods };

  try {
    await assertOnline(network);
    const results = await foodSources[search.source].searchByText(search.query);
    const foods = [...indexById(results).values()].filter(hasAnyNutrition);
    await database.write((writer) => cacheSearch(writer, search, foods));
    return { status: 'found', foods };
  } catch (error) {
    return convertToFailedLookup(search.source, error);
  }
}

/** Tries the saved foods, the cache, Open Food Facts and USDA, in that order. */
export async function lookUpBarcode(
  services: LookupServices,
  barcode: string,
): Promise<BarcodeResult> {
  const localFood = await services.database.read(
    async (reader) => (await findFoodByBarcode(reader, barcode)) ?? findCachedFood(reader, barcode),
  );
  if (localFood) return { status: 'found', food: localFood };

  const primaryResult = await lookUpAtSource(services, 'openFoodFacts', barcode);
  if (primaryResult.status === 'found') return primaryResult;
  // USDA lists only US products, so its miss or failure says nothing about the barcode.
  const fallbackResult = await lookUpAtSource(services, 'usda', barcode);
  return fallbackResult.status === 'found' ? fallbackResult : primaryResult;
}

async function lookUpAtSource(
  { database, foodSources, network }: LookupServices,
  source: FoodSourceName,
  barcode: string,
): Promise<BarcodeResult> {
  try {
    await assertOnline(network);
    const food = await lookUpEachForm(foodSources[source], barcode);
    if (!food) return { status: 'unknown' };
    await database.write((writer) => cacheFoods(writer, [food]));
    return { status: 'found', food };
  } catch (error) {
    return convertToFailedLookup(source, error);
  }
}

async function lookUpEachForm(foodSource: FoodSource, barcode: string): Promise<Food | null> {
  for (const form of listBarcodeForms(barcode)) {
    const food = await foodSource.lookupByBarcode(form);
    if (food) return food;
  }
  return null;
}

async function assertOnline(network: Network): Promise<void> {
  if (!(await network.isOnline())) throw new FoodSourceError('offline');
}

/** Rethrows `error` unless it is a `FoodSourceError`. */
function convertToFailedLookup(source: FoodSourceName, error: unknown): FailedLookup {
  if (!(error instanceof FoodSourceError)) throw error;
  return { status: 'failed', failure: { source, reason: error.reason } };
}

function hasAnyNutrition({ per100g }: Food): boolean {
  return NUTRIENTS.some((nutrient) => per100g[nutrient] !== null);
}
