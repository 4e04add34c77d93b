/**
 * Holds downloaded batches until they are applied. A pull downloads all of them first, so that it
 * knows which rows a later batch hides or blurs before an earlier one shows them.
 */
import type { Reader, Writer } from '@/core/database/transaction';

import { recordConcealments } from './concealments';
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
  await recordConcealments(writer, batch);
}

export async function countInboxBatches({ db }: Reader): Promise<number> {
  const query = db.selectFrom('syncInbox').select(db.fn.countAll<number>().as('batchCount'));
  return (await query.executeTakeFirstOrThrow()).batchCount;
}

/** Removes and returns the batch with the lowest `position`. The inbox must not be empty. */
export async function takeFromInbox({ db }: Writer): Promise<LogBatch> {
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
  return JSON.parse(next.batch) as LogBatch;
}
