/**
 * Keeps a journal's history from showing an entry or template that is concealed by now. Its earlier
 * states are deferred, and merged in their own order in the transaction that conceals it.
 */
import { sql } from 'kysely';

import { groupByKey } from '@/core/collections/arrays';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { getGroupKey, type RowState } from '@/core/merge/rowState';

import type { LogBatch } from './logReader';

const CONCEALMENT_LEVELS = { open: 0, blurred: 1, hidden: 2 };

function getConcealmentLevel({ row }: RowState): number {
  if (row?.isHidden) return CONCEALMENT_LEVELS.hidden;
  return row?.isBlurred ? CONCEALMENT_LEVELS.blurred : CONCEALMENT_LEVELS.open;
}

/** Call it for every downloaded batch before the first is applied. */
export async function recordConcealments({ db }: Writer, batch: LogBatch): Promise<void> {
  const tuples = batch.states
    .filter((state) => getConcealmentLevel(state) !== CONCEALMENT_LEVELS.open)
    .map((state) => [state.id, getConcealmentLevel(state)]);
  await sql`
    insert or replace into syncConcealments
    select ${batch.logId}, ${batch.batchNumber}, value ->> 0, value ->> 1
    from json_each(${JSON.stringify(tuples)})`.execute(db);
}

/**
 * Defers the row groups of `batch` that a later batch conceals more. Returns the lists of states to
 * merge now, in order: the deferred states of the other groups, and then those groups.
 */
export async function deferRevealingGroups(writer: Writer, batch: LogBatch): Promise<RowState[][]> {
  const { db } = writer;
  await db
    .deleteFrom('syncConcealments')
    .where('logId', '=', batch.logId)
    .where('batchNumber', '=', batch.batchNumber)
    .execute();

  const statesByOwnerId = groupByKey(batch.states, (state) => getGroupKey(state).id);
  for (const { ownerId, level } of await listLaterLevels(writer, [...statesByOwnerId.keys()])) {
    const states = statesByOwnerId.get(ownerId) ?? [];
    if (states.some((state) => getConcealmentLevel(state) >= level)) continue;
    await db
      .insertInto('syncDeferredGroups')
      .values({ ownerId, states: JSON.stringify(states) })
      .execute();
    statesByOwnerId.delete(ownerId);
  }

  const deferredGroups = await takeDeferredGroups(writer, [...statesByOwnerId.keys()]);
  return [...deferredGroups, [...statesByOwnerId.values()].flat()];
}

function listLaterLevels({ db }: Reader, ownerIds: readonly string[]) {
  return db
    .selectFrom('syncConcealments')
    .select(({ fn }) => ['ownerId', fn.max('level').as('level')])
    .where('ownerId', 'in', toValueList(ownerIds))
    .groupBy('ownerId')
    .execute();
}

async function takeDeferredGroups({ db }: Writer, ownerIds: readonly string[]) {
  const groups = await db
    .deleteFrom('syncDeferredGroups')
    .where('ownerId', 'in', toValueList(ownerIds))
    .returning(['id', 'states'])
    .execute();
  return groups
    .sort((left, right) => left.id - right.id)
    .map((group) => JSON.parse(group.states) as RowState[]);
}
