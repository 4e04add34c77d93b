import {
  createFileLease,
  ORPHAN_RETENTION_MS,
  queueOrphanedFiles,
  removeUnusedFiles,
} from '@/core/attachments/fileCleanup';
import { deleteDrafts, storeDraft } from '@/core/drafts/drafts';
import { copyDocument } from '@/core/entries/copyDocument';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';

import { createMemoryFile } from '../../fakes/fakeFiles';
import { createTestServices } from '../../fakes/testServices';
import { createDocumentWithFiles } from '../../support/attachments';

let services;
let document;
let fileId;

beforeEach(async () => {
  services = await createTestServices();
  document = await createDocumentWithFiles(services, [createMemoryFile('gate.jpg', 'photo')]);
  fileId = document.attachments[0].fileId;
});

function saveDocument(savedDocument) {
  return services.database.write((writer) => insertDocuments(writer, [savedDocument]));
}

function saveDraft(draftDocument, id, replacedIds = []) {
  const edit = { base: createDocument(draftDocument.entry), document: draftDocument };
  return services.database.write((writer) => storeDraft(writer, { id, replacedIds, edit }));
}

async function saveAndDeleteEntry() {
  await saveDocument(document);
  await services.database.write((writer) => deleteEntries(writer, [document.entry.id]));
}

async function listFilesAfterCleanup() {
  await removeUnusedFiles(services);
  return services.fileStore.listFileIds();
}

test('deleting an entry removes its file and thumbnail', async () => {
  await saveAndDeleteEntry();
  expect(await listFilesAfterCleanup()).toEqual([]);
  expect(await services.thumbnailStore.listFileIds()).toEqual([]);
});

test('a file stays while a copy of the entry uses it', async () => {
  await saveDocument(copyDocument(document, services.generateId));
  await saveAndDeleteEntry();
  expect(await listFilesAfterCleanup()).toEqual([fileId]);
});

test('a file stays while the draft of another entry uses it', async () => {
  await saveDraft(copyDocument(document, services.generateId), 'draft-1');
  await saveAndDeleteEntry();
  expect(await listFilesAfterCleanup()).toEqual([fileId]);
});

test('a file stays while only a hidden entry uses it', async () => {
  const copy = copyDocument(document, services.generateId);
  await saveDocument({ ...copy, entry: { ...copy.entry, isHidden: 1 } });
  await saveAndDeleteEntry();
  expect(await listFilesAfterCleanup()).toEqual([fileId]);
});

test('a file stays when one autosave replaces another', async () => {
  await saveDraft(document, 'draft-1');
  await saveDraft(document, 'draft-2', ['draft-1']);
  expect(await listFilesAfterCleanup()).toEqual([fileId]);
});

test('discarding a draft removes its file', async () => {
  await saveDraft(document, 'draft-1');
  await services.database.write((writer) => deleteDrafts(writer, ['draft-1']));
  expect(await listFilesAfterCleanup()).toEqual([]);
});

test('a lease keeps the file of a deleted entry', async () => {
  createFileLease(services).addFiles([fileId]);
  await saveAndDeleteEntry();
  expect(await listFilesAfterCleanup()).toEqual([fileId]);
});

test('releasing a lease removes a file that never got a row', async () => {
  const lease = createFileLease(services);
  lease.addFiles([fileId]);
  await lease.releaseFiles();
  expect(await listFilesAfterCleanup()).toEqual([]);
});

test('a failed removal is retried', async () => {
  await saveAndDeleteEntry();
  jest.spyOn(services.fileStore, 'removeFile').mockRejectedValueOnce(new Error('EBUSY'));
  await expect(removeUnusedFiles(services)).rejects.toThrow('EBUSY');
  expect(await listFilesAfterCleanup()).toEqual([]);
});

test('a second cleanup commits nothing', async () => {
  await saveDocument(copyDocument(document, services.generateId));
  await saveAndDeleteEntry();
  await removeUnusedFiles(services);
  const commitListener = jest.fn();
  services.database.subscribe(commitListener);
  await removeUnusedFiles(services);
  expect(commitListener).not.toHaveBeenCalled();
});

describe('a file without a row', () => {
  beforeEach(() => queueOrphanedFiles(services));

  test('stays during the retention period', async () => {
    services.clock.advanceTime(ORPHAN_RETENTION_MS - 1);
    expect(await listFilesAfterCleanup()).toEqual([fileId]);
  });

  test('is removed after it, however often the sweep runs', async () => {
    services.clock.advanceTime(ORPHAN_RETENTION_MS);
    await queueOrphanedFiles(services);
    expect(await listFilesAfterCleanup()).toEqual([]);
  });

  test('stays if its row arrives meanwhile', async () => {
    await saveDocument(document);
    services.clock.advanceTime(ORPHAN_RETENTION_MS);
    expect(await listFilesAfterCleanup()).toEqual([fileId]);
  });
});
