import { JOURNAL_SCHEMA_VERSION } from '@/core/database/schema/migrations';
import { FIRST_PAGE, type PageCursor } from '@/core/merge/statePages';

import { getBatchPath, type Batch } from './batch';
import { getHeadMarkerName, getLogDirectoryName } from './directoryIndex';
import { holdUnsentFiles } from './heldFiles';
import { countQueuedRows, dequeuePushedRows, getQueuePage, type QueuedGroup } from './syncQueue';
import { writeInRun, type SyncRun } from './syncRun';
import { getCursors, saveCursor, sumBatchCounts } from './syncState';

/** Under the 1 MiB that servers accept by default. Only a single row group can make a batch larger. */
const MAX_BATCH_BYTE_COUNT = 900_000;

/** Uploads the queued rows. A row leaves the queue only after its batch is published. */
export async function pushChanges(run: SyncRun): Promise<void> {
  const totalCount = await run.database.read(countQueuedRows);
  if (totalCount === 0) return;

  const readPage = (cursor: PageCursor) =>
    run.database.read((reader) => getQueuePage(reader, cursor));
  let doneCount = 0;
  let cursor: PageCursor | null = FIRST_PAGE;
  while (cursor) {
    const page = await readPage(cursor);
    for (const groups of splitIntoBatches(page.groups)) {
      run.onProgress({ step: 'pushChanges', doneCount, totalCount });
      const states = groups.flatMap((group) => group.states);
      const queuedRows = groups.flatMap((group) => group.queuedRows);
      await holdUnsentFiles(run, states);
      await appendBatch(run, { states, fileIds: [] });
      await writeInRun(run, (writer) => dequeuePushedRows(writer, queuedRows));
      doneCount = Math.min(doneCount + queuedRows.length, totalCount);
    }
    cursor = page.nextCursor;
  }
}

/** Appends `content` to this device's log. */
export async function appendBatch(
  run: SyncRun,
  content: Pick<Batch, 'states' | 'fileIds'>,
): Promise<void> {
  const { database, directory, logId } = run;
  const cursors = await database.read(getCursors);
  const previousCount = cursors[logId] ?? 0;
  if (previousCount === 0) await directory.target.createDirectory(getLogDirectoryName(logId));

  const batch: Batch = {
    schemaVersion: JOURNAL_SCHEMA_VERSION,
    position: sumBatchCounts(cursors),
    ...content,
  };
  let batchNumber = previousCount + 1;
  // An interrupted push may have taken this number. Its batch stays, since merging twice is harmless.
  while (!(await directory.pushJson(getBatchPath(logId, batchNumber), batch))) batchNumber++;
  await directory.createMarker(getHeadMarkerName(logId, batchNumber));

  await writeInRun(run, (writer) => saveCursor(writer, logId, batchNumber));
  if (previousCount > 0)
    await directory.target.removeObject(getHeadMarkerName(logId, previousCount));
}

function splitIntoBatches(groups: readonly QueuedGroup[]): QueuedGroup[][] {
  const batches: QueuedGroup[][] = [];
  const textEncoder = new TextEncoder();
  let batchByteCount = Infinity;
  for (const group of groups) {
    const groupByteCount = textEncoder.encode(JSON.stringify(group.states)).length;
    if (batchByteCount + groupByteCount > MAX_BATCH_BYTE_COUNT) {
      batches.push([]);
      batchByteCount = 0;
    }
    batches.at(-1)?.push(group);
    batchByteCount += groupByteCount;
  }
  return batches;
}
