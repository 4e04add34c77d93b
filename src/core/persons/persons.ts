import type { PersonRow } from '@/core/database/schema/meals';
import type { Reader, Writer } from '@/core/database/transaction';
import { UserError } from '@/core/errors/userError';
import { NUTRIENTS, type Nutrient } from '@/core/nutrition/nutrition';

/** Daily amounts. 0 is no target. */
export type Targets = Record<Nutrient, number>;

export type Person = { id: string; name: string; targets: Targets };

/** The same on every device, so that merged journals have one owner. */
export const OWNER_PERSON_ID = '00000000-0000-4000-8000-000000000001';

export const NO_TARGETS: Targets = { kcal: 0, protein: 0, carbs: 0, fat: 0 };

const MAX_TARGET = 10_000;
const MAX_NAME_LENGTH = 60;
const DEFAULT_OWNER: Person = { id: OWNER_PERSON_ID, name: 'Me', targets: NO_TARGETS };

/** The owner, who exists even without a stored row, and then the others in order of creation. */
export async function listPersons({ db }: Reader): Promise<Person[]> {
  const rows = await db.selectFrom('persons').selectAll().orderBy('id').execute();
  const persons = rows.map(toPerson);
  const owner = persons.find(({ id }) => id === OWNER_PERSON_ID) ?? DEFAULT_OWNER;
  return [owner, ...persons.filter((person) => person !== owner)];
}

/** Inserts or updates `person`. Throws a `UserError` whose field is `name` or a nutrient. */
export async function savePerson(writer: Writer, person: Person): Promise<void> {
  const { id, targets } = person;
  const name = person.name.trim();
  await validateName(writer, { id, name });
  validateTargets(targets);

  const row: PersonRow = {
    id,
    name,
    kcalTarget: targets.kcal,
    proteinTarget: targets.protein,
    carbsTarget: targets.carbs,
    fatTarget: targets.fat,
  };
  const storedRow = await writer.db
    .selectFrom('persons')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (storedRow) await writer.updateRows('persons', [id], row);
  else await writer.insertRows('persons', [row]);
}

async function validateName(reader: Reader, { id, name }: Omit<Person, 'targets'>): Promise<void> {
  if (name === '') throw new UserError('Enter a name.', { field: 'name' });
  if (name.length > MAX_NAME_LENGTH) {
    throw new UserError(`A name can have up to ${MAX_NAME_LENGTH} characters.`, { field: 'name' });
  }
  const isDuplicate = (await listPersons(reader)).some(
    (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
  if (isDuplicate) throw new UserError('Another person has that name.', { field: 'name' });
}

function validateTargets(targets: Targets): void {
  for (const field of NUTRIENTS) {
    const isInRange = targets[field] >= 0 && targets[field] <= MAX_TARGET;
    if (!isInRange) throw new UserError(`Enter a target from 0 to ${MAX_TARGET}.`, { field });
  }
}

function toPerson(row: PersonRow): Person {
  const targets = {
    kcal: row.kcalTarget,
    protein: row.proteinTarget,
    carbs: row.carbsTarget,
    fat: row.fatTarget,
  };
  return { id: row.id, name: row.name, targets };
}
