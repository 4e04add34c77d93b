import type { DishRow } from '@/core/database/schema/meals';
import type { Writer } from '@/core/database/transaction';
import { saveEdit } from '@/core/entries/saveEdit';

import type { DishValues } from './dish';
import { updateDish } from './mealDocument';
import { requireMeal } from './mealEntries';

/** Changes one dish of a saved meal, and no other meal. */
export async function saveDishValues(
  writer: Writer,
  { dish, values }: { dish: DishRow; values: Partial<DishValues> },
): Promise<void> {
  const base = await requireMeal(writer, dish.entryId);
  await saveEdit(writer, { base, document: updateDish(base, dish.id, values) });
}
