import type { Writer } from '@/core/database/transaction';
import { mergeRows } from '@/core/merge/mergeRows';

import { deferRevealingGroups } from './concealments';
import { recordConflicts } from './conflicts';
import type { DirectoryIndex } from './directoryIndex';
import { createLogReader } from './logReader';
import { queueRepairs, runQueuedRepairs } from './repairs';
import { saveSyncedFiles } from './syncFiles';
import { addToInbox, countInboxBatches, getReceivedCounts, takeFromInbox } from './syncInbox';
import { dequeuePulledRows } from './syncQueue';
import { writeInRun, type SyncRun } from './syncRun';
import { saveCursor, sumBatchCounts } from './syncState';

/**
 * Downloads the new batches of all logs, then applies them in the order of their `position`, each in
 * one transaction. A damaged batch stops only its own log.
 */
export async function pullChanges(
  run: SyncRun,
  index: DirectoryIndex,
): Promise<{ isDamaged: boolean }> {
  const { isDamaged } = await downloadBatches(run, index);
  await applyBatches(run);
  await writeInRun(run, async (writer) => {
    await writer.db.updateTable('syncState').set({ partialPullAt: null }).execute();
    if (!isDamaged) await runQueuedRepairs(writer);
  });
  return { isDamaged };
}

async function downloadBatches(run: SyncRun, { batchCounts }: DirectoryIndex) {
  const receivedCounts = await run.database.read(getReceivedCounts);
  const totalCount = sumBatchCounts(batchCounts) - sumBatchCounts(receivedCounts);
  let doneCount = 0;
  for (const [logId, batchCount] of Object.entries(batchCounts)) {
    const receivedCount = receivedCounts[logId] ?? 0;
    const readBatch = createLogReader(run.directory, { logId, receivedCount, batchCount });
    for (let next = await readBatch(); next; next = await readBatch()) {
      const batch = next;
      run.onProgress({ step: 'downloadChanges', doneCount: doneCount++, totalCount });
      await writeInRun(run, (writer) => addToInbox(writer, batch));
    }
  }
  return { isDamaged: doneCount < totalCount };
}

async function applyBatches(run: SyncRun): Promise<void> {
  const totalCount = await run.database.read(countInboxBatches);
  for (let doneCount = 0; doneCount < totalCount; doneCount++) {
    run.onProgress({ step: 'applyChanges', doneCount, totalCount });
    await writeInRun(run, applyNextBatch);
  }
}

async function applyNextBatch(writer: Writer): Promise<void> {
  const batch = await takeFromInbox(writer);
  for (const states of await deferRevealingGroups(writer, batch)) {
    const { changes, adoptedStates } = await mergeRows(writer, states);
    await dequeuePulledRows(writer, adoptedStates);
    await recordConflicts(writer, changes);
    await queueRepairs(writer, changes);
  }
  await saveSyncedFiles(writer, batch.fileIds, { isLocal: 0 });
  await saveCursor(writer, batch.logId, batch.batchNumber);
  await writer.db.updateTable('syncState').set({ partialPullAt: writer.now }).execute();
}
