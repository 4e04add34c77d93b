import { deleteEntries } from '@/core/entries/deleteEntries';
import {
  embedNextBatch,
  startBackgroundEmbedding,
} from '@/core/search/meaning/backgroundEmbedding';

import { createFakeEmbedder } from '../../fakes/fakeEmbedder';
import { createNodeSqlDriver } from '../../fakes/nodeSqlDriver';
import { createTestServices } from '../../fakes/testServices';
import { addEntry } from '../../support/entries';
import {
  addEntries,
  embedAllEntries,
  getTitles,
  searchByKeyword,
  searchByMeaning,
} from '../../support/search';
import { addSensitiveEntries, MARKER } from '../../support/sensitiveEntries';

// The fake embedder relates this to any text with one of its words, which is no keyword match.
const QUERY = 'otter badger';

let services;
beforeEach(async () => {
  services = await createTestServices();
});
afterEach(() => jest.useRealTimers());

function countSignatureBytes() {
  return services.connection
    .prepare('select total(length(records)) from signatureBlocks')
    .pluck()
    .get();
}

test('entries are embedded in the background after they are saved', async () => {
  jest.useFakeTimers();
  const stopEmbedding = startBackgroundEmbedding(services);
  await jest.runAllTimersAsync();

  await addEntries(services, Array(250).fill({ title: 'Otter' }));
  await jest.runAllTimersAsync();
  stopEmbedding();

  expect(await embedNextBatch(services)).toBe(0);
  expect(await searchByMeaning(services, QUERY)).toHaveLength(10);
});

test('embedding resumes after a restart with the entries that were left', async () => {
  await addEntries(services, Array(130).fill({ title: 'Otter' }));
  const embeddedCount = await embedNextBatch(services);

  const restarted = await createTestServices(createNodeSqlDriver(services.connection.serialize()));

  expect([embeddedCount, await embedAllEntries(restarted)]).toEqual([100, 30]);
});

test('an entry that is edited during its batch stays queued', async () => {
  const { id } = await addEntry(services, { title: 'Heron' });
  async function editAndLoadEmbedder() {
    await services.database.write((writer) =>
      writer.updateRows('entries', [id], { title: 'Otter' }),
    );
    return createFakeEmbedder();
  }

  await embedNextBatch({ ...services, loadEmbedder: editAndLoadEmbedder });

  expect(await embedAllEntries(services)).toBe(1);
});

test('two windows that embed the same entry store one signature', async () => {
  await addEntry(services, { title: 'Otter' });

  await Promise.all([embedNextBatch(services), embedNextBatch(services)]);

  expect(countSignatureBytes()).toBe(24);
});

test('deleting an entry erases its signature and keeps the others', async () => {
  const { id } = await addEntry(services, { title: 'Otter' });
  await addEntry(services, { title: 'Badger' });
  await embedAllEntries(services);

  await services.database.write((writer) => deleteEntries(writer, [id]));

  expect(countSignatureBytes()).toBe(24);
  expect(getTitles(await searchByMeaning(services, QUERY))).toEqual(['Badger']);
});

test('the first search with a new model queues every entry again', async () => {
  await addEntry(services, { title: 'Otter' });
  await embedAllEntries(services);
  const upgraded = { ...services, loadEmbedder: async () => createFakeEmbedder('newer') };

  expect(await searchByMeaning(upgraded, QUERY)).toEqual([]);
  await embedAllEntries(upgraded);

  expect(getTitles(await searchByMeaning(upgraded, QUERY))).toEqual(['Otter']);
});

test('without the model, search is by keyword', async () => {
  const withoutModel = { ...services, loadEmbedder: async () => null };
  await addEntry(withoutModel, { title: 'Otter' });

  expect(await embedAllEntries(withoutModel)).toBe(0);
  expect(await searchByMeaning(withoutModel, QUERY)).toEqual([]);
  expect(await searchByKeyword(withoutModel, 'otter')).toHaveLength(1);
});

test('a keyword match is not repeated as a related entry', async () => {
  await addEntries(services, [{ title: 'Otter' }, { title: 'Otter and badger' }]);
  await embedAllEntries(services);

  expect(getTitles(await searchByMeaning(services, QUERY))).toEqual(['Otter']);
});

test('a quoted phrase has no related entries', async () => {
  await addEntry(services, { title: 'Otter' });
  await embedAllEntries(services);

  expect(await searchByMeaning(services, `"${QUERY}"`)).toEqual([]);
});

test('hundreds of copies of one entry do not push out a less related entry', async () => {
  await addEntries(services, Array(300).fill({ title: 'Otter' }));
  await addEntry(services, { title: 'Badger digging' });
  await embedAllEntries(services);

  const results = await searchByMeaning(services, QUERY);

  expect(getTitles(results).slice(0, 2)).toEqual(['Otter', 'Badger digging']);
});

test('a filter applies to related entries', async () => {
  await addEntry(services, { title: 'Otter' });
  await addEntry(services, { title: 'Otter swimming', contentKind: 'journal' });
  await embedAllEntries(services);

  const results = await searchByMeaning(services, QUERY, { kind: 'journal' });

  expect(getTitles(results)).toEqual(['Otter swimming']);
});

test.each(['isHidden', 'isBlurred'])('%s entries are related only once shown', async (flag) => {
  await addSensitiveEntries(services, { [flag]: 1 });
  await embedAllEntries(services);
  const viewer = { canSeeHidden: true, revealedEntryIds: 'all' };

  expect(await searchByMeaning(services, `${MARKER} otter`)).toEqual([]);
  expect(await searchByMeaning(services, `${MARKER} otter`, { viewer })).not.toEqual([]);
});
