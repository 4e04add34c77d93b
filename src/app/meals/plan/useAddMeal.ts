import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import type { MealSlot } from '@/core/database/schema/meals';
import type { Day } from '@/core/time/days';

/** Returns a function that opens the editor on a new meal. Saving it comes back to the plan. */
export function useAddMeal() {
  const { createEntry } = useEntryNavigation();
  return (params: { day: Day; slot?: MealSlot; personId?: string }) =>
    createEntry('meal', { ...params, afterSave: 'back' });
}
