import { removeUnusedFiles } from '@/core/attachments/fileCleanup';
import { MANIFEST_PATH } from '@/core/backup/backupFormat';
import {
  dismissReminder,
  getBackupState,
  getReminderTime,
  REMINDER_DELAY_MS,
} from '@/core/backup/backupState';
import { createBackup } from '@/core/backup/createBackup';
import { openBackup } from '@/core/backup/openBackup';
import { restoreBackup } from '@/core/backup/restoreBackup';
import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { readBytes } from '@/core/files/file';
import { updateLockSettings } from '@/core/lock/lockSettings';
import { replaceSchema } from '@/core/tables/saveTable';
import { HOUR_MS } from '@/core/time/clock';

import { seedSampleJournal } from '../../../dev/samples/sampleJournal';
import { createMemoryFile } from '../../fakes/fakeFiles';
import { createTestServices } from '../../fakes/testServices';
import { addEntryWithFiles } from '../../support/attachments';
import { addEntry } from '../../support/entries';
import {
  addTableWithRow,
  cancelDuringPhase,
  createZipBytes,
  createZipFile,
  dumpTables,
  saveBackupFile,
  unzipTexts,
} from '../../support/transfer';

const LETTER = createMemoryFile('Letter.docx', createZipBytes({ 'word/document.xml': 'Dear Ada' }));

let source, target;
beforeEach(async () => {
  source = await createTestServices();
  target = await createTestServices();
});

async function restoreFile(services, file, options = {}) {
  return restoreBackup(services, await openBackup(services, file), options);
}

function deleteEntry({ database }, { id }) {
  return database.write((writer) => deleteEntries(writer, [id]));
}

function addChecklists({ database }, count) {
  return database.write((writer) => {
    const documents = Array.from({ length: count }, () => {
      const entry = createEntryRow(writer.generateId(), writer.now, { contentKind: 'checklist' });
      return createDocument(entry, {
        checklistItems: createItemRowsFromText(writer, entry.id, 'a\nb'),
      });
    });
    return insertDocuments(writer, documents);
  });
}

describe('a backup', () => {
  test('gives an empty install the same rows and bytes', async () => {
    await seedSampleJournal(source);
    await addEntryWithFiles(source, [LETTER], { isHidden: 1 });

    await restoreFile(target, await saveBackupFile(source));

    const encodeFiles = ({ fileStore }) =>
      [...fileStore.bytesByFileId]
        .map(([id, bytes]) => id + Buffer.from(bytes).toString('base64'))
        .sort();
    expect(dumpTables(target)).toEqual(dumpTables(source));
    expect(encodeFiles(target)).toEqual(encodeFiles(source));
  });

  test('leaves out the lock', async () => {
    await source.database.write((writer) =>
      updateLockSettings(writer, { passcodeHash: 'hash-of-2468' }),
    );

    expect(JSON.stringify(await unzipTexts(await saveBackupFile(source)))).not.toContain(
      'hash-of-2468',
    );
  });

  test('does not replace the id of the device that restores it', async () => {
    const getDeviceId = () =>
      target.connection.prepare('select deviceId from deviceState').pluck().get();
    const deviceId = getDeviceId();
    await addEntry(source);

    await restoreFile(target, await saveBackupFile(source));

    expect(getDeviceId()).toBe(deviceId);
  });

  test('keeps an entry and its file that are deleted while it is written', async () => {
    await addEntryWithFiles(source, [createMemoryFile('first.txt', 'First')]);
    const { entry } = await addEntryWithFiles(source, [LETTER]);
    const expectedRows = dumpTables(source);
    const { getFile } = source.fileStore;
    source.fileStore.getFile = async (fileId) => {
      await deleteEntry(source, entry);
      await removeUnusedFiles(source);
      return getFile(fileId);
    };

    await restoreFile(target, await saveBackupFile(source));

    expect(dumpTables(target)).toEqual(expectedRows);
    expect(target.fileStore.bytesByFileId.size).toBe(2);
  });

  test('needs the owner for hidden entries', async () => {
    await addEntry(source, { isHidden: 1 });

    await expect(createBackup(source, { isOwnerVerified: false })).rejects.toThrow(
      'hidden entries',
    );
  });

  test('counts the files that are not on this device', async () => {
    await addEntryWithFiles(source, [LETTER]);
    source.fileStore.bytesByFileId.clear();

    expect(await createBackup(source, {})).toMatchObject({ entryCount: 1, missingFileCount: 1 });
  });

  test('is not recorded when it is cancelled', async () => {
    await addEntry(source);

    await expect(saveBackupFile(source, cancelDuringPhase('entries'))).rejects.toThrow('aborted');

    expect(await source.database.read(getBackupState)).toMatchObject({ lastBackupAt: null });
  });
});

describe('restoring over a journal', () => {
  test('keeps newer writing', async () => {
    const entry = await addEntry(source, { body: 'First thought' });
    const file = await saveBackupFile(source);
    await source.database.write((writer) =>
      writer.updateRows('entries', [entry.id], { body: 'Better' }),
    );
    await addEntry(source, { body: 'New' });

    const result = await restoreFile(source, file);

    expect(dumpTables(source).entries.map(({ body }) => body)).toEqual(['Better', 'New']);
    expect(result.hasChanges).toBe(false);
  });

  test('counts the entries deleted since, and leaves them deleted', async () => {
    const entry = await addEntry(source);
    const file = await saveBackupFile(source);
    await deleteEntry(source, entry);

    const backup = await openBackup(source, file);
    await restoreBackup(source, backup);

    expect(backup.deletedEntryCount).toBe(1);
    expect(dumpTables(source).entries).toEqual([]);
  });

  test('brings back a deleted entry with its file', async () => {
    const { entry, attachments } = await addEntryWithFiles(source, [LETTER]);
    const file = await saveBackupFile(source);
    await deleteEntry(source, entry);
    await removeUnusedFiles(source);

    await restoreFile(source, file, { restoresDeleted: true });
    await removeUnusedFiles(source);

    expect(dumpTables(source)).toMatchObject({ entries: [entry], attachments });
    expect(source.fileStore.bytesByFileId.get(attachments[0].fileId)).toEqual(
      await readBytes(LETTER),
    );
  });

  test('brings back a deleted row with its deleted table', async () => {
    const table = await addTableWithRow(source);
    const expectedRows = dumpTables(source);
    const file = await saveBackupFile(source);
    await deleteEntry(source, expectedRows.entries[0]);
    await source.database.write((writer) => replaceSchema(writer, table, null));

    await restoreFile(source, file, { restoresDeleted: true });

    expect(dumpTables(source)).toEqual(expectedRows);
  });
});

describe('an interrupted restore', () => {
  test('leaves whole entries, and finishes when it is run again', async () => {
    await addChecklists(source, 600);
    const file = await saveBackupFile(source);

    await expect(restoreFile(target, file, cancelDuringPhase('entries'))).rejects.toThrow(
      'aborted',
    );
    const { entries, checklistItems } = dumpTables(target);
    await restoreFile(target, file);

    expect([entries.length, checklistItems.length]).toEqual([500, 1_000]);
    expect(dumpTables(target)).toEqual(dumpTables(source));
  });

  test('adds no entry whose file did not fit on the disk', async () => {
    await addEntryWithFiles(source, [LETTER]);
    target.fileStore.writeFile = () => Promise.reject(new Error('ENOSPC'));

    await expect(restoreFile(target, await saveBackupFile(source))).rejects.toThrow('ENOSPC');

    expect(dumpTables(target).entries).toEqual([]);
  });
});

test('a damaged attachment is left out, and the rest is restored', async () => {
  await addEntryWithFiles(source, [createMemoryFile('a.txt', 'intact text')]);
  const bytes = Buffer.from(await readBytes(await saveBackupFile(source)));
  bytes.write('broken', bytes.indexOf('intact text'));

  const result = await restoreFile(target, createMemoryFile('b.daystrand', bytes));

  expect(result).toMatchObject({ entryCounts: { insert: 1 }, damagedFileCount: 1 });
  expect(target.fileStore.bytesByFileId.size).toBe(0);
});

describe('a file is refused by name', () => {
  const PAGE_PATH = 'rows/000001.json';
  const replaceText = (path, pattern, text) => (texts) => ({
    ...texts,
    [path]: texts[path].replace(pattern, text),
  });

  test.each([
    [
      'a newer format',
      replaceText(MANIFEST_PATH, /"formatVersion":\d+/, '"formatVersion":99'),
      'is from a newer version',
    ],
    [
      'a newer schema',
      replaceText(MANIFEST_PATH, /"schemaVersion":\d+/, '"schemaVersion":99'),
      'is from a newer version',
    ],
    [
      'an invalid row',
      replaceText(PAGE_PATH, '"isHidden":0', '"isHidden":"no"'),
      'is cut off or damaged',
    ],
    [
      'a missing page',
      (texts) => ({ [MANIFEST_PATH]: texts[MANIFEST_PATH] }),
      'is cut off or damaged',
    ],
    ['no manifest', () => ({ 'note.md': 'Hello' }), 'is not a Daystrand backup'],
  ])('with %s', async (_, changeTexts, message) => {
    await addEntry(source);
    const file = createZipFile(
      changeTexts(await unzipTexts(await saveBackupFile(source))),
      'mine.daystrand',
    );

    await expect(openBackup(target, file)).rejects.toThrow(`“mine.daystrand” ${message}`);
  });

  test('if it is cut off', async () => {
    const bytes = await readBytes(await saveBackupFile(source));
    const file = createMemoryFile('half.daystrand', bytes.subarray(0, -10));

    await expect(openBackup(target, file)).rejects.toThrow('“half.daystrand” is cut off');
  });

  test('if it is not a zip file', async () => {
    const file = createMemoryFile('photo.jpg', 'JFIF');

    await expect(openBackup(target, file)).rejects.toThrow('“photo.jpg” is not a Daystrand backup');
  });
});

describe('the reminder', () => {
  const getTime = () => source.database.read(getReminderTime);

  test('is due a month after the first edit that no backup has', async () => {
    const { createdAt } = await addEntry(source);
    source.clock.advanceTime(HOUR_MS);
    await addEntry(source);

    expect(await getTime()).toBe(createdAt + REMINDER_DELAY_MS);
  });

  test('is off after a backup', async () => {
    await addEntry(source);
    await saveBackupFile(source);

    expect(await getTime()).toBeNull();
  });

  test('is off for restored entries', async () => {
    await addEntry(target);
    await restoreFile(source, await saveBackupFile(target));

    expect(await getTime()).toBeNull();
  });

  test('waits another month when it is dismissed', async () => {
    await addEntry(source);
    source.clock.advanceTime(REMINDER_DELAY_MS);
    await source.database.write(dismissReminder);

    expect(await getTime()).toBe(source.clock.now() + REMINDER_DELAY_MS);
  });
});
