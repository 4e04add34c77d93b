import type { Writer } from '@/core/database/transaction';
import { mergeRows } from '@/core/merge/mergeRows';

import { recordConflicts } from './conflicts';
import type { DirectoryIndex } from './directoryIndex';
import { createLogReader, type LogBatch } from './logReader';
import { queueRepairs, runQueuedRepairs } from './repairs';
import { saveSyncedFiles } from './syncFiles';
import { dequeuePulledRows } from './syncQueue';
import { writeInRun, type SyncRun } from './syncRun';
import { getCursors, saveCursor, sumBatchCounts } from './syncState';

type BatchReader = ReturnType<typeof createLogReader>;

/**
 * Applies the new batches of all logs in the order of their `position`, each in one transaction. A
 * damaged batch stops only its own log.
 */
export async function pullChanges(
  run: SyncRun,
  { batchCounts }: DirectoryIndex,
): Promise<{ isDamaged: boolean }> {
  const cursors = await run.database.read(getCursors);
  const totalCount = sumBatchCounts(batchCounts) - sumBatchCounts(cursors);

  // Holds the next batch of each log, lowest position first.
  const nextBatches: { batch: LogBatch; readBatch: BatchReader }[] = [];
  async function advanceLog(readBatch: BatchReader): Promise<void> {
    const batch = await readBatch();
    if (batch) nextBatches.push({ batch, readBatch });
    nextBatches.sort((left, right) => left.batch.position - right.batch.position);
  }
  for (const [logId, batchCount] of Object.entries(batchCounts)) {
    const appliedCount = cursors[logId] ?? 0;
    await advanceLog(createLogReader(run.directory, { logId, appliedCount, batchCount }));
  }

  let doneCount = 0;
  for (let next = nextBatches.shift(); next; next = nextBatches.shift()) {
    const { batch, readBatch } = next;
    run.onProgress({ step: 'pullChanges', doneCount, totalCount });
    await writeInRun(run, (writer) => applyBatch(writer, batch));
    doneCount++;
    await advanceLog(readBatch);
  }

  const isDamaged = doneCount < totalCount;
  await writeInRun(run, async (writer) => {
    await writer.db.updateTable('syncState').set({ partialPullAt: null }).execute();
    if (!isDamaged) await runQueuedRepairs(writer);
  });
  return { isDamaged };
}

async function applyBatch(writer: Writer, batch: LogBatch): Promise<void> {
  const { changes, adoptedStates } = await mergeRows(writer, batch.states);
  await dequeuePulledRows(writer, adoptedStates);
  await recordConflicts(writer, changes);
  await queueRepairs(writer, changes);
  await saveSyncedFiles(writer, batch.fileIds, { isLocal: 0 });
  await saveCursor(writer, batch.logId, batch.batchNumber);
  await writer.db.updateTable('syncState').set({ partialPullAt: writer.now }).execute();
}
