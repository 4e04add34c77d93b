/**
 * A checkpoint counts the batches of each log that a joining device can skip, because one device
 * has pushed its whole journal since it applied them.
 */
import * as v from 'valibot';

import type { Writer } from '@/core/database/transaction';

import { getCheckpointName, hasAllBatches, type DirectoryIndex } from './directoryIndex';
import { isSyncFailure } from './syncError';
import { saveSyncedFiles } from './syncFiles';
import { countQueuedRows } from './syncQueue';
import { writeInRun, type SyncRun } from './syncRun';
import { getCursors, getSyncState, queueAllRows, saveCursor, sumBatchCounts } from './syncState';

export const BATCHES_PER_CHECKPOINT = 5_000;

const CHECKPOINT_SCHEMA = v.object({
  batchCounts: v.record(v.string(), v.pipe(v.number(), v.safeInteger())),
  /** The files that the skipped batches announced. */
  fileIds: v.array(v.string()),
});

type Checkpoint = v.InferOutput<typeof CHECKPOINT_SCHEMA>;

/** Queues the whole journal for a checkpoint, if one is due. Call it after a complete pull. */
export async function prepareCheckpoint(run: SyncRun, index: DirectoryIndex): Promise<void> {
  if (sumBatchCounts(index.batchCounts) - index.checkpointPosition < BATCHES_PER_CHECKPOINT) return;
  await writeInRun(run, async (writer) => {
    if ((await getSyncState(writer))?.pendingCheckpoint) return;
    const files = await writer.db.selectFrom('syncFiles').select('fileId').execute();
    const fileIds = files.map((file) => file.fileId);
    await savePendingCheckpoint(writer, { batchCounts: await getCursors(writer), fileIds });
    await queueAllRows(writer);
  });
}

/** Publishes the prepared checkpoint once every queued row has been pushed. */
export async function publishCheckpoint(run: SyncRun): Promise<void> {
  const state = await run.database.read(getSyncState);
  if (!state?.pendingCheckpoint || (await run.database.read(countQueuedRows)) > 0) return;
  const checkpoint = JSON.parse(state.pendingCheckpoint) as Checkpoint;
  await run.directory.pushJson(
    getCheckpointName(sumBatchCounts(checkpoint.batchCounts)),
    checkpoint,
  );
  await writeInRun(run, (writer) => savePendingCheckpoint(writer, null));
}

/** For a device that has received no batch. Without a usable checkpoint, it reads every log whole. */
export async function skipToCheckpoint(run: SyncRun, index: DirectoryIndex): Promise<void> {
  const checkpoint = index.checkpointPosition > 0 ? await pullCheckpoint(run, index) : null;
  if (!checkpoint || !hasAllBatches(index, checkpoint.batchCounts)) return;
  await writeInRun(run, async (writer) => {
    for (const [logId, batchCount] of Object.entries(checkpoint.batchCounts)) {
      await saveCursor(writer, logId, batchCount);
    }
    await saveSyncedFiles(writer, checkpoint.fileIds, { isLocal: 0 });
  });
}

async function pullCheckpoint(
  { directory }: SyncRun,
  index: DirectoryIndex,
): Promise<Checkpoint | null> {
  try {
    const content = await directory.pullJson(getCheckpointName(index.checkpointPosition));
    return v.is(CHECKPOINT_SCHEMA, content) ? content : null;
  } catch (error) {
    if (isSyncFailure(error, 'damaged')) return null;
    throw error;
  }
}

async function savePendingCheckpoint({ db }: Writer, checkpoint: Checkpoint | null): Promise<void> {
  const pendingCheckpoint = checkpoint && JSON.stringify(checkpoint);
  await db.updateTable('syncState').set({ pendingCheckpoint }).execute();
}
