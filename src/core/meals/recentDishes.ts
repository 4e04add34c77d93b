import { groupByKey } from '@/core/collections/arrays';
import type { DishRow, MealSlot } from '@/core/database/schema/meals';
import { DEFAULT_VIEWER, type Reader } from '@/core/database/transaction';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import type { Food } from '@/core/foods/food';
import { normalizeFoodText } from '@/core/foods/searchText';
import { addDays, toDay } from '@/core/time/days';

import { createFoodDish, getDishKey, hasDishSource, toDishUnit } from './dish';
import { getCurrentValues, getDishSources, type DishSources } from './dishSources';
import type { NewDish } from './mealDocument';
import { filterMeals } from './mealEntries';
import { attachMealParts, sortDishes, type MealParts } from './mealParts';
import { getMealSlot } from './mealSlots';

/** One dish, or the dishes of a whole meal, with the amounts that they last had. */
export type DishSuggestion = { key: string; dishes: NewDish[] };

export type SuggestionContext = { slot: MealSlot; personId: string };

/** One occurrence of a suggestion in the history. */
type SuggestionUse = DishSuggestion & { isMatch: boolean };

const HISTORY_MEAL_COUNT = 120;
const HISTORY_DAYS_AHEAD = 14;
const MAX_WHOLE_MEALS = 3;
const MAX_SEARCH_RESULTS = 3;

/**
 * Recent dishes with their current figures. Those that the person has most often in the slot come
 * first, and then the others, latest first. Blurred and hidden meals never contribute.
 */
export async function listDishSuggestions(
  reader: Reader,
  { slot, personId }: SuggestionContext,
): Promise<DishSuggestion[]> {
  const meals = await listRecentMeals({ ...reader, viewer: DEFAULT_VIEWER });
  const allDishes = meals.flatMap((meal) => meal.dishes);
  const sources = await getDishSources(reader, allDishes);

  const uses = meals.flatMap((meal) => {
    const hasPerson = meal.portions.some((portion) => portion.personId === personId);
    const isMatch = hasPerson && getMealSlot(meal.entry) === slot;
    const dishes = sortDishes(meal.dishes).flatMap((dish) => toNewDish(meal, dish, sources) ?? []);
    const wholeMeals = isMatch && dishes.length > 1 ? [addZeroAmounts(dishes)] : [];
    const singleDishes = dishes.map((dish) => [omitZeroAmounts(dish)]);
    return [...wholeMeals, ...singleDishes].map((group) => toUse(group, isMatch));
  });

  const suggestions = rankUses(uses);
  const surplusMeals = suggestions.filter(({ dishes }) => dishes.length > 1).slice(MAX_WHOLE_MEALS);
  return suggestions.filter((suggestion) => !surplusMeals.includes(suggestion));
}

/** The best single dishes whose name contains every word of `query`. */
export function searchSuggestions(
  suggestions: readonly DishSuggestion[],
  query: string,
): DishSuggestion[] {
  const words = normalizeFoodText(query).split(' ');
  const isMatch = ({ values }: NewDish) =>
    words.every((word) => normalizeFoodText(values.name).includes(word));
  return suggestions
    .filter(({ dishes }) => dishes.length === 1 && dishes.every(isMatch))
    .slice(0, MAX_SEARCH_RESULTS);
}

/** `food` in the unit and amounts that it last had. A new custom food starts in its own portion. */
export function suggestFoodDish(food: Food, suggestions: readonly DishSuggestion[]): NewDish {
  const recentDish = suggestions.find(({ key }) => key === food.id)?.dishes[0];
  const portion = food.source === 'custom' ? food.portions[0] : undefined;
  return (
    recentDish ?? { values: createFoodDish(food, portion && toDishUnit(portion)), amounts: {} }
  );
}

async function listRecentMeals(reader: Reader) {
  const entries = await filterMeals(selectOpenEntries(reader))
    .select(['entry.id', 'entry.mealSlot', 'entry.time'])
    .where('entry.day', '<=', addDays(toDay(reader.now), HISTORY_DAYS_AHEAD))
    .orderBy('entry.day', 'desc')
    .orderBy('entry.time', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(HISTORY_MEAL_COUNT)
    .execute();
  return attachMealParts(reader, entries);
}

/** Returns `null` if the food or recipe of `dish` was deleted. */
function toNewDish(meal: MealParts, dish: DishRow, sources: DishSources): NewDish | null {
  const values = hasDishSource(dish) ? getCurrentValues(dish, sources) : dish;
  const amountEntries = meal.portions
    .filter((portion) => portion.dishId === dish.id)
    .map((portion) => [portion.personId, portion.amount] as const);
  return values && { values, amounts: Object.fromEntries(amountEntries) };
}

/** In a whole meal, a person who had none of a dish gets none of it again. */
function addZeroAmounts(dishes: readonly NewDish[]): NewDish[] {
  const personIds = dishes.flatMap(({ amounts }) => Object.keys(amounts));
  const zeroAmounts = Object.fromEntries(personIds.map((personId) => [personId, 0]));
  return dishes.map(({ values, amounts }) => ({ values, amounts: { ...zeroAmounts, ...amounts } }));
}

/** A dish that is chosen alone is meant for everyone in the meal. */
function omitZeroAmounts({ values, amounts }: NewDish): NewDish {
  const amountEntries = Object.entries(amounts).filter(([, amount]) => amount > 0);
  return { values, amounts: Object.fromEntries(amountEntries) };
}

function toUse(dishes: NewDish[], isMatch: boolean): SuggestionUse {
  const dishKeys = dishes.map(({ values }) => getDishKey(values));
  return { key: dishKeys.sort().join('\n'), dishes, isMatch };
}

/** `uses` must be ordered latest first. The sort is stable, so that order breaks ties. */
function rankUses(uses: readonly SuggestionUse[]): DishSuggestion[] {
  return [...groupByKey(uses, (use) => use.key)]
    .map(([key, group]) => {
      const matches = group.filter((use) => use.isMatch);
      const latestUse = matches[0] ?? group[0];
      return { key, dishes: latestUse?.dishes ?? [], matchCount: matches.length };
    })
    .sort((left, right) => right.matchCount - left.matchCount);
}
