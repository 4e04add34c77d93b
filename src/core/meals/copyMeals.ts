import type { MealSlot } from '@/core/database/schema/meals';
import { UNRESTRICTED_VIEWER, type Viewer, type Writer } from '@/core/database/transaction';
import { copyDocument } from '@/core/entries/copyDocument';
import { insertDocuments, type EntryDocument } from '@/core/entries/entryDocument';
import { saveEdit } from '@/core/entries/saveEdit';
import { UserError } from '@/core/errors/userError';
import type { Day } from '@/core/time/days';

import { getDishKey } from './dish';
import { removeUnusedDishes } from './mealDocument';
import { getMealDocuments, requireMeal } from './mealEntries';
import { listPersonDishes } from './mealParts';
import { getMealSlot, getSlotValues } from './mealSlots';
import { refreshMealDocuments } from './refreshDishes';

export type DayCopy = { sourceDay: Day; targetDay: Day };

/** Without `personId`, everyone's meals are copied. */
export type CopyDaysInput = { dayCopies: readonly DayCopy[]; personId?: string };

// The copy of a blurred meal is blurred too, so copying reveals nothing.
const COPYING_VIEWER: Viewer = { canSeeHidden: false, revealedEntryIds: 'all' };

export async function moveMeal(
  writer: Writer,
  { entryId, day, slot }: { entryId: string; day: Day; slot: MealSlot },
): Promise<void> {
  const base = await requireMeal(writer, entryId);
  const [document = base] = await refreshMealDocuments(writer, [rescheduleMeal(base, day, slot)]);
  await saveEdit(writer, { base, document });
}

export async function copyMeal(
  writer: Writer,
  { entryId, days, slot }: { entryId: string; days: readonly Day[]; slot: MealSlot },
): Promise<void> {
  const meal = await requireMeal(writer, entryId);
  const copies = days.map((day) => rescheduleMeal(meal, day, slot));
  await insertCopies(writer, copies);
}

/**
 * Adds the meals of each source day to its target day, and returns how many it added. A person who
 * already has the same dishes in that slot is skipped, so copying twice doubles no total.
 */
export async function copyDays(
  writer: Writer,
  { dayCopies, personId }: CopyDaysInput,
): Promise<number> {
  const sourceMeals = await getMealDocuments(
    { ...writer, viewer: COPYING_VIEWER },
    dayCopies.map(({ sourceDay }) => sourceDay),
  );
  // Hidden meals count in totals, so they must not be doubled either.
  const targetMeals = await getMealDocuments(
    { ...writer, viewer: UNRESTRICTED_VIEWER },
    dayCopies.map(({ targetDay }) => targetDay),
  );
  const filterByDay = (meals: EntryDocument[], day: Day) =>
    meals.filter(({ entry }) => entry.day === day);

  const copies = dayCopies.flatMap(({ sourceDay, targetDay }) =>
    filterByDay(sourceMeals, sourceDay).flatMap((meal) => {
      const portions = meal.portions
        .filter((portion) => personId === undefined || portion.personId === personId)
        .filter(
          (portion) => !hasSameShare(filterByDay(targetMeals, targetDay), meal, portion.personId),
        );
      if (portions.length === 0) return [];
      return [rescheduleMeal(removeUnusedDishes({ ...meal, portions }), targetDay)];
    }),
  );
  if (copies.length === 0)
    throw new UserError('There are no new meals to copy.', { field: 'days' });
  await insertCopies(writer, copies);
  return copies.length;
}

function hasSameShare(
  otherMeals: readonly EntryDocument[],
  meal: EntryDocument,
  personId: string,
): boolean {
  return otherMeals.some((other) => getShareKey(other, personId) === getShareKey(meal, personId));
}

function getShareKey(meal: EntryDocument, personId: string): string {
  const dishKeys = listPersonDishes(meal, personId).map(({ dish }) => getDishKey(dish));
  return JSON.stringify([getMealSlot(meal.entry), dishKeys.sort()]);
}

function rescheduleMeal(
  meal: EntryDocument,
  day: Day,
  slot = getMealSlot(meal.entry),
): EntryDocument {
  return { ...meal, entry: { ...meal.entry, day, ...getSlotValues(slot) } };
}

async function insertCopies(writer: Writer, meals: readonly EntryDocument[]): Promise<void> {
  const copies = meals.map((meal) => {
    const entry = { ...meal.entry, createdAt: writer.now, updatedAt: writer.now };
    return copyDocument({ ...meal, entry }, () => writer.generateId());
  });
  await insertDocuments(writer, await refreshMealDocuments(writer, copies));
}
