/**
 * Holds downloaded batches until they are applied. A pull downloads all of them first, so that it
 * knows which rows a later batch hides or blurs before an earlier one shows them.
 */
import { getIds } from '@/core/collections/arrays';
import type { RowKey } from '@/core/database/rowOwners';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { PRIVACY_COLUMNS } from '@/core/entries/entry';
import { mergeStates } from '@/core/merge/mergeStates';
import { formatRowKey, type RowState } from '@/core/merge/rowState';

import type { LogBatch } from './logReader';
import { getCursors, type BatchCounts } from './syncState';

/** The number of batches of each log that have been applied or are in the inbox. */
export async function getReceivedCounts(reader: Reader): Promise<BatchCounts> {
  const logs = await reader.db
    .selectFrom('syncInbox')
    .select(({ fn }) => ['logId', fn.max('batchNumber').as('batchCount')])
    .groupBy('logId')
    .execute();
  return {
    ...(await getCursors(reader)),
    ...Object.fromEntries(logs.map(({ logId, batchCount }) => [logId, batchCount])),
  };
}

export async function addToInbox(writer: Writer, batch: LogBatch): Promise<void> {
  const { logId, batchNumber, position } = batch;
  await writer.db
    .insertInto('syncInbox')
    .values({ logId, batchNumber, position, batch: JSON.stringify(batch) })
    .execute();

  const states = batch.states.filter(({ row }) => PRIVACY_COLUMNS.some((column) => row?.[column]));
  const storedStates = await getConcealedStates(writer, states);
  for (const state of states) {
    const stored = storedStates.get(formatRowKey(state));
    const json = JSON.stringify(stored ? mergeStates(stored, state) : state);
    await writer.db
      .insertInto('syncConcealedStates')
      .orReplace()
      .values({ rowId: state.id, tableName: state.tableName, state: json })
      .execute();
  }
}

export async function countInboxBatches({ db }: Reader): Promise<number> {
  const query = db.selectFrom('syncInbox').select(db.fn.countAll<number>().as('batchCount'));
  return (await query.executeTakeFirstOrThrow()).batchCount;
}

/** Removes and returns the batch with the lowest `position`. The inbox must not be empty. */
export async function takeFromInbox(writer: Writer): Promise<LogBatch> {
  const { db } = writer;
  const next = await db
    .selectFrom('syncInbox')
    .selectAll()
    .orderBy('position')
    .orderBy('batchNumber')
    .limit(1)
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom('syncInbox')
    .where('logId', '=', next.logId)
    .where('batchNumber', '=', next.batchNumber)
    .execute();
  const batch = JSON.parse(next.batch) as LogBatch;
  return { ...batch, states: await concealStates(writer, batch.states) };
}

/** Merges each of `states` with a state of the same row, from any batch, that conceals more. */
async function concealStates(reader: Reader, states: readonly RowState[]): Promise<RowState[]> {
  const concealedStates = await getConcealedStates(reader, states);
  return states.map((state) => {
    const concealed = concealedStates.get(formatRowKey(state));
    const concealsMore = PRIVACY_COLUMNS.some(
      (column) => concealed?.row?.[column] === 1 && state.row?.[column] === 0,
    );
    return concealed && concealsMore ? mergeStates(state, concealed) : state;
  });
}

async function getConcealedStates({ db }: Reader, keys: readonly RowKey[]) {
  const rows = await db
    .selectFrom('syncConcealedStates')
    .select('state')
    .where('rowId', 'in', toValueList(getIds(keys)))
    .execute();
  const states = rows.map((row) => JSON.parse(row.state) as RowState);
  return new Map(states.map((state) => [formatRowKey(state), state]));
}
