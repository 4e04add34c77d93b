import { sql } from 'kysely';

import { chunkArray } from '@/core/collections/arrays';
import type { Database } from '@/core/database/database';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { DAY_MS } from '@/core/time/clock';

import type { MediaServices } from './mediaServices';
import { getThumbnailId } from './thumbnails';

type CleanupServices = MediaServices & { database: Database };

/** An import, a sync or an unrecovered draft can still add the row of a file that has none. */
export const ORPHAN_RETENTION_MS = DAY_MS;

const SWEEP_BATCH_SIZE = 2_000;

/** Whether anything refers to the file in `column`. Every table that holds files belongs here. */
function buildIsReferencedExpression(column: string) {
  return sql<boolean>`(
    exists (select 1 from attachments where attachments.fileId = ${sql.ref(column)})
    or ${sql.ref(column)} in (select fileId from templateFiles)
    or ${sql.ref(column)} in (
      select attachment.value ->> 'fileId'
      from drafts, json_each(drafts.edit, '$.document.attachments') as attachment))`;
}

async function queueRemovals(writer: Writer, fileIds: readonly string[], delayMs: number) {
  // SQLite needs the `where` to parse an upsert that follows a `select`.
  await sql`
    insert into fileRemovals
    select value, ${writer.now + delayMs} from ${toValueList(fileIds)} where true
    on conflict do update set dueAt = min(dueAt, excluded.dueAt)`.execute(writer.db);
}

export type FileLease = ReturnType<typeof createFileLease>;

/** Keeps files that only memory refers to, such as those of an open editor or a pending Undo. */
export function createFileLease({ database, fileLocks }: CleanupServices) {
  const leasedFileIds = new Set<string>();
  const unlockFunctions: (() => void)[] = [];

  function addFiles(fileIds: readonly string[]): void {
    const newFileIds = fileIds.filter((fileId) => !leasedFileIds.has(fileId));
    if (newFileIds.length === 0) return;
    for (const fileId of newFileIds) leasedFileIds.add(fileId);
    unlockFunctions.push(fileLocks.lockFiles(newFileIds));
  }

  /** Queues the leased files for removal, which spares those that have a reference by then. */
  async function releaseFiles(): Promise<void> {
    if (leasedFileIds.size === 0) return;
    const fileIds = [...leasedFileIds];
    const heldUnlockFunctions = unlockFunctions.splice(0);
    leasedFileIds.clear();
    await database.write((writer) => queueRemovals(writer, fileIds, 0));
    for (const unlockFiles of heldUnlockFunctions) unlockFiles();
  }

  return { addFiles, releaseFiles };
}

function listDueRemovals(reader: Reader, lockedFileIds: readonly string[]) {
  const heldFileIds = reader.db
    .selectFrom('syncHeldFiles')
    .select('fileId')
    .where('heldUntil', '>', reader.now);
  return reader.db
    .selectFrom('fileRemovals')
    .select(['fileId', buildIsReferencedExpression('fileRemovals.fileId').as('isReferenced')])
    .where('dueAt', '<=', reader.now)
    .where('fileId', 'not in', toValueList(lockedFileIds))
    .where('fileId', 'not in', heldFileIds)
    .execute();
}

async function dequeueRemovals(writer: Writer, removedFileIds: readonly string[]): Promise<void> {
  const isReferenced = buildIsReferencedExpression('fileRemovals.fileId');
  await writer.db
    .deleteFrom('fileRemovals')
    .where((where) => where('fileId', 'in', toValueList(removedFileIds)).or(isReferenced))
    .execute();
}

/** Removes each queued file, with its thumbnail, that has neither a reference nor a lock. */
export async function removeUnusedFiles(services: CleanupServices): Promise<void> {
  const { database, fileLocks, fileStore, thumbnailStore } = services;
  // Locks are read inside the transaction, so none can turn into a reference between the checks.
  const removals = await database.read(async (reader) =>
    listDueRemovals(reader, await fileLocks.listLockedFileIds()),
  );
  if (removals.length === 0) return;

  const unusedFileIds = removals.filter((row) => !row.isReferenced).map((row) => row.fileId);
  for (const fileId of unusedFileIds) {
    await fileStore.removeFile(fileId);
    await thumbnailStore.removeFile(getThumbnailId(fileId));
  }
  await database.write((writer) => dequeueRemovals(writer, unusedFileIds));
}

async function listUnreferencedFileIds({ db }: Reader, fileIds: readonly string[]) {
  const { rows } = await sql<{ value: string }>`
    select file.value from ${toValueList(fileIds)} as file
    where not ${buildIsReferencedExpression('file.value')}`.execute(db);
  return rows.map((row) => row.value);
}

/** Queues the stored files that never got a row, for removal after `ORPHAN_RETENTION_MS`. */
export async function queueOrphanedFiles({ database, fileStore }: CleanupServices): Promise<void> {
  for (const fileIds of chunkArray(await fileStore.listFileIds(), SWEEP_BATCH_SIZE)) {
    const orphanIds = await database.read((reader) => listUnreferencedFileIds(reader, fileIds));
    if (orphanIds.length === 0) continue;
    await database.write((writer) => queueRemovals(writer, orphanIds, ORPHAN_RETENTION_MS));
  }
}
