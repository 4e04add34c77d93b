import { groupByKey } from '@/core/collections/arrays';
import type { MealSlot } from '@/core/database/schema/meals';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import type { Entry, EntryAccess } from '@/core/entries/entry';
import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';
import { mapNutrients, type Nutrient, type NutritionTotal } from '@/core/nutrition/nutrition';
import { listPersons, type Person, type Targets } from '@/core/persons/persons';
import type { Day } from '@/core/time/days';

import { compareWithTarget, type TargetProgress } from './bands';
import { isNutrientKnown } from './dish';
import { filterMeals } from './mealEntries';
import {
  attachMealParts,
  getMealName,
  listPersonDishes,
  sumDishAmounts,
  type DishAmount,
  type MealParts,
} from './mealParts';
import { getMealSlot } from './mealSlots';

/** One person's part of a meal. */
export type PlannedMeal = {
  entryId: string;
  access: EntryAccess;
  day: Day;
  slot: MealSlot;
  name: string;
  nutrition: NutritionTotal;
};

export type DayTotals = Record<Nutrient, TargetProgress> & { isIncomplete: boolean };

/** `totals` is `null` on a day without meals. */
export type PersonDay = {
  person: Person;
  day: Day;
  meals: PlannedMeal[];
  totals: DayTotals | null;
};

export type PersonPlan = { person: Person; days: PersonDay[] };

type PlanEntry = Pick<Entry, 'id' | 'access' | 'day' | 'time' | 'mealSlot' | 'title'>;

const MASKED_NAMES = { private: 'Private', blurred: 'Blurred' };

/** Each person's meals and totals on `days`. Hidden and blurred meals count, without their names. */
export async function getMealPlan(reader: Reader, days: readonly Day[]): Promise<PersonPlan[]> {
  const persons = await listPersons(reader);
  const entries = await filterMeals(selectEntriesIncludingPrivate(reader))
    .select([
      'entry.id',
      'entry.access',
      'entry.day',
      'entry.time',
      'entry.mealSlot',
      'entry.title',
    ])
    .where('entry.day', 'in', toValueList(days))
    .orderBy('entry.day')
    .orderBy('entry.time')
    .orderBy('entry.id')
    .execute();
  const mealsByDay = groupByKey(await attachMealParts(reader, entries), ({ entry }) => entry.day);

  return persons.map((person) => ({
    person,
    days: days.map((day) => buildPersonDay(person, day, mealsByDay.get(day) ?? [])),
  }));
}

function buildPersonDay(
  person: Person,
  day: Day,
  dayMeals: readonly (MealParts & { entry: PlanEntry })[],
): PersonDay {
  const shares = dayMeals
    .map((meal) => ({ entry: meal.entry, dishAmounts: listPersonDishes(meal, person.id) }))
    .filter(({ dishAmounts }) => dishAmounts.length > 0);
  const meals = shares.map(({ entry, dishAmounts }) => toPlannedMeal(entry, dishAmounts));
  const dishAmounts = shares.flatMap((share) => share.dishAmounts);
  const totals = meals.length === 0 ? null : getDayTotals(dishAmounts, person.targets);
  return { person, day, meals, totals };
}

function toPlannedMeal(entry: PlanEntry, dishAmounts: readonly DishAmount[]): PlannedMeal {
  const { id: entryId, access, day, title } = entry;
  const dishes = dishAmounts.map(({ dish }) => dish);
  return {
    entryId,
    access,
    day,
    slot: getMealSlot(entry),
    name: access === 'open' ? getMealName(title, dishes) : MASKED_NAMES[access],
    nutrition: sumDishAmounts(dishAmounts),
  };
}

function getDayTotals(dishAmounts: readonly DishAmount[], targets: Targets): DayTotals {
  const sum = sumDishAmounts(dishAmounts);
  const progress = mapNutrients((nutrient) => {
    const isLowerBound = dishAmounts.some(({ dish }) => !isNutrientKnown(dish, nutrient));
    return compareWithTarget(sum[nutrient], targets[nutrient], isLowerBound);
  });
  return { ...progress, isIncomplete: sum.isIncomplete };
}
