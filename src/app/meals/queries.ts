import type { ReadDefinition } from '@/app/data/usePrefetch';
import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import type { DishRow } from '@/core/database/schema/meals';
import { copyDays, copyMeal, moveMeal } from '@/core/meals/copyMeals';
import { getCurrentValues, getDishSources } from '@/core/meals/dishSources';
import { getMealPlan, type PersonPlan } from '@/core/meals/mealPlan';
import { getMealSummaries } from '@/core/meals/mealSummaries';
import { listDishSuggestions, type SuggestionContext } from '@/core/meals/recentDishes';
import { saveDishValues } from '@/core/meals/saveDishValues';
import { searchRecipes } from '@/core/recipes/recipes';
import { formatCount } from '@/core/text/formatCount';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

const MAX_RECIPE_MATCHES = 5;

export function defineMealPlanRead(days: readonly Day[]): ReadDefinition<PersonPlan[]> {
  return { key: ['mealPlan', days], read: (reader) => getMealPlan(reader, days) };
}

export function useMealPlan(days: readonly Day[]) {
  const { key, read } = defineMealPlanRead(days);
  return useRead(key, read, { keepsPreviousData: true });
}

export function useMealSummary(entryId: string) {
  return useRead(['mealSummary', entryId], async (reader) => {
    const summaries = await getMealSummaries(reader, [entryId]);
    return summaries.get(entryId) ?? null;
  });
}

export function useDishSuggestions(context: SuggestionContext) {
  return useRead(['dishSuggestions', context], (reader) => listDishSuggestions(reader, context), {
    keepsPreviousData: true,
    // A cached list would reorder under the user's finger when the fresh one arrives.
    gcTime: 0,
  });
}

export function useRecipeMatches(query: string) {
  return useRead(
    ['recipeMatches', query],
    (reader) => searchRecipes(reader, query, MAX_RECIPE_MATCHES),
    { keepsPreviousData: true, gcTime: 0 },
  );
}

export function useCurrentDishValues(dish: DishRow) {
  return useRead(['currentDishValues', dish], async (reader) =>
    getCurrentValues(dish, await getDishSources(reader, [dish])),
  );
}

export function useSaveDishValues() {
  return useWrite(saveDishValues, { getUndoMessage: () => 'Figures updated' });
}

export function useMoveMeal() {
  const { formatRelativeDay } = useLocale();
  return useWrite(moveMeal, {
    getUndoMessage: ({ day }) => `Meal moved to ${formatRelativeDay(day)}`,
  });
}

export function useCopyMeal() {
  return useWrite(copyMeal, {
    getUndoMessage: ({ days }) => `Meal copied to ${formatCount(days.length, 'day')}`,
  });
}

export function useCopyDays() {
  return useWrite(copyDays, {
    getUndoMessage: (_, mealCount) => `${formatCount(mealCount, 'meal')} copied`,
    inlineErrorFields: ['days'],
  });
}
