import { sql } from 'kysely';

import type { Flag } from '@/core/database/schema/columns';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectJournalFiles } from '@/core/merge/journalFiles';

import { downloadChunks, uploadChunks } from './fileChunks';
import { appendBatch } from './pushChanges';
import { isSyncFailure } from './syncError';
import { assertRunIsCurrent, writeInRun, type SyncProgress, type SyncRun } from './syncRun';

type FileSyncResult = { hasMore: boolean; isDamaged: boolean };

/** After this long, transfers pause for a round, so that new writing does not wait for every file. */
export const TRANSFER_ROUND_MS = 30_000;

/** Transfers the files that only the directory or only this device has, newest first. */
export async function syncFiles(run: SyncRun): Promise<FileSyncResult> {
  const files = await run.database.read(listUnsyncedFiles);
  if (files.length === 0) return { hasMore: false, isDamaged: false };

  const storedIds = new Set(await run.fileStore.listFileIds());
  const fileIds = files.map((file) => file.fileId);
  const announcedIds = new Set(
    files.filter((file) => file.isLocal !== null).map((file) => file.fileId),
  );

  const downloadIds = fileIds.filter(
    (fileId) => announcedIds.has(fileId) && !storedIds.has(fileId),
  );
  const downloads = await transferFiles(run, 'pullFiles', downloadIds);
  await writeInRun(run, (writer) => saveSyncedFiles(writer, downloads.fileIds, { isLocal: 1 }));

  // An announced file is included, in case the directory has lost it. Otherwise it costs one request.
  const uploads = await transferFiles(
    run,
    'pushFiles',
    fileIds.filter((fileId) => storedIds.has(fileId)),
  );
  const newIds = uploads.fileIds.filter((fileId) => !announcedIds.has(fileId));
  if (newIds.length > 0) await appendBatch(run, { states: [], fileIds: newIds });
  await writeInRun(run, (writer) => saveSyncedFiles(writer, uploads.fileIds, { isLocal: 1 }));

  return { hasMore: downloads.hasMore || uploads.hasMore, isDamaged: downloads.hasFailure };
}

/** Records that the directory holds `fileIds`. */
export async function saveSyncedFiles(
  { db }: Writer,
  fileIds: readonly string[],
  { isLocal }: { isLocal: Flag },
): Promise<void> {
  if (fileIds.length === 0) return;
  await sql`insert or replace into syncFiles select value, ${isLocal} from ${toValueList(fileIds)}`.execute(
    db,
  );
  await db.deleteFrom('syncHeldFiles').where('fileId', 'in', toValueList(fileIds)).execute();
}

/** `isLocal` is `null` for a file that the directory does not hold. */
function listUnsyncedFiles(reader: Reader) {
  return reader.db
    .selectFrom(selectJournalFiles(reader).as('file'))
    .leftJoin('syncFiles', 'syncFiles.fileId', 'file.fileId')
    .select(['file.fileId', 'syncFiles.isLocal'])
    .where('syncFiles.isLocal', 'is not', 1)
    .orderBy('file.fileId', 'desc')
    .execute();
}

async function transferFiles(
  run: SyncRun,
  step: Extract<SyncProgress['step'], 'pullFiles' | 'pushFiles'>,
  pendingIds: readonly string[],
) {
  const transferFile = step === 'pullFiles' ? downloadFile : uploadFile;
  const deadline = run.clock.now() + TRANSFER_ROUND_MS;
  const fileIds: string[] = [];
  let hasFailure = false;
  for (const [doneCount, fileId] of pendingIds.entries()) {
    if (fileIds.length > 0 && run.clock.now() > deadline)
      return { fileIds, hasFailure, hasMore: true };
    await run.database.read((reader) => assertRunIsCurrent(reader, run));
    run.onProgress({ step, doneCount, totalCount: pendingIds.length });
    if (await transferFile(run, fileId)) fileIds.push(fileId);
    else hasFailure = true;
  }
  return { fileIds, hasFailure, hasMore: false };
}

/** Returns `false`, and stores nothing, if a chunk is missing or altered. */
async function downloadFile(run: SyncRun, fileId: string): Promise<boolean> {
  try {
    await run.fileStore.writeFile(fileId, (writeChunk) => downloadChunks(run, fileId, writeChunk));
    return true;
  } catch (error) {
    if (isSyncFailure(error, 'damaged')) return false;
    throw error;
  }
}

/** Returns `false` if the file was removed meanwhile. */
async function uploadFile(run: SyncRun, fileId: string): Promise<boolean> {
  const file = await run.fileStore.getFile(fileId);
  if (file) await uploadChunks(run, fileId, file);
  return file !== null;
}
