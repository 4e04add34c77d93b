import { sql } from 'kysely';

import { getIds } from '@/core/collections/arrays';
import type { Flag } from '@/core/database/schema/columns';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { UserError } from '@/core/errors/userError';
import { OWNER_PERSON_ID } from '@/core/persons/persons';

export type PersonMealCounts = {
  /** The meals of this person alone, which are deleted with them. */
  exclusiveCount: number;
  /** The meals that others have too, which stay. */
  sharedCount: number;
};

/** Includes hidden meals: they are deleted too, and the plan already shows that they exist. */
export async function countPersonMeals(
  reader: Reader,
  personId: string,
): Promise<PersonMealCounts> {
  const meals = await listPersonMeals(reader, personId);
  const sharedCount = meals.filter((meal) => meal.isShared).length;
  return { exclusiveCount: meals.length - sharedCount, sharedCount };
}

/** Deletes the person, their portions, and the dishes and meals that nobody else has. */
export async function deletePerson(writer: Writer, personId: string): Promise<void> {
  if (personId === OWNER_PERSON_ID) throw new UserError('You cannot delete yourself.');

  const meals = await listPersonMeals(writer, personId);
  const exclusiveIds = meals.filter((meal) => !meal.isShared).map((meal) => meal.entryId);
  await deleteEntries(writer, exclusiveIds);

  const portions = await writer.db
    .selectFrom('portions')
    .select(['id', 'dishId'])
    .where('personId', '=', personId)
    .execute();
  await writer.deleteRows('portions', getIds(portions));

  const unusedDishes = await writer.db
    .selectFrom('dishes')
    .leftJoin('portions', (join) =>
      join
        .onRef('portions.entryId', '=', 'dishes.entryId')
        .onRef('portions.dishId', '=', 'dishes.id'),
    )
    .select('dishes.id')
    .where('dishes.id', 'in', toValueList(portions.map((portion) => portion.dishId)))
    .where('portions.id', 'is', null)
    .execute();
  await writer.deleteRows('dishes', getIds(unusedDishes));
  await writer.deleteRows('persons', [personId]);
}

function listPersonMeals({ db }: Reader, personId: string) {
  return db
    .selectFrom('portions')
    .select(['entryId', sql<Flag>`max(personId != ${personId})`.as('isShared')])
    .groupBy('entryId')
    .having(sql<boolean>`max(personId = ${personId})`)
    .execute();
}
