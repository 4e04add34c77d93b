import { useMutation, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/app/data/services';
import { usePagedRead, useRead } from '@/app/data/useRead';
import { reportWriteError, useWrite } from '@/app/data/useWrite';
import type { Food } from '@/core/foods/food';
import { clearFoodCache, searchCachedFoods } from '@/core/foods/foodCache';
import { parseFoodInput, type FoodInput } from '@/core/foods/foodInput';
import { lookUpBarcode, searchFoodSource } from '@/core/foods/foodLookup';
import {
  countFoods,
  deleteFood,
  getFood,
  getFoodPage,
  saveFood,
  savePickedFood,
  searchSavedFoods,
  type FoodPage,
} from '@/core/foods/foods';
import { FOOD_SOURCE_NAMES } from '@/core/foods/foodSource';
import { deleteUsdaKey, getUsdaKey, saveUsdaKey } from '@/core/foods/usdaKey';
import { getPortionField } from '@/core/foods/validateFood';
import {
  countOutdatedPastMeals,
  updatePastMeals,
  type DishSource,
} from '@/core/meals/refreshDishes';
import { NUTRIENTS } from '@/core/nutrition/nutrition';
import { useLocale } from '@/stores/locale';
import { showErrorToast } from '@/stores/toast';

export function useFood(foodId: string) {
  return useRead(['food', foodId], (reader) => getFood(reader, foodId), {
    // The form must not start from cached values, nor unmount while another screen covers it.
    gcTime: 0,
    isAlwaysSubscribed: true,
  });
}

export function useFoodCount() {
  return useRead(['foodCount'], countFoods);
}

export function useFoodPages(query: string) {
  return usePagedRead<FoodPage>(
    ['foodPages', query],
    (reader, cursor) => getFoodPage(reader, query, cursor),
    { keepsPreviousData: true },
  );
}

/** The foods on this device that match `query`. */
export function useLocalFoods(query: string) {
  return useRead(
    ['localFoods', query],
    async (reader) => ({
      savedFoods: await searchSavedFoods(reader, query),
      cachedFoods: await searchCachedFoods(reader, query),
    }),
    { keepsPreviousData: true, gcTime: 0 },
  );
}

/** Searches each source once. A source's `result` is `undefined` until it has answered. */
export function useSourceSearches(query: string) {
  const services = useServices();
  const queries = useQueries({
    queries: FOOD_SOURCE_NAMES.map((source) => ({
      queryKey: ['foodSearch', source, query],
      queryFn: () => searchFoodSource(services, { source, query }),
      gcTime: 0,
      // A source's own failure is a result. Anything thrown is a local fault.
      throwOnError: true,
    })),
  });
  const searches = FOOD_SOURCE_NAMES.map((source, index) => ({
    source,
    result: queries[index]?.isFetching ? undefined : queries[index]?.data,
  }));

  function retryFailedSearches() {
    for (const { data, refetch } of queries) {
      if (data?.status === 'failed') void refetch();
    }
  }

  return { searches, retryFailedSearches };
}

export function useBarcodeLookup() {
  const services = useServices();
  return useMutation({
    mutationFn: (barcode: string) => lookUpBarcode(services, barcode),
    onError: showErrorToast,
  });
}

export function useSavePickedFood() {
  return useWrite(savePickedFood);
}

/** Saves `input`. `FoodFields` shows the errors of its fields. */
export function useSaveFoodInput(input: FoodInput) {
  const { decimalSeparator } = useLocale();
  const portionFields = input.portions.flatMap(({ id }) => [
    getPortionField(id, 'name'),
    getPortionField(id, 'grams'),
  ]);
  return useWrite<void, Food>(
    (writer) => saveFood(writer, parseFoodInput(input, decimalSeparator)),
    {
      inlineErrorFields: ['name', 'brand', 'barcode', 'basisGrams', ...NUTRIENTS, ...portionFields],
    },
  );
}

export function useDeleteFood() {
  return useWrite(deleteFood);
}

export function useOutdatedPastMealCount(source: DishSource) {
  // A cached zero from an earlier edit would skip the question.
  return useRead(
    ['outdatedPastMealCount', source],
    (reader) => countOutdatedPastMeals(reader, source),
    { gcTime: 0 },
  );
}

export function useUpdatePastMeals() {
  return useWrite(updatePastMeals, { getUndoMessage: () => 'Past meals updated' });
}

export function useClearFoodCache() {
  return useWrite(clearFoodCache);
}

const USDA_KEY_QUERY_KEY = ['hasUsdaKey'];

export function useHasUsdaKey() {
  const { secrets } = useServices();
  return useQuery({
    queryKey: USDA_KEY_QUERY_KEY,
    queryFn: async () => (await getUsdaKey(secrets)) !== null,
    // Another window can change the key, and no commit announces that.
    staleTime: 0,
  });
}

/** Saves the typed key, or deletes the stored one if given `null`. */
export function useSetUsdaKey() {
  const { secrets } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (key: string | null) =>
      key === null ? deleteUsdaKey(secrets) : saveUsdaKey(secrets, key),
    onSuccess: () => client.invalidateQueries({ queryKey: USDA_KEY_QUERY_KEY }),
    onError: (error) => reportWriteError(error, ['usdaKey']),
  });
}
