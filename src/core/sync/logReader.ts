import { getBatchPath, parseBatch, type Batch } from './batch';
import type { SyncDirectory } from './syncDirectory';
import { isSyncFailure } from './syncError';

export type LogBatch = Batch & { logId: string; batchNumber: number };

type LogRange = { logId: string; receivedCount: number; batchCount: number };

const PREFETCH_COUNT = 4;

/**
 * Returns a function that reads the batches after `receivedCount` in order. It resolves to `null` at
 * the end of the log and at a missing or altered batch, and must not be called after that.
 */
export function createLogReader(
  directory: SyncDirectory,
  { logId, receivedCount, batchCount }: LogRange,
) {
  const downloads: Promise<LogBatch>[] = [];
  let requestedCount = receivedCount;

  async function downloadBatch(batchNumber: number): Promise<LogBatch> {
    const batch = parseBatch(await directory.pullJson(getBatchPath(logId, batchNumber)));
    return { ...batch, logId, batchNumber };
  }

  return async function readNextBatch(): Promise<LogBatch | null> {
    while (downloads.length < PREFETCH_COUNT && requestedCount < batchCount) {
      const download = downloadBatch(++requestedCount);
      // A failure is handled when the batch's turn comes, which may be never.
      download.catch(() => undefined);
      downloads.push(download);
    }
    try {
      return (await downloads.shift()) ?? null;
    } catch (error) {
      if (isSyncFailure(error, 'damaged')) return null;
      throw error;
    }
  };
}
