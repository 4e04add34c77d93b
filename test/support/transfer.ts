import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createBackup } from '@/core/backup/createBackup';
import { getIds } from '@/core/collections/arrays';
import { JOURNAL_TABLE_NAMES } from '@/core/database/rowSchemas';
import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { getDocuments, insertDocuments } from '@/core/entries/entryDocument';
import { readBytes } from '@/core/files/file';
import { parseRowDocument } from '@/core/tables/rowDocument';
import { saveTable } from '@/core/tables/saveTable';
import { createField } from '@/core/tables/tables';
import { exportMarkdown } from '@/core/transfer/exportMarkdown';

import { createMemoryFile } from '../fakes/fakeFiles';

export const ZIP_FILE_TIME = new Date(2020, 4, 17, 9, 30);

/** Zips `contentsByPath` with another implementation than the app's. */
export function createZipBytes(contentsByPath) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => {
    if (ArrayBuffer.isView(content)) return [path, new Uint8Array(content)];
    return [
      path,
      new Uint8Array(strToU8(typeof content === 'string' ? content : JSON.stringify(content))),
    ];
  });
  return zipSync(Object.fromEntries(entries), { mtime: ZIP_FILE_TIME });
}

export function createZipFile(contentsByPath, name = 'notes.zip') {
  return createMemoryFile(name, createZipBytes(contentsByPath));
}

export async function unzipTexts(file) {
  const entries = Object.entries(unzipSync(await readBytes(file)));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

/** The argument of Playwright's `setFiles`. */
export async function toUpload(file) {
  return {
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(await readBytes(file)),
  };
}

export async function saveBackupFile(services, options = {}) {
  await createBackup(services, { isOwnerVerified: true, ...options });
  return services.fileDialogs.savedFiles.at(-1);
}

export async function saveExportFile(services, options = {}) {
  await exportMarkdown(services, { isOwnerVerified: true, ...options });
  return services.fileDialogs.savedFiles.at(-1);
}

export function dumpTables({ connection }, tableNames = JOURNAL_TABLE_NAMES) {
  const selectRows = (name) => connection.prepare(`select * from ${name} order by id`).all();
  return Object.fromEntries(tableNames.map((name) => [name, selectRows(name)]));
}

/** Every entry with its parts, in order of insertion. */
export async function listAllDocuments({ database, connection }) {
  const entryIds = getIds(connection.prepare('select id from entries order by rowid').all());
  const documents = await database.read((reader) => getDocuments(reader, entryIds), {
    viewer: UNRESTRICTED_VIEWER,
  });
  return entryIds.map((id) => documents.find(({ entry }) => entry.id === id));
}

/** Adds the table "Runs" with one row. Returns the table. */
export function addTableWithRow({ database, generateId }, unit = 'km') {
  const table = {
    id: generateId(),
    name: 'Runs',
    fields: [
      createField(generateId(), { key: 'distance', label: 'Distance', unit }),
      createField(generateId(), {
        key: 'pace',
        label: 'Pace',
        type: 'choice',
        choices: [{ id: generateId(), label: 'Easy' }],
      }),
    ],
  };
  return database.write(async (writer) => {
    await saveTable(writer, { table });
    const context = { entryId: generateId(), now: writer.now };
    await insertDocuments(writer, [
      parseRowDocument(table, { distance: '5.125', pace: 'Easy' }, context),
    ]);
    return table;
  });
}

/** Options that cancel a transfer once `phase` has made some progress. */
export function cancelDuringPhase(phase, percent = 1) {
  const controller = new AbortController();
  const onProgress = (progress) =>
    progress.phase === phase && progress.percent >= percent && controller.abort();
  return { signal: controller.signal, onProgress };
}
