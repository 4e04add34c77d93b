import { randomBytes } from 'node:crypto';

import { removeUnusedFiles } from '@/core/attachments/fileCleanup';
import { JOURNAL_SCHEMA_VERSION } from '@/core/database/schema/migrations';
import { getEntry } from '@/core/entries/entryAccess';
import { getBatchPath } from '@/core/sync/batch';
import { BATCHES_PER_CHECKPOINT } from '@/core/sync/checkpoints';
import { getHeadMarkerName } from '@/core/sync/directoryIndex';
import { CHUNK_BYTE_COUNT } from '@/core/sync/fileChunks';
import { FILE_HOLD_MS } from '@/core/sync/heldFiles';
import { generateRecoveryKey } from '@/core/sync/recoveryKey';
import { openSyncDirectory } from '@/core/sync/syncDirectory';
import { SyncError } from '@/core/sync/syncError';
import { TRANSFER_ROUND_MS } from '@/core/sync/syncFiles';
import { syncJournal } from '@/core/sync/syncJournal';
import { disableSync, enableSync } from '@/core/sync/syncSetup';
import { getLastSyncedAt, getSyncState, saveCursor } from '@/core/sync/syncState';

import { createMemoryFile } from '../../fakes/fakeFiles';
import { createFakeSyncTarget, FAKE_LOGIN } from '../../fakes/fakeSyncPlatform';
import { createTestServices } from '../../fakes/testServices';
import { addEntryWithFiles } from '../../support/attachments';
import { addChecklist, createNumberedLines } from '../../support/checklists';
import { addEntry } from '../../support/entries';
import { addRoutine, runRoutinesAt } from '../../support/routines';
import {
  createDevice,
  deleteEntry,
  dumpJournal,
  interceptRequests,
  joinDirectory,
  listValues,
  RECOVERY_KEY,
  syncDevices,
  updateRow,
} from '../../support/sync';

let objects, target, requests, beforeRequest, phone, laptop;
beforeEach(async () => {
  const fakeTarget = createFakeSyncTarget();
  ({ objects } = fakeTarget);
  requests = [];
  beforeRequest = () => undefined;
  target = interceptRequests(fakeTarget, async (sendRequest, name, path) => {
    requests.push(name);
    await beforeRequest(name, path);
    return sendRequest();
  });
  phone = await createDevice(target);
  laptop = await createDevice(target);
});

const listPaths = (pattern) => [...objects.keys()].filter((path) => pattern.test(path));
const listBatchPaths = () => listPaths(/^log\..+\//);
const listChunkPaths = () => listPaths(/^files\//);
const listTitles = (device) => listValues(device, 'entries', 'title');
const listFileContents = ({ fileStore }) =>
  [...fileStore.bytesByFileId.values()]
    .map((bytes) => Buffer.from(bytes).toString('base64'))
    .sort();

async function recordRequests(action) {
  requests = [];
  await action();
  return requests;
}

async function pushEntries(device, ...titles) {
  for (const title of titles) {
    await addEntry(device, { title });
    await syncJournal(device);
  }
}

function addFile(device, content, values = {}) {
  return addEntryWithFiles(
    device,
    [createMemoryFile('lease.pdf', content, 'application/pdf')],
    values,
  );
}

async function failAtSecondBatch(device) {
  beforeRequest = (_, path) =>
    path === listBatchPaths()[1] && Promise.reject(new SyncError('unreachable'));
  await expect(syncJournal(device)).rejects.toThrow();
  beforeRequest = () => undefined;
}

async function crashAfterFirstBatch(device) {
  const onProgress = ({ step, doneCount }) => {
    if (step === 'applyChanges' && doneCount === 1) throw new Error('Crash');
  };
  await expect(syncJournal(device, onProgress)).rejects.toThrow('Crash');
}

describe('joining and leaving', () => {
  test('a joining device merges what it already has', async () => {
    await pushEntries(phone, 'From the phone');
    const services = await createTestServices();
    await addEntry(services, { title: 'From the tablet' });
    const tablet = await joinDirectory(services, target);
    await syncDevices(tablet, phone);

    expect(listTitles(phone)).toEqual(['From the phone', 'From the tablet']);
    expect(dumpJournal(tablet)).toEqual(dumpJournal(phone));
  });

  test('a journal of several batches arrives whole', async () => {
    for (let index = 0; index < 4; index++)
      await addChecklist(phone, { lines: createNumberedLines(300) });
    await syncDevices(phone, laptop);

    expect(listBatchPaths().length).toBeGreaterThan(1);
    expect(dumpJournal(laptop)).toEqual(dumpJournal(phone));
  });

  test('a joining device does not run a routine that a later batch deletes', async () => {
    const routine = await addRoutine(phone);
    await syncJournal(phone);
    await phone.database.write((writer) => writer.deleteRows('routines', [routine.id]));
    await syncJournal(phone);
    await crashAfterFirstBatch(laptop);

    expect(listValues(laptop, 'routines', 'id')).toEqual([routine.id]);
    expect(await runRoutinesAt(laptop, '2027-01-08', '09:00')).toEqual([]);
  });

  test('a hidden entry arrives hidden', async () => {
    const entry = await addEntry(phone, { title: 'Secret', isHidden: 1 });
    await syncDevices(phone, laptop);

    expect(listTitles(laptop)).toEqual(['Secret']);
    expect(await laptop.database.read((reader) => getEntry(reader, entry.id))).toBeNull();
  });

  describe('an entry that was concealed after its first sync', () => {
    async function concealSyncedEntry(values) {
      const { id } = await addEntry(phone, { title: 'Secret' });
      await syncJournal(phone);
      await updateRow(phone, 'entries', id, values);
      await syncJournal(phone);
      return id;
    }

    test.each(['isHidden', 'isBlurred'])('waits for the batch that sets %s', async (column) => {
      await concealSyncedEntry({ [column]: 1 });
      await crashAfterFirstBatch(laptop);
      expect(listTitles(laptop)).toEqual([]);

      await syncJournal(laptop);
      expect(dumpJournal(laptop)).toEqual(dumpJournal(phone));
    });

    test('does not arrive blurred if it is hidden by now', async () => {
      const { id } = await addEntry(phone, { title: 'Secret', isBlurred: 1 });
      await syncJournal(phone);
      await updateRow(phone, 'entries', id, { isHidden: 1 });
      await syncJournal(phone);
      await crashAfterFirstBatch(laptop);

      expect(listTitles(laptop)).toEqual([]);
    });

    test('does not arrive while a later batch is out of reach', async () => {
      await concealSyncedEntry({ isHidden: 1 });
      await failAtSecondBatch(laptop);

      expect(listTitles(laptop)).toEqual([]);
    });

    test('is shown if it was shown again later', async () => {
      await updateRow(phone, 'entries', await concealSyncedEntry({ isHidden: 1 }), { isHidden: 0 });
      await syncDevices(phone, laptop);

      expect(listValues(laptop, 'entries', 'isHidden')).toEqual([0]);
    });
  });

  test('an interrupted download resumes at the missing batch', async () => {
    for (const title of ['First', 'Second']) {
      await addEntry(phone, { title });
      await syncJournal(phone);
    }
    await failAtSecondBatch(laptop);
    requests = [];
    await syncJournal(laptop);

    expect(requests.filter((name) => name === 'pullObject')).toHaveLength(1);
    expect(dumpJournal(laptop)).toEqual(dumpJournal(phone));
  });

  test('a wrong key is refused, and sync stays off', async () => {
    await disableSync(laptop);
    const credentials = { ...FAKE_LOGIN, recoveryKey: generateRecoveryKey(laptop.device) };

    await expect(enableSync(laptop, credentials)).rejects.toMatchObject({ failure: 'wrongKey' });
    expect(await laptop.database.read(getSyncState)).toBeNull();
  });

  test('turning sync off keeps the journal and forgets the secrets', async () => {
    await pushEntries(phone, 'Kept');
    await disableSync(phone);

    expect(listTitles(phone)).toEqual(['Kept']);
    expect(await phone.secrets.getSecret('sync')).toBeNull();
  });

  test('no request is made while sync is off', async () => {
    await disableSync(phone);

    expect(await recordRequests(() => pushEntries(phone, 'Local'))).toEqual([]);
  });

  test('turning sync off stops an upload', async () => {
    await addFile(phone, randomBytes(3 * CHUNK_BYTE_COUNT));
    beforeRequest = (name, path) =>
      name === 'pushObject' && /^files/.test(path) && disableSync(phone);

    await expect(syncJournal(phone)).rejects.toMatchObject({ failure: 'turnedOff' });
    expect(listChunkPaths()).toHaveLength(1);
  });

  test('the secrets are not in the database', () => {
    const databaseFile = phone.connection.serialize();

    expect(
      [FAKE_LOGIN.url, RECOVERY_KEY].filter((secret) => databaseFile.includes(secret)),
    ).toEqual([]);
  });
});

describe('requests', () => {
  test('a sync with nothing new is one request, whose answer does not grow', async () => {
    await pushEntries(phone, 'First');
    const { length: nameCount } = await target.listNames();
    await pushEntries(phone, ...createNumberedLines(20));
    await syncJournal(laptop);

    expect(await recordRequests(() => syncJournal(laptop))).toEqual(['listNames']);
    expect(await target.listNames()).toHaveLength(nameCount);
  });

  test('a device does not send back what it pulled', async () => {
    await addFile(phone, 'Terms');
    await syncJournal(phone);

    expect(await recordRequests(() => syncDevices(laptop))).not.toContain('pushObject');
  });

  test('an edit made during an upload is sent by the next sync', async () => {
    const entry = await addEntry(phone, { title: 'Before' });
    beforeRequest = (name) =>
      name === 'pushObject' && updateRow(phone, 'entries', entry.id, { title: 'During' });
    await syncDevices(phone, laptop);

    expect(listTitles(laptop)).toEqual(['During']);
  });

  test('a joining device skips the batches before a checkpoint', async () => {
    await addFile(phone, 'Terms', { title: 'Old' });
    await syncJournal(phone);
    // The log gets a gap of thousands of batches, which a device that read it whole would stop at.
    const { logId } = await phone.database.read(getSyncState);
    await target.pushObject(getHeadMarkerName(logId, BATCHES_PER_CHECKPOINT), new Uint8Array());
    await phone.database.write((writer) => saveCursor(writer, logId, BATCHES_PER_CHECKPOINT));
    await pushEntries(phone, 'At the checkpoint', 'New');
    await syncJournal(laptop);

    expect(listTitles(laptop)).toEqual(['Old', 'At the checkpoint', 'New']);
    expect(listFileContents(laptop)).toEqual([btoa('Terms')]);
  });
});

describe('files', () => {
  test.each([
    [0, 1],
    [CHUNK_BYTE_COUNT, 1],
    [2 * CHUNK_BYTE_COUNT + 1, 3],
  ])('a file of %i bytes arrives in %i chunks', async (byteCount, chunkCount) => {
    await addFile(phone, randomBytes(byteCount));
    await syncDevices(phone, laptop);

    expect(listChunkPaths()).toHaveLength(chunkCount);
    expect(listFileContents(laptop)).toEqual(listFileContents(phone));
  });

  test('an interrupted upload resumes at the missing chunk', async () => {
    await addFile(phone, randomBytes(3 * CHUNK_BYTE_COUNT));
    beforeRequest = (name, path) =>
      name === 'pushObject' &&
      /^files.*\.2$/.test(path) &&
      Promise.reject(new SyncError('unreachable'));
    await expect(syncJournal(phone)).rejects.toThrow();

    const pushedPaths = [];
    beforeRequest = (name, path) => name === 'pushObject' && pushedPaths.push(path);
    await syncJournal(phone);
    expect(pushedPaths.filter((path) => path.startsWith('files'))).toEqual([listChunkPaths()[2]]);
  });

  test('new writing does not wait for a long queue of files', async () => {
    for (const content of ['One', 'Two']) await addFile(phone, content);
    beforeRequest = async (name) => {
      if (name !== 'hasObject') return;
      if (listChunkPaths().length > 0) return syncJournal(laptop);
      phone.clock.advanceTime(TRANSFER_ROUND_MS + 1);
      await addEntry(phone, { title: 'Urgent' });
    };
    await syncJournal(phone);

    expect(listTitles(laptop)).toContain('Urgent');
  });

  test('an entry that comes back gets its removed file again', async () => {
    const { entry } = await addFile(phone, 'Terms');
    await syncDevices(phone, laptop);
    await deleteEntry(laptop, entry.id);
    await removeUnusedFiles(laptop);
    await updateRow(phone, 'entries', entry.id, { title: 'Signed' });
    await syncDevices(phone, laptop);

    expect(listFileContents(laptop)).toEqual([btoa('Terms')]);
  });

  describe('a deleted file whose entry was sent without it', () => {
    let entry;
    beforeEach(async () => {
      ({ entry } = await addFile(phone, 'Terms'));
      beforeRequest = (name) => name === 'hasObject' && Promise.reject(new SyncError('serverFull'));
      await expect(syncJournal(phone)).rejects.toThrow();
      beforeRequest = () => undefined;
      await syncJournal(laptop);
      await deleteEntry(phone, entry.id);
      await removeUnusedFiles(phone);
    });

    test('comes back with an edit of the entry', async () => {
      await updateRow(laptop, 'entries', entry.id, { title: 'Signed' });
      await syncDevices(laptop, phone);

      expect(listFileContents(laptop)).toEqual([btoa('Terms')]);
    });

    test('is otherwise not uploaded', async () => {
      await syncDevices(phone, laptop);

      expect(listChunkPaths()).toEqual([]);
    });

    test('is removed in the end', async () => {
      phone.clock.advanceTime(FILE_HOLD_MS);
      await removeUnusedFiles(phone);

      expect(listFileContents(phone)).toEqual([]);
    });
  });

  test('a file that was sent is removed as soon as it is deleted', async () => {
    const { entry } = await addFile(phone, 'Terms');
    await syncJournal(phone);
    await deleteEntry(phone, entry.id);
    await removeUnusedFiles(phone);

    expect(listFileContents(phone)).toEqual([]);
  });

  test('the journal does not count as synced until its files are', async () => {
    await addFile(phone, 'Terms');
    beforeRequest = (name) => name === 'hasObject' && Promise.reject(new SyncError('serverFull'));

    await expect(syncJournal(phone)).rejects.toThrow('out of space');
    expect(await phone.database.read(getLastSyncedAt)).toBeNull();
  });
});

describe('encryption', () => {
  const DAMAGES = {
    altered: (path) => (objects.get(path)[20] ^= 1),
    missing: (path) => objects.delete(path),
    'replaced by another': (path, otherPath) => objects.set(path, objects.get(otherPath)),
  };

  test('the server sees no word, name, id or file type', async () => {
    const { entry, attachments } = await addFile(phone, 'Landlord', {
      title: 'Zanzibar',
      body: '#travel',
    });
    await syncJournal(phone);

    const serverText = [...objects].map(([path, bytes]) => path + Buffer.from(bytes ?? [])).join();
    const words = [
      'Zanzibar',
      'travel',
      'Landlord',
      'lease',
      '.pdf',
      'entries',
      entry.id,
      attachments[0].fileId,
    ];
    expect(words.filter((word) => serverText.includes(word))).toEqual([]);
  });

  test.each(Object.keys(DAMAGES))('no batch is applied past one that is %s', async (damage) => {
    await pushEntries(phone, 'First', 'Second', 'Third');
    const [, secondPath, thirdPath] = listBatchPaths();
    DAMAGES[damage](secondPath, thirdPath);

    await expect(syncJournal(laptop)).rejects.toMatchObject({ failure: 'damaged' });
    expect(listTitles(laptop)).toEqual(['First']);
  });

  test.each(Object.keys(DAMAGES))(
    'a file is not stored if its last chunk is %s',
    async (damage) => {
      await addFile(phone, randomBytes(CHUNK_BYTE_COUNT + 100));
      await syncJournal(phone);
      const [firstPath, lastPath] = listChunkPaths();
      DAMAGES[damage](lastPath, firstPath);

      await expect(syncJournal(laptop)).rejects.toMatchObject({ failure: 'damaged' });
      expect(listFileContents(laptop)).toEqual([]);
    },
  );

  test('a device still sends its changes when another log is damaged', async () => {
    await pushEntries(phone, 'Damaged');
    DAMAGES.altered(listBatchPaths()[0]);
    await expect(pushEntries(laptop, 'Sent')).rejects.toThrow('altered');
    await syncJournal(phone);

    expect(listTitles(phone)).toEqual(['Damaged', 'Sent']);
  });
});

describe('outside data', () => {
  /** Replaces the phone's first batch with a correctly encrypted edit of it. */
  async function rewriteBatch(editBatch) {
    await addFile(phone, 'Terms');
    await syncJournal(phone);
    const directory = await openSyncDirectory(phone.syncPlatform, {
      ...FAKE_LOGIN,
      recoveryKey: RECOVERY_KEY,
    });
    const path = getBatchPath((await phone.database.read(getSyncState)).logId, 1);
    const batch = await directory.pullJson(path);
    editBatch(batch);
    objects.delete(path);
    await directory.pushJson(path, batch);
  }

  test.each([
    ['attachments', 'a path as its file id', (state) => (state.row.fileId = '../journal.db')],
    ['entries', 'a device table as its table', (state) => (state.tableName = 'lockSettings')],
    ['entries', 'two different ids', (state) => (state.row.id = 'another')],
    ['entries', 'an invalid day', (state) => (state.row.day = 'tomorrow')],
    ['entries', 'an invalid clock', (state) => (state.seenClocks = ['latest'])],
  ])('a batch is refused whole if a row of %s has %s', async (tableName, _, editState) => {
    await rewriteBatch(({ states }) =>
      editState(states.find((state) => state.tableName === tableName)),
    );

    await expect(syncJournal(laptop)).rejects.toMatchObject({ failure: 'damaged' });
    expect(listTitles(laptop)).toEqual([]);
  });

  test('a batch from a newer release asks for an update', async () => {
    await rewriteBatch((batch) => (batch.schemaVersion = JOURNAL_SCHEMA_VERSION + 1));

    await expect(syncJournal(laptop)).rejects.toMatchObject({ failure: 'newerFormat' });
  });

  test('a directory of a newer format asks for an update', async () => {
    objects.set('v2.0123', new Uint8Array());

    await expect(syncJournal(laptop)).rejects.toMatchObject({ failure: 'newerFormat' });
  });
});

describe('a directory that loses data', () => {
  beforeEach(async () => {
    await addFile(phone, 'Terms', { title: 'From the phone' });
    await addEntry(laptop, { title: 'From the laptop' });
    await syncDevices(phone, laptop);
  });

  test.each([
    ['everything', /^/],
    ['the logs', /^log/],
    ['the files', /^files/],
  ])('is filled again by one device after losing %s', async (_, pattern) => {
    for (const path of listPaths(pattern)) objects.delete(path);
    await syncJournal(laptop);
    const tablet = await createDevice(target);
    await syncJournal(tablet);

    expect(listTitles(tablet)).toEqual(['From the phone', 'From the laptop']);
    expect(listFileContents(tablet)).toEqual([btoa('Terms')]);
  });

  test('deletes nothing on the devices', async () => {
    const journalBefore = dumpJournal(phone);
    objects.clear();
    await syncDevices(phone, laptop);

    expect([dumpJournal(phone), dumpJournal(laptop)]).toEqual([journalBefore, journalBefore]);
  });

  test('gets the newer changes again after it is restored from an older copy', async () => {
    const olderCopy = new Map(objects);
    await pushEntries(phone, 'Newer');
    objects.clear();
    for (const [path, bytes] of olderCopy) objects.set(path, bytes);
    await syncDevices(phone, laptop);

    expect(listTitles(laptop)).toContain('Newer');
  });
});

test('a batch of Chinese text stays under 1 MiB', async () => {
  for (let index = 0; index < 4; index++) await addEntry(phone, { body: '港'.repeat(100_000) });
  await syncJournal(phone);

  const byteCounts = listBatchPaths().map((path) => objects.get(path).length);
  expect(Math.max(...byteCounts)).toBeLessThan(1024 * 1024);
});
