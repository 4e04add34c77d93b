import type { FoodSourceName } from '@/core/database/schema/foods';
import type { FoodSource, FoodSources } from '@/core/foods/foodSource';

import type { FoodSourceDependencies } from './remoteFoodSources';

/** The real sources. Their code loads with the first lookup. */
export function createFoodSources(dependencies: FoodSourceDependencies): FoodSources {
  let sources: FoodSources | undefined;

  async function loadSource(sourceName: FoodSourceName): Promise<FoodSource> {
    const { createRemoteFoodSources } = await import('./remoteFoodSources');
    sources ??= createRemoteFoodSources(dependencies);
    return sources[sourceName];
  }

  function createLazySource(sourceName: FoodSourceName): FoodSource {
    return {
      searchByText: async (query) => (await loadSource(sourceName)).searchByText(query),
      lookupByBarcode: async (barcode) => (await loadSource(sourceName)).lookupByBarcode(barcode),
    };
  }

  return { usda: createLazySource('usda'), openFoodFacts: createLazySource('openFoodFacts') };
}
