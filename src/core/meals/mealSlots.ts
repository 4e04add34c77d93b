import type { EntryRow } from '@/core/database/schema/entries';
import type { MealSlot } from '@/core/database/schema/meals';
import type { LocalTime } from '@/core/time/days';

export const MEAL_SLOTS: readonly MealSlot[] = ['breakfast', 'lunch', 'dinner', 'snack'];

export const MEAL_SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

const USUAL_TIMES: Record<MealSlot, LocalTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  dinner: '18:30',
  snack: '15:30',
};

/** The entry columns that put a meal in `mealSlot`. */
export function getSlotValues(mealSlot: MealSlot): Pick<EntryRow, 'mealSlot' | 'time'> {
  return { mealSlot, time: USUAL_TIMES[mealSlot] };
}

/** The slot that someone who logs a meal at `time` most likely means. */
export function getSlotForTime(time: LocalTime): MealSlot {
  if (time < '11:00') return 'breakfast';
  if (time < '15:00') return 'lunch';
  return time >= '17:00' && time < '22:00' ? 'dinner' : 'snack';
}

export function getMealSlot(entry: Pick<EntryRow, 'mealSlot' | 'time'>): MealSlot {
  return entry.mealSlot ?? getSlotForTime(entry.time);
}
