import * as v from 'valibot';

import { getOwnerKey } from '@/core/database/rowOwners';
import { JOURNAL_SCHEMA_VERSION } from '@/core/database/schema/migrations';
import { UserError } from '@/core/errors/userError';
import type { ReadableFile } from '@/core/files/file';
import { isValidFileId } from '@/core/files/fileStore';
import { parseRowState } from '@/core/merge/parseRowState';
import { formatRowKey, type RowState } from '@/core/merge/rowState';
import type { Services } from '@/core/services/services';
import { startPhase, type TransferOptions } from '@/core/transfer/progress';
import { readJsonContent } from '@/core/transfer/readContent';
import {
  createCutOffError,
  hasZipSignature,
  listZipEntries,
  type ZipEntry,
} from '@/core/zip/readZip';

import {
  BACKUP_FORMAT_VERSION,
  FILE_PATH_PREFIX,
  getPagePath,
  MANIFEST_PATH,
  MANIFEST_SCHEMA,
  VERSIONS_SCHEMA,
  type BackupManifest,
} from './backupFormat';
import { countDeletedEntries } from './deletedEntries';

export type BackupFile = ZipEntry & { fileId: string };

export type Backup = {
  manifest: BackupManifest;
  files: BackupFile[];
  /** The entries of the backup that were deleted from this journal since. */
  deletedEntryCount: number;
  readPage: (pageIndex: number) => Promise<RowState[]>;
};

/** Validates every row of `file` and changes nothing. Throws a `UserError` that names the file. */
export async function openBackup(
  { database }: Services,
  file: ReadableFile,
  options: TransferOptions = {},
): Promise<Backup> {
  const entries = (await hasZipSignature(file)) ? await listZipEntries(file) : [];
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const manifest = await readManifest(file, entriesByPath.get(MANIFEST_PATH));
  const readPage = (pageIndex: number) =>
    readStates(file, entriesByPath.get(getPagePath(pageIndex)));

  let deletedEntryCount = 0;
  const advanceProgress = startPhase(options, 'checking', manifest.pageCount);
  for (let pageIndex = 0; pageIndex < manifest.pageCount; pageIndex++) {
    const states = await readPage(pageIndex);
    deletedEntryCount += await database.read((reader) => countDeletedEntries(reader, states));
    advanceProgress(1);
  }

  const files = entries
    .filter(({ path }) => path.startsWith(FILE_PATH_PREFIX))
    .map((entry) => ({ ...entry, fileId: entry.path.slice(FILE_PATH_PREFIX.length) }))
    .filter(({ fileId }) => isValidFileId(fileId));
  return { manifest, files, deletedEntryCount, readPage };
}

async function readManifest(file: ReadableFile, entry: ZipEntry | undefined) {
  if (!entry) {
    throw new UserError(`“${file.name}” is not a Daystrand backup. For notes, use “Import”.`);
  }
  const json = await readJsonContent(entry).catch(() => null);
  if (!v.is(VERSIONS_SCHEMA, json)) throw createCutOffError(file);
  if (json.formatVersion > BACKUP_FORMAT_VERSION || json.schemaVersion > JOURNAL_SCHEMA_VERSION) {
    throw new UserError(
      `“${file.name}” is from a newer version of Daystrand. Update the app first.`,
    );
  }
  if (!v.is(MANIFEST_SCHEMA, json)) throw createCutOffError(file);
  return json;
}

async function readStates(file: ReadableFile, page: ZipEntry | undefined): Promise<RowState[]> {
  if (!page) throw createCutOffError(file);
  try {
    const states = v.parse(v.array(v.unknown()), await readJsonContent(page)).map(parseRowState);
    assertOwnersArePresent(states);
    return states;
  } catch (error) {
    throw createCutOffError(file, error);
  }
}

function assertOwnersArePresent(states: readonly RowState[]): void {
  const rowKeys = new Set(states.map(formatRowKey));
  for (const { tableName, row } of states) {
    if (row && !rowKeys.has(formatRowKey(getOwnerKey(tableName, row)))) {
      throw new Error(`The page lacks the owner of ${tableName} row "${row.id}".`);
    }
  }
}
