import type { Database } from './database';
import type { Writer } from './transaction';

/** Receives the completed fraction of the work, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

const TARGET_DURATION_MS = 100;
/** From this many entries in a transaction, the search index takes its faster path for bulk work. */
export const MIN_BATCH_SIZE = 32;
const MAX_GROWTH_FACTOR = 2;

/**
 * Writes `items` in transactions of about `TARGET_DURATION_MS`, between which other work runs. The
 * batch size adapts, because the cost of reindexing an entry grows with the journal.
 */
export async function writeInBatches<Item>(
  database: Database,
  items: readonly Item[],
  writeBatch: (writer: Writer, batch: Item[]) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  let batchSize = MIN_BATCH_SIZE;
  let writtenCount = 0;
  while (writtenCount < items.length) {
    const batch = items.slice(writtenCount, writtenCount + batchSize);
    // Timing from inside the transaction leaves out the wait for earlier ones.
    const startTime = await database.write(async (writer) => {
      const transactionStartTime = performance.now();
      await writeBatch(writer, batch);
      return transactionStartTime;
    });
    const growthFactor = TARGET_DURATION_MS / (performance.now() - startTime);
    const nextSize = Math.round(batchSize * Math.min(growthFactor, MAX_GROWTH_FACTOR));

    batchSize = Math.max(MIN_BATCH_SIZE, nextSize);
    writtenCount += batch.length;
    onProgress?.(writtenCount / items.length);
  }
}
