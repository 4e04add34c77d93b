import { sql } from 'kysely';

import { getIds, groupByKey } from '@/core/collections/arrays';
import type { RowKey } from '@/core/database/rowOwners';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { getGroupStates, getStates } from '@/core/merge/readStates';
import { formatRowKey, getGroupKey, type RowState } from '@/core/merge/rowState';
import { getKeyPage, type PageCursor } from '@/core/merge/statePages';

export type QueuedRow = RowKey & { changeCount: number };

/** The states to push for one row group, and the rows of the queue that they cover. */
export type QueuedGroup = { states: RowState[]; queuedRows: QueuedRow[] };

/** Reads the whole group of each queued row, so that a device that deleted it can restore it. */
export async function getQueuePage(
  reader: Reader,
  cursor: PageCursor,
): Promise<{ groups: QueuedGroup[]; nextCursor: PageCursor | null }> {
  const { keys, nextCursor } = await getKeyPage(reader, 'syncQueue', cursor);
  const ownerKeys = (await getStates(reader, keys)).map(getGroupKey);
  const states = await getGroupStates(reader, ownerKeys);
  const queuedRows = await listQueuedRows(reader, states);
  const queuedRowsByKey = new Map(queuedRows.map((row) => [formatRowKey(row), row]));

  const statesByGroup = groupByKey(states, (state) => formatRowKey(getGroupKey(state)));
  const groups = [...statesByGroup.values()].map((groupStates): QueuedGroup => {
    const isGroupDeleted = groupStates.every((state) => !state.row);
    return {
      // A list that lives for years must not resend the tombstone of every item it ever had.
      states: groupStates.filter(
        (state) => state.row !== null || isGroupDeleted || queuedRowsByKey.has(formatRowKey(state)),
      ),
      queuedRows: groupStates.flatMap((state) => queuedRowsByKey.get(formatRowKey(state)) ?? []),
    };
  });
  return { groups, nextCursor };
}

/** Removes `rows` from the queue, except those that have changed again since they were read. */
export async function dequeuePushedRows({ db }: Writer, rows: readonly QueuedRow[]): Promise<void> {
  const tuples = rows.map(({ id, tableName, changeCount }) => [id, tableName, changeCount]);
  await sql`
    delete from syncQueue where (rowId, tableName) in (
      select rowId, tableName from json_each(${JSON.stringify(tuples)}) cross join syncQueue
      on rowId = value ->> 0 and tableName = value ->> 1 and changeCount = value ->> 2)`.execute(
    db,
  );
}

/** Removes the rows whose current state came from the directory. */
export async function dequeuePulledRows({ db }: Writer, keys: readonly RowKey[]): Promise<void> {
  const tuples = keys.map(({ id, tableName }) => [id, tableName]);
  await sql`
    delete from syncQueue where (rowId, tableName) in (
      select value ->> 0, value ->> 1 from json_each(${JSON.stringify(tuples)}))`.execute(db);
}

export async function countQueuedRows({ db }: Reader): Promise<number> {
  const query = db.selectFrom('syncQueue').select(db.fn.countAll<number>().as('rowCount'));
  return (await query.executeTakeFirstOrThrow()).rowCount;
}

function listQueuedRows({ db }: Reader, keys: readonly RowKey[]): Promise<QueuedRow[]> {
  return db
    .selectFrom('syncQueue')
    .select(['rowId as id', 'tableName', 'changeCount'])
    .where('rowId', 'in', toValueList(getIds(keys)))
    .$castTo<QueuedRow>()
    .execute();
}
