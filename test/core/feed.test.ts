import fc from 'fast-check';

import { getLocalDateTime } from '@/core/entries/entry';
import { getFeedPage } from '@/core/feed/feedPage';
import { addDays } from '@/core/time/days';

import { TEST_DAY } from '../fakes/fakeClock';
import { createTestServices } from '../fakes/testServices';
import { addBlock, addEntry } from '../support/entries';
import { PROPERTY_OPTIONS } from '../support/properties';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function readPage(request = {}, cursor = null) {
  return services.database.read((reader) =>
    getFeedPage(reader, { filter: {}, newerLimit: 3, ...request }, cursor),
  );
}

const getTitles = (page) => page.items.map(({ entry }) => entry.title);

test('the pages hold every entry once, newest first', async () => {
  const entryArbitrary = fc.record({
    isBlock: fc.boolean(),
    day: fc.integer({ min: 1, max: 4 }).map((daysAgo) => addDays(TEST_DAY, -daysAgo)),
    time: fc.constantFrom('00:00', '09:00', '09:01', '22:59'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary, { maxLength: 70, size: 'max' }), async (inputs) => {
      services = await createTestServices();
      const expectedKeys = [];
      for (const { isBlock, day, time } of inputs) {
        const { id } = await (isBlock
          ? addBlock(services, { day, start: time, end: '23:00' })
          : addEntry(services, { day, time }));
        expectedKeys.push(`${day} ${time} ${id}`);
      }

      const actualKeys = [];
      let cursor = null;
      do {
        const page = await readPage({}, cursor);
        for (const { entry } of page.items) {
          const { day, time } = getLocalDateTime(entry);
          actualKeys.push(`${day} ${time} ${entry.id}`);
        }
        cursor = page.nextCursor;
      } while (cursor);

      expect(actualKeys).toEqual(expectedKeys.sort().reverse());
    }),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
});

test('only the nearest three upcoming entries precede what was just written', async () => {
  await addEntry(services, { title: 'Just written' });
  for (const hour of [14, 15, 16, 17, 18]) {
    await addBlock(services, { title: `${hour}:00`, start: `${hour}:00`, end: `${hour}:30` });
  }
  const page = await readPage();

  expect(getTitles(page)).toEqual(['16:00', '15:00', '14:00', 'Just written']);
  expect(page.foldedCount).toBe(2);
});

test('a start day includes that whole day and nothing later', async () => {
  await addEntry(services, { title: 'Last minute', day: '2026-03-01', time: '23:59' });
  await addEntry(services, { title: 'Next day', day: '2026-03-02', time: '00:00' });

  expect(getTitles(await readPage({ startDay: '2026-03-01', newerLimit: 0 }))).toEqual([
    'Last minute',
  ]);
});

test.each([
  ['note', ['Note']],
  ['journal', ['Journal']],
  ['block', ['Block']],
])('the %s filter shows only that kind', async (kind, expectedTitles) => {
  await addEntry(services, { title: 'Note' });
  await addEntry(services, { title: 'Journal', contentKind: 'journal' });
  await addBlock(services, { title: 'Block', start: '09:00', end: '10:00' });

  expect(getTitles(await readPage({ filter: { kind } }))).toEqual(expectedTitles);
});
