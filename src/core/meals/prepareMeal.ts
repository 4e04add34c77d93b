import { getIds } from '@/core/collections/arrays';
import type { DishRow, PortionRow } from '@/core/database/schema/meals';
import type { Reader } from '@/core/database/transaction';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { UserError } from '@/core/errors/userError';
import { listPersons } from '@/core/persons/persons';

import { isAmountValid } from './amounts';
import { refreshMealDocuments } from './refreshDishes';

/** Validates a meal on Save and drops its empty portions. Other documents pass through. */
export async function prepareMealDocument(
  reader: Reader,
  document: EntryDocument,
): Promise<EntryDocument> {
  if (document.entry.contentKind !== 'meal') return document;
  if (document.dishes.length === 0)
    throw new UserError('Add a food, a recipe or a quick meal first.');

  const personIds = getIds(await listPersons(reader));
  const portions = document.portions.filter(
    ({ personId, amount }) => amount !== 0 && personIds.includes(personId),
  );
  for (const dish of document.dishes) validatePortions(dish, portions);
  // A food or recipe can have been edited while the meal was a draft.
  const [refreshed = document] = await refreshMealDocuments(reader, [document]);
  return { ...refreshed, portions };
}

function validatePortions(dish: DishRow, portions: readonly PortionRow[]): void {
  const amounts = portions.filter(({ dishId }) => dishId === dish.id).map(({ amount }) => amount);
  if (amounts.length === 0) throw new UserError(`Enter an amount of ${dish.name}, or remove it.`);
  if (!amounts.every(isAmountValid)) throw new UserError(`Correct the amount of ${dish.name}.`);
}
