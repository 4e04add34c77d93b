import { copyDocument } from '@/core/entries/copyDocument';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { createEntryRow } from '@/core/entries/entry';
import { getEntry, selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';
import { createDocument, getDocument, insertDocuments } from '@/core/entries/entryDocument';
import { saveEdit } from '@/core/entries/saveEdit';

import { createTestServices } from '../fakes/testServices';
import { addBlock, addEntry } from '../support/entries';

let services, database;
beforeEach(async () => {
  services = await createTestServices();
  ({ database } = services);
});

function createItem(id, values = {}) {
  return {
    id,
    entryId: 'list',
    parentItemId: null,
    sortKey: 'a0',
    text: id,
    note: '',
    dueDay: null,
    createdAt: 0,
    completedAt: null,
    ...values,
  };
}

const BASE = createDocument(createEntryRow('list', 0, { title: 'Trip', body: 'Plan' }), {
  checklistItems: [createItem('pack'), createItem('socks', { parentItemId: 'pack' })],
});

describe('access', () => {
  const SECRET = { title: 'Secret title', body: 'Secret body' };
  const readEntry = (entry, viewer = undefined) =>
    database.read((reader) => getEntry(reader, entry.id), { viewer });

  test('a blurred entry is read without its text', async () => {
    const entry = await addEntry(services, { ...SECRET, isBlurred: 1 });

    expect(await readEntry(entry)).toMatchObject({ access: 'blurred', title: '', body: '' });
  });

  test('a revealed entry is read with its text', async () => {
    const entry = await addEntry(services, { ...SECRET, isBlurred: 1 });

    expect(
      await readEntry(entry, { canSeeHidden: false, revealedEntryIds: [entry.id] }),
    ).toMatchObject(SECRET);
  });

  test('revealing does not open a hidden entry', async () => {
    const entry = await addEntry(services, { ...SECRET, isHidden: 1 });

    expect(
      await readEntry(entry, { canSeeHidden: false, revealedEntryIds: [entry.id] }),
    ).toBeNull();
  });

  test('a hidden block keeps its time but not its text', async () => {
    const block = await addBlock(services, {
      ...SECRET,
      isHidden: 1,
      start: '09:00',
      end: '10:00',
    });
    const rows = await database.read((reader) =>
      selectEntriesIncludingPrivate(reader).selectAll().execute(),
    );

    expect(rows).toMatchObject([
      { access: 'private', startAt: block.startAt, title: '', body: '' },
    ]);
  });
});

describe('saving an edit', () => {
  beforeEach(() => database.write((writer) => insertDocuments(writer, [BASE])));

  const readDocument = () => database.read((reader) => getDocument(reader, 'list'));

  function saveChanges(entryValues, parts = {}) {
    const document = { ...BASE, ...parts, entry: { ...BASE.entry, ...entryValues } };
    return database.write((writer) => saveEdit(writer, { base: BASE, document }));
  }

  test('keeps an item that was ticked meanwhile', async () => {
    await database.write((writer) =>
      writer.updateRows('checklistItems', ['socks'], { completedAt: 5 }),
    );
    await saveChanges({ title: 'Weekend trip' });

    expect((await readDocument()).checklistItems).toContainEqual(
      expect.objectContaining({ id: 'socks', completedAt: 5 }),
    );
  });

  test('keeps both texts when the body changed meanwhile', async () => {
    await saveChanges({ body: 'Go by train' });
    await saveChanges({ body: 'Go by bus' });

    expect((await readDocument()).entry.body).toMatch(/^Go by bus.*Go by train$/s);
  });

  test('adds and removes parts', async () => {
    await saveChanges({}, { checklistItems: [createItem('tickets')] });

    expect((await readDocument()).checklistItems).toEqual([createItem('tickets')]);
  });

  test('restores an entry that was deleted meanwhile', async () => {
    await database.write((writer) => deleteEntries(writer, ['list']));
    await saveChanges({ body: 'Still wanted' });

    expect((await readDocument()).entry.body).toBe('Still wanted');
  });

  test('refuses a block whose end is not after its start', async () => {
    await expect(saveChanges({ startAt: 0, durationMs: 0 })).rejects.toThrow(
      'The end must be after the start.',
    );
  });
});

test('a copy refers to its own rows', () => {
  const copy = copyDocument(BASE, (sourceId) => `${sourceId}-copy`);

  expect(copy.checklistItems[1]).toMatchObject({
    id: 'socks-copy',
    entryId: 'list-copy',
    parentItemId: 'pack-copy',
    text: 'socks',
  });
});
