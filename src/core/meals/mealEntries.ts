import { getIds } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import {
  selectEntriesIncludingPrivate,
  selectOpenEntries,
  type EntryQuery,
} from '@/core/entries/entryAccess';
import { getDocument, getDocuments, type EntryDocument } from '@/core/entries/entryDocument';
import { UserError } from '@/core/errors/userError';
import type { Day } from '@/core/time/days';

/** Narrows `query` to meals. A meal has no time range, and saying so selects `entriesByKind`. */
export function filterMeals(query: EntryQuery): EntryQuery {
  return query.where('entry.contentKind', '=', 'meal').where('entry.startAt', 'is', null);
}

/** The meals on `days` that are open to the viewer. */
export async function getMealDocuments(
  reader: Reader,
  days: readonly Day[],
): Promise<EntryDocument[]> {
  const entries = await filterMeals(selectOpenEntries(reader))
    .select('entry.id')
    .where('entry.day', 'in', toValueList(days))
    .execute();
  return getDocuments(reader, getIds(entries));
}

/** Includes blurred and hidden meals, as the plan does. */
export async function countMeals(reader: Reader, days: readonly Day[]): Promise<number> {
  const { mealCount } = await filterMeals(selectEntriesIncludingPrivate(reader))
    .select(({ fn }) => fn.countAll<number>().as('mealCount'))
    .where('entry.day', 'in', toValueList(days))
    .executeTakeFirstOrThrow();
  return mealCount;
}

/** Throws a `UserError` if the meal was deleted or is not open to the viewer. */
export async function requireMeal(reader: Reader, entryId: string): Promise<EntryDocument> {
  const meal = await getDocument(reader, entryId);
  if (!meal) throw new UserError('This meal is no longer available.');
  return meal;
}
