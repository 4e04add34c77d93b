import { recoverDrafts } from '@/core/drafts/draftRecovery';
import { getEditorSource, listDrafts } from '@/core/drafts/drafts';
import { createDraftSession } from '@/core/drafts/draftSession';
import { getEntry } from '@/core/entries/entryAccess';

import { createTestServices } from '../fakes/testServices';
import { addEntry } from '../support/entries';

let services, database, entry;
beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices();
  ({ database } = services);
  entry = await addEntry(services, { body: 'Saved' });
});

async function openSession(dependencies = services) {
  const source = await database.read((reader) => getEditorSource(reader, entry.id));
  return createDraftSession(dependencies, source);
}

function editEntry(session, values) {
  session.updateDocument((document) => ({ ...document, entry: { ...document.entry, ...values } }));
}

async function listDraftBodies() {
  return (await database.read(listDrafts)).map((draft) => draft.entry.body);
}

test('a draft is stored two seconds after a change, even while typing continues', async () => {
  const session = await openSession();
  editEntry(session, { body: 'One' });
  await jest.advanceTimersByTimeAsync(1_500);
  editEntry(session, { body: 'One two' });
  await jest.advanceTimersByTimeAsync(500);

  expect(await listDraftBodies()).toEqual(['One two']);
});

test('a draft leaves the saved entry unchanged', async () => {
  const session = await openSession();
  editEntry(session, { body: 'Changed' });
  await session.flushDraft();

  expect(await database.read((reader) => getEntry(reader, entry.id))).toMatchObject({
    body: 'Saved',
  });
});

test('saving during an autosave leaves no draft', async () => {
  const session = await openSession();
  editEntry(session, { body: 'Changed' });
  await Promise.all([session.flushDraft(), session.commitDocument()]);

  expect(await listDraftBodies()).toEqual([]);
});

test('a draft whose write was interrupted is recovered at the next start', async () => {
  const stalledDatabase = { ...database, write: () => new Promise(() => undefined) };
  const session = await openSession({ ...services, database: stalledDatabase });
  editEntry(session, { body: 'Last words' });
  session.flushDraftBeforeExit();

  await recoverDrafts(database, services.recoveryStorage);

  expect(await listDraftBodies()).toEqual(['Last words']);
  expect(services.recoveryStorage.listKeys()).toEqual([]);
});

test('two editors of one entry both keep their words', async () => {
  const [firstSession, secondSession] = [await openSession(), await openSession()];
  editEntry(firstSession, { body: 'From the first' });
  editEntry(secondSession, { body: 'From the second' });
  await firstSession.flushDraft();
  await secondSession.commitDocument();
  await (await openSession()).commitDocument();

  const { body } = await database.read((reader) => getEntry(reader, entry.id));
  expect(body).toMatch(/From the first.*From the second/s);
});

test('the draft of an entry that was hidden since is not listed', async () => {
  const session = await openSession();
  editEntry(session, { body: 'Secret' });
  await session.flushDraft();
  await database.write((writer) => writer.updateRows('entries', [entry.id], { isHidden: 1 }));

  expect(await listDraftBodies()).toEqual([]);
});

test('a blurred draft is listed without its text', async () => {
  const session = await openSession();
  editEntry(session, { body: 'Secret', isBlurred: 1 });
  await session.flushDraft();

  expect(await listDraftBodies()).toEqual(['']);
});

test('the hidden draft of a visible entry is reported as such', async () => {
  const session = await openSession();
  editEntry(session, { isHidden: 1 });
  await session.flushDraft();

  expect(await database.read((reader) => getEditorSource(reader, entry.id))).toEqual({
    status: 'hiddenDraft',
  });
});

test('a draft stays concealed after its hidden entry is deleted elsewhere', async () => {
  const session = await openSession();
  editEntry(session, { body: 'Secret' });
  await session.flushDraft();
  await database.write((writer) => writer.updateRows('entries', [entry.id], { isHidden: 1 }));
  await database.write((writer) => writer.deleteRows('entries', [entry.id]));

  expect(await listDraftBodies()).toEqual([]);
});
