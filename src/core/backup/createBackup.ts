import { JOURNAL_SCHEMA_VERSION } from '@/core/database/schema/migrations';
import type { Reader } from '@/core/database/transaction';
import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';
import { UserError } from '@/core/errors/userError';
import { BINARY_MIME_TYPE } from '@/core/files/file';
import { listJournalFileIds } from '@/core/merge/journalFiles';
import { FIRST_PAGE, getStatePage, type PageCursor } from '@/core/merge/statePages';
import type { Services } from '@/core/services/services';
import { toDay, toLocalTime } from '@/core/time/days';
import type { ExportOptions, ExportResult } from '@/core/transfer/exportMarkdown';
import { hasHiddenContent } from '@/core/transfer/hiddenContent';
import { startPhase } from '@/core/transfer/progress';
import { addStoredFiles } from '@/core/transfer/storedFiles';
import { streamZip, type ZipWriter } from '@/core/zip/writeZip';

import {
  BACKUP_EXTENSION,
  BACKUP_FORMAT_VERSION,
  FILE_PATH_PREFIX,
  getPagePath,
  MANIFEST_PATH,
  type BackupManifest,
} from './backupFormat';
import { recordBackup } from './backupState';

/** Saves a backup file. Returns `null` if the user dismisses the system's dialog. */
export async function createBackup(
  services: Services,
  options: ExportOptions,
): Promise<ExportResult | null> {
  const { clock, database, fileDialogs } = services;
  const time = toLocalTime(clock.now()).replace(':', '.');
  const fileName = `Daystrand ${toDay(clock.now())} ${time}${BACKUP_EXTENSION}`;
  let summary = { createdAt: 0, entryCount: 0, missingFileCount: 0 };
  const content = streamZip(async (zip) => {
    summary = await addJournal(services, zip, options);
  });
  if (!(await fileDialogs.saveFile({ name: fileName, mimeType: BINARY_MIME_TYPE, content })))
    return null;

  const { createdAt, entryCount, missingFileCount } = summary;
  await database.write((writer) => recordBackup(writer, createdAt));
  return { fileName, entryCount, missingFileCount };
}

async function addJournal(services: Services, zip: ZipWriter, options: ExportOptions) {
  let unlockFiles: (() => void) | undefined;
  try {
    // One transaction gives one moment. Files never change, so they are copied after it.
    const { manifest, fileIds } = await services.database.read(async (reader) => {
      const journalFileIds = await listJournalFileIds(reader);
      unlockFiles = services.fileLocks.lockFiles(journalFileIds);
      return { manifest: await addRows(reader, zip, options), fileIds: journalFileIds };
    });
    const files = fileIds.map((fileId) => ({ fileId, path: FILE_PATH_PREFIX + fileId }));
    return { ...manifest, missingFileCount: await addStoredFiles(services, zip, files, options) };
  } finally {
    unlockFiles?.();
  }
}

async function addRows(reader: Reader, zip: ZipWriter, options: ExportOptions) {
  if (!options.isOwnerVerified && (await hasHiddenContent(reader))) {
    throw new UserError('The backup would include hidden entries. Try again, and unlock first.');
  }
  const { entryCount } = await selectEntriesIncludingPrivate(reader)
    .select(({ fn }) => fn.countAll<number>().as('entryCount'))
    .executeTakeFirstOrThrow();
  const advanceProgress = startPhase(options, 'entries', entryCount);

  let pageCount = 0;
  let cursor: PageCursor | null = FIRST_PAGE;
  while (cursor) {
    const { states, nextCursor } = await getStatePage(reader, cursor);
    await zip.addText(getPagePath(pageCount++), JSON.stringify(states), reader.now);
    advanceProgress(states.filter(({ tableName, row }) => tableName === 'entries' && row).length);
    cursor = nextCursor;
  }

  const manifest: BackupManifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: JOURNAL_SCHEMA_VERSION,
    createdAt: reader.now,
    entryCount,
    pageCount,
  };
  await zip.addText(MANIFEST_PATH, JSON.stringify(manifest), reader.now);
  return manifest;
}
