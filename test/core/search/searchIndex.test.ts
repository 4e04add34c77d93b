import { getIds } from '@/core/collections/arrays';
import { revertChanges } from '@/core/database/revertChanges';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { insertDocuments } from '@/core/entries/entryDocument';
import { addReply } from '@/core/replies/replies';
import { compactSearchIndex } from '@/core/search/indexCompaction';
import { parseRowDocument } from '@/core/tables/rowDocument';
import { saveTable } from '@/core/tables/saveTable';
import { createTable, STARTERS } from '@/core/tables/starters';

import { createMemoryFile } from '../../fakes/fakeFiles';
import { createTestServices } from '../../fakes/testServices';
import { addEntryWithFiles } from '../../support/attachments';
import { addChecklist } from '../../support/checklists';
import { addEntry } from '../../support/entries';
import { addMeal, buildQuickDish } from '../../support/meals';
import { addEntries, formatSegments, getTitles, searchByKeyword } from '../../support/search';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function updateEntry({ id }, values) {
  return services.database.write((writer) => writer.updateRows('entries', [id], values));
}

async function addEntryWithReply(body) {
  const entry = await addEntry(services, { title: 'River', body: 'A walk' });
  return services.database.write((writer) => addReply(writer, { entryId: entry.id, body }));
}

async function addEntryWithTag(label) {
  const entry = await addEntry(services);
  const tag = { id: services.generateId(), entryId: entry.id, label };
  await services.database.write((writer) => writer.insertRows('entryTags', [tag]));
}

test.each([
  ['replies', 'An [otter]!', () => addEntryWithReply('An otter!')],
  ['entryTags', '#wild/[otters]', () => addEntryWithTag('#wild/otters')],
  ['dishes', '[Otter] ale', () => addMeal(services, [buildQuickDish('Otter ale', 200)])],
  [
    'attachments',
    '[otter]_1.pdf',
    () => addEntryWithFiles(services, [createMemoryFile('otter_1.pdf', 'PDF')]),
  ],
  [
    'checklistItems',
    'Feed the [otter]',
    () => addChecklist(services, { lines: ['Feed the otter'] }),
  ],
  [
    'checklistItems',
    'Zoo · See the [otter]',
    () =>
      addChecklist(services, { lines: ['Zoo'], itemValues: { Zoo: { note: 'See the otter' } } }),
  ],
])('text in %s is found as "%s"', async (source, snippet, addText) => {
  await addText();

  const [result] = await searchByKeyword(services, 'otter');

  expect([result.snippetSource, formatSegments(result.snippet)]).toEqual([source, snippet]);
});

test('the words of a query can be in different parts of an entry', async () => {
  await addEntryWithReply('An otter!');

  expect(getTitles(await searchByKeyword(services, 'river walk otter'))).toEqual(['River']);
});

test('a meal is found by its slot', async () => {
  await addMeal(services, [buildQuickDish('Oats', 300)], { slot: 'breakfast' });

  expect(await searchByKeyword(services, 'breakfast oats')).toHaveLength(1);
});

test('an edit replaces the words that an entry is found by', async () => {
  await updateEntry(await addEntry(services, { body: 'otter' }), { body: 'badger' });

  expect(await searchByKeyword(services, 'otter')).toHaveLength(0);
  expect(await searchByKeyword(services, 'badger')).toHaveLength(1);
});

test('an entry that moves to another day is found in that period', async () => {
  await updateEntry(await addEntry(services, { body: 'otter' }), { day: '1965-03-01' });

  expect(await searchByKeyword(services, 'otter', { lastDay: '1965-03-01' })).toHaveLength(1);
});

test('a deleted reply is found again only after Undo', async () => {
  const replyId = await addEntryWithReply('An otter!');
  const changes = await services.database.write(async (writer) => {
    await writer.deleteRows('replies', [replyId]);
    return writer.changes;
  });
  expect(await searchByKeyword(services, 'otter')).toHaveLength(0);

  await services.database.write((writer) => revertChanges(writer, changes));

  expect(await searchByKeyword(services, 'otter')).toHaveLength(1);
});

describe('the words of deleted entries', () => {
  async function addAndDeleteEntries(entryCount) {
    await addEntry(services, { body: 'An entry that stays' });
    const text = { title: 'Quokka', body: 'Xylophone' };
    const entries = await addEntries(services, Array(entryCount).fill(text));
    await services.database.write((writer) => deleteEntries(writer, getIds(entries)));
  }

  const findWordsInFile = () =>
    services.connection
      .serialize()
      .toString('latin1')
      .match(/uokka|ylophone/g);

  test('leave the database file with the deletion of one entry', async () => {
    await addAndDeleteEntries(1);

    expect(findWordsInFile()).toBeNull();
  });

  test('leave the database file with the compaction after a deletion in bulk', async () => {
    await addAndDeleteEntries(400);
    await compactSearchIndex(services.database);

    expect(findWordsInFile()).toBeNull();
  });

  test('leave the database file when a compaction takes several steps', async () => {
    const createBody = (index) =>
      Array.from({ length: 300 }, (_, word) => `w${index}x${word}`).join(' ');
    await addEntries(
      services,
      Array.from({ length: 800 }, (_, index) => ({ body: createBody(index) })),
    );
    await addAndDeleteEntries(400);
    const write = jest.spyOn(services.database, 'write');
    await compactSearchIndex(services.database);

    expect(write.mock.calls.length).toBeGreaterThan(2);
    expect(findWordsInFile()).toBeNull();
  });

  test('are not found before the compaction', async () => {
    await addAndDeleteEntries(400);

    expect(await searchByKeyword(services, 'quokka')).toEqual([]);
  });
});

describe('a table row', () => {
  let table;
  beforeEach(async () => {
    const { database, clock, generateId } = services;
    table = createTable(generateId(), STARTERS.weight, generateId);
    const context = { entryId: generateId(), now: clock.now(), decimalSeparator: '.' };
    await database.write((writer) => saveTable(writer, { table }));
    const row = parseRowDocument(table, { Weight: '72.5' }, context);
    await database.write((writer) => insertDocuments(writer, [row]));
  });

  test('is found by its value', async () => {
    const [result] = await searchByKeyword(services, '72.5');

    expect(formatSegments(result.snippet)).toBe('Weight · Weight: [72.5] kg');
  });

  test('is found by the new name of its table', async () => {
    await services.database.write((writer) =>
      writer.updateRows('customTables', [table.id], { name: 'Scales' }),
    );

    expect(await searchByKeyword(services, 'scales', { kind: 'row' })).toHaveLength(1);
  });
});

test('a change that leaves the text alone does not write to the index', async () => {
  const entry = await addEntry(services, { body: 'otter' });
  const handleCommit = jest.fn();
  services.database.subscribe(handleCommit);

  await updateEntry(entry, { isBlurred: 1 });

  expect(handleCommit.mock.lastCall[0].tableNames).not.toContain('searchIndex');
});
