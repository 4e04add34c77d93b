import {
  appendItems,
  editChecklist,
  listItems,
  setItemCompleted,
} from '@/core/checklists/checklistItems';
import { getChecklistSummaries, RECENT_COMPLETION_MS } from '@/core/checklists/checklistSummaries';
import { listDueItems, MAX_OVERDUE_ITEM_COUNT } from '@/core/checklists/dueItems';
import { revertChanges } from '@/core/database/revertChanges';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import { addChecklist, createNumberedLines, formatLines } from '../../support/checklists';
import { addEntry } from '../../support/entries';

let services, database;
beforeEach(async () => {
  services = await createTestServices();
  ({ database } = services);
});

function readItems(entry) {
  return database.read((reader) => listItems(reader, entry.id));
}

/** Returns the row changes that the edit caused. */
function writeEdit(entry, edit) {
  return database.write(async (writer) => {
    await editChecklist(writer, { entryId: entry.id, edits: [edit] });
    return [...writer.changes];
  });
}

async function completeFirstItem(entry) {
  const [item] = await readItems(entry);
  await database.write((writer) => setItemCompleted(writer, { item, isCompleted: true }));
}

function createMoveEdit(item, previousItem) {
  const position = { parentItemId: null, previousItemId: previousItem.id };
  return { type: 'move', itemId: item.id, position };
}

describe('editing', () => {
  test('appended text follows the existing items', async () => {
    const entry = await addChecklist(services, { lines: ['A', '  B'] });
    await database.write((writer) => appendItems(writer, { entryId: entry.id, text: 'C\n [x] D' }));

    expect(formatLines(await readItems(entry))).toEqual(['A', '  B', 'C', '  [x] D']);
  });

  test('items cannot be appended to an entry that is not a checklist', async () => {
    const { id: entryId } = await addEntry(services);

    await expect(
      database.write((writer) => appendItems(writer, { entryId, text: 'A' })),
    ).rejects.toThrow('This checklist no longer exists.');
  });

  test('moving a branch writes one item row', async () => {
    const entry = await addChecklist(services, { lines: ['A', '  B', 'C'] });
    const [first, , last] = await readItems(entry);
    const changes = await writeEdit(entry, createMoveEdit(first, last));

    expect(changes.filter((change) => change.tableName === 'checklistItems')).toHaveLength(1);
  });

  test('order holds after a thousand drops into the same gap', async () => {
    const entry = await addChecklist(services, { lines: createNumberedLines(8) });
    const expected = await readItems(entry);
    for (let dropCount = 0; dropCount < 1000; dropCount++) {
      expected.splice(1, 0, expected.pop());
      await writeEdit(entry, createMoveEdit(expected[1], expected[0]));
    }

    expect(formatLines(await readItems(entry))).toEqual(expected.map((item) => item.text));
  });

  test.each([{ type: 'remove' }, { type: 'setCompletion', completedAt: 5 }])(
    'undoing $type on a branch restores every row',
    async (edit) => {
      const entry = await addChecklist(services, { lines: ['A', '  [x] B', '  C'] });
      const expected = await readItems(entry);
      const changes = await writeEdit(entry, { ...edit, itemIds: [expected[0].id] });
      await database.write((writer) => revertChanges(writer, changes));

      expect(await readItems(entry)).toEqual(expected);
    },
  );
});

describe('card summaries', () => {
  async function readSummary(entry) {
    const summaries = await database.read((reader) => getChecklistSummaries(reader, [entry.id]));
    return summaries.get(entry.id);
  }

  test('progress counts items at every level', async () => {
    const entry = await addChecklist(services, { lines: ['A', '  [x] B', 'C'] });

    expect(await readSummary(entry)).toMatchObject({ completedCount: 1, totalCount: 3 });
  });

  test('the preview has the first three open top-level items', async () => {
    const entry = await addChecklist(services, { lines: ['[x] A', 'B', '  C', 'D', 'E', 'F'] });
    services.clock.advanceTime(RECENT_COMPLETION_MS);

    expect(formatLines((await readSummary(entry)).previewItems)).toEqual(['B', 'D', 'E']);
  });

  test('an item that was just completed keeps its index in the preview', async () => {
    const entry = await addChecklist(services, { lines: ['A', 'B', 'C', 'D', 'E'] });
    await completeFirstItem(entry);

    expect(formatLines((await readSummary(entry)).previewItems)).toEqual(['[x] A', 'B', 'C', 'D']);
  });

  test.each(['isBlurred', 'isHidden'])('an entry with %s has no summary', async (flag) => {
    const entry = await addChecklist(services, { lines: ['A'], [flag]: 1 });

    expect(await readSummary(entry)).toBeUndefined();
  });
});

describe('due items', () => {
  function addDueItem(dueDay, values = {}) {
    return addChecklist(services, { lines: ['A'], itemValues: { A: { dueDay } }, ...values });
  }

  function readDueItems(firstDay, lastDay = firstDay) {
    return database.read((reader) => listDueItems(reader, { firstDay, lastDay }));
  }

  async function readListedDays(firstDay, lastDay) {
    return (await readDueItems(firstDay, lastDay)).items.map((item) => item.day);
  }

  test('both ends of the range are included', async () => {
    for (const day of ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'])
      await addDueItem(day);

    expect(await readListedDays('2027-01-09', '2027-01-10')).toEqual(['2027-01-09', '2027-01-10']);
  });

  test('overdue items are listed once, under today', async () => {
    await addDueItem('2026-03-01');
    await addDueItem('2027-01-05');

    expect(await readListedDays('2027-01-04', '2027-01-10')).toEqual([TEST_DAY, TEST_DAY]);
  });

  test('a past range lists an overdue item on its own day', async () => {
    await addDueItem('2027-01-05');

    expect(await readListedDays('2027-01-05')).toEqual(['2027-01-05']);
  });

  test('an overdue item that is completed today stays under today', async () => {
    await completeFirstItem(await addDueItem('2027-01-05'));

    expect(await readListedDays(TEST_DAY)).toEqual([TEST_DAY]);
  });

  test('an item that was completed before today is not overdue', async () => {
    await completeFirstItem(await addDueItem('2027-01-05'));
    services.clock.setTime('2027-01-08', '00:00');

    expect(await readListedDays('2027-01-08')).toEqual([]);
  });

  test('overdue items beyond the limit are reported as truncated', async () => {
    for (let index = 0; index <= MAX_OVERDUE_ITEM_COUNT; index++) await addDueItem('2026-12-01');
    const { items, isTruncated } = await readDueItems(TEST_DAY);

    expect([items.length, isTruncated]).toEqual([MAX_OVERDUE_ITEM_COUNT, true]);
  });

  test.each(['isBlurred', 'isHidden'])('an entry with %s has no due items', async (flag) => {
    await addDueItem(TEST_DAY, { [flag]: 1 });
    await addDueItem('2027-01-05', { [flag]: 1 });

    expect(await readListedDays(TEST_DAY)).toEqual([]);
  });
});
