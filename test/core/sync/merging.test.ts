import { insertDocuments } from '@/core/entries/entryDocument';
import { deletePerson } from '@/core/meals/deletePerson';
import { createFoodDish } from '@/core/meals/dish';
import { mergeRows } from '@/core/merge/mergeRows';
import { FIRST_PAGE, getStatePage } from '@/core/merge/statePages';
import { addReply } from '@/core/replies/replies';
import { listConflicts } from '@/core/sync/conflicts';
import { syncJournal } from '@/core/sync/syncJournal';
import { deleteTable } from '@/core/tables/deleteTable';
import { saveTag } from '@/core/tags/savedTags';
import { getTagsByEntry } from '@/core/tags/tagQueries';
import { CONFLICT_SEPARATOR } from '@/core/text/mergeTexts';
import { HOUR_MS } from '@/core/time/clock';

import { createFakeSyncTarget } from '../../fakes/fakeSyncPlatform';
import { addChecklist, formatLines } from '../../support/checklists';
import { addEntry } from '../../support/entries';
import {
  addMeal,
  addPerson,
  buildDish,
  buildNutrition,
  buildQuickDish,
  storeFood,
} from '../../support/meals';
import { addRoutine, buildChecklist, buildWeightRow, runRoutinesAt } from '../../support/routines';
import {
  createDevice,
  deleteEntry,
  dumpJournal,
  listRows,
  listValues,
  syncDevices,
  updateRow,
} from '../../support/sync';

let target, phone, laptop;
beforeEach(async () => {
  target = createFakeSyncTarget();
  phone = await createDevice(target);
  laptop = await createDevice(target);
  // Of two concurrent edits, the laptop's is the newer.
  laptop.clock.advanceTime(HOUR_MS);
});

afterEach(() => expect(dumpJournal(laptop)).toEqual(dumpJournal(phone)));

/** Repeats a test with each device syncing first. */
const testInBothOrders = (title, runTest) =>
  test.each(['phone', 'laptop'])(`${title} (%s first)`, (first) =>
    runTest(() => (first === 'phone' ? syncDevices(phone, laptop) : syncDevices(laptop, phone))),
  );

async function readStates({ database }) {
  return (await database.read((reader) => getStatePage(reader, FIRST_PAGE))).states;
}

async function mergeInOrder({ database }, ...pages) {
  for (const states of pages) await database.write((writer) => mergeRows(writer, states));
}

describe('edits of one entry', () => {
  let entry;
  beforeEach(async () => {
    entry = await addEntry(phone, { title: 'Walk', body: 'Start' });
    await syncDevices(phone, laptop);
  });

  const editEntry = (device, values) => updateRow(device, 'entries', entry.id, values);

  async function editBodyOnBoth() {
    await editEntry(phone, { body: 'From the phone' });
    await editEntry(laptop, { body: 'From the laptop' });
  }

  testInBothOrders('edits of different fields are both kept', async (syncBoth) => {
    await editEntry(phone, { title: 'Ridge walk' });
    await editEntry(laptop, { body: 'Cold' });
    await syncBoth();

    expect(listRows(phone, 'entries')).toMatchObject([{ title: 'Ridge walk', body: 'Cold' }]);
  });

  testInBothOrders('the newer edit of one field wins', async (syncBoth) => {
    await editEntry(laptop, { title: 'Newer' });
    await editEntry(phone, { title: 'Older' });
    await syncBoth();

    expect(listValues(phone, 'entries', 'title')).toEqual(['Newer']);
  });

  test('a later edit replaces the text even on a device whose clock is behind', async () => {
    await editEntry(laptop, { body: 'First' });
    await syncDevices(laptop, phone);
    await editEntry(phone, { body: 'Second' });
    await syncDevices(phone, laptop);

    expect(listValues(laptop, 'entries', 'body')).toEqual(['Second']);
  });

  testInBothOrders('two edits of the body keep both texts', async (syncBoth) => {
    await editBodyOnBoth();
    await syncBoth();

    expect(listValues(phone, 'entries', 'body')).toEqual([
      `From the laptop${CONFLICT_SEPARATOR}From the phone`,
    ]);
  });

  test('both devices list the entry as a conflict', async () => {
    await editBodyOnBoth();
    await syncDevices(phone, laptop);

    for (const { database } of [phone, laptop]) {
      expect(await database.read(listConflicts)).toEqual([
        { kind: 'entry', id: entry.id, title: 'Walk' },
      ]);
    }
  });

  test('a conflict that one device tidies leaves the list of the other', async () => {
    await editBodyOnBoth();
    await syncDevices(phone, laptop);
    await editEntry(phone, { body: 'Tidied' });
    await syncDevices(phone, laptop);

    expect(await laptop.database.read(listConflicts)).toEqual([]);
  });

  test.each(['isHidden', 'isBlurred'])(
    'a conflict in an entry with %s is not listed',
    async (flag) => {
      await editEntry(phone, { [flag]: 1 });
      await editBodyOnBoth();
      await syncDevices(phone, laptop);

      expect(await laptop.database.read(listConflicts)).toEqual([]);
    },
  );
});

describe('deletions', () => {
  let checklist, items;
  beforeEach(async () => {
    checklist = await addChecklist(phone, { lines: ['Tent', 'Stove'] });
    items = listRows(phone, 'checklistItems');
    await syncDevices(phone, laptop);
  });

  const getLines = () => formatLines(listRows(laptop, 'checklistItems'));

  test('a deletion removes the entry and its parts everywhere', async () => {
    await deleteEntry(laptop, checklist.id);
    await syncDevices(laptop, phone);

    expect(dumpJournal(phone)).toMatchObject({ entries: [], checklistItems: [] });
  });

  testInBothOrders('an edit beats a newer deletion, and keeps the parts', async (syncBoth) => {
    await updateRow(phone, 'entries', checklist.id, { title: 'Camping' });
    await deleteEntry(laptop, checklist.id);
    await syncBoth();

    expect(listValues(laptop, 'entries', 'title')).toEqual(['Camping']);
    expect(getLines()).toEqual(['Tent', 'Stove']);
  });

  testInBothOrders('a ticked item keeps its deleted checklist whole', async (syncBoth) => {
    await updateRow(phone, 'checklistItems', items[0].id, { completedAt: 1 });
    await deleteEntry(laptop, checklist.id);
    await syncBoth();

    expect(getLines()).toEqual(['[x] Tent', 'Stove']);
  });

  testInBothOrders('a new reply keeps its deleted entry', async (syncBoth) => {
    await phone.database.write((writer) =>
      addReply(writer, { entryId: checklist.id, body: 'Pegs' }),
    );
    await deleteEntry(laptop, checklist.id);
    await syncBoth();

    expect(listValues(laptop, 'replies', 'body')).toEqual(['Pegs']);
  });

  testInBothOrders(
    'an item that was removed before the deletion stays removed',
    async (syncBoth) => {
      await updateRow(phone, 'entries', checklist.id, { title: 'Camping' });
      await laptop.database.write((writer) => writer.deleteRows('checklistItems', [items[0].id]));
      await deleteEntry(laptop, checklist.id);
      await syncBoth();

      expect(getLines()).toEqual(['Stove']);
    },
  );

  testInBothOrders('an entry that came back can be deleted for good', async (syncBoth) => {
    await updateRow(phone, 'entries', checklist.id, { title: 'Camping' });
    await deleteEntry(laptop, checklist.id);
    await syncBoth();
    await deleteEntry(laptop, checklist.id);
    await syncDevices(laptop, await createDevice(target), phone);

    expect(listRows(phone, 'entries')).toEqual([]);
  });

  test('an entry that two edits brought back stays deleted when a device joins', async () => {
    const tablet = await createDevice(target);
    await syncJournal(tablet);
    await deleteEntry(laptop, checklist.id);
    await updateRow(phone, 'checklistItems', items[0].id, { completedAt: 1 });
    await updateRow(tablet, 'checklistItems', items[1].id, { completedAt: 1 });
    const [deletion, phoneEdit, tabletEdit] = await Promise.all(
      [laptop, phone, tablet].map(readStates),
    );
    await mergeInOrder(laptop, phoneEdit, tabletEdit);
    await deleteEntry(laptop, checklist.id);

    const newDevice = await createDevice(target);
    await mergeInOrder(newDevice, deletion, tabletEdit, phoneEdit);
    await syncDevices(laptop, newDevice, tablet, phone);
    expect(listRows(phone, 'entries')).toEqual([]);
  });

  test('a deleted item stays deleted when a device joins after its list was deleted and hidden', async () => {
    await deleteEntry(laptop, checklist.id);
    await syncJournal(laptop);
    await updateRow(phone, 'entries', checklist.id, { isHidden: 1 });
    await phone.database.write((writer) => writer.deleteRows('checklistItems', [items[0].id]));
    await syncDevices(phone, laptop);

    await syncDevices(await createDevice(target), phone, laptop);
    expect(listValues(phone, 'checklistItems', 'id')).not.toContain(items[0].id);
  });

  testInBothOrders('crossing moves make no cycle', async (syncBoth) => {
    await updateRow(phone, 'checklistItems', items[0].id, { parentItemId: items[1].id });
    await updateRow(laptop, 'checklistItems', items[1].id, { parentItemId: items[0].id });
    await syncBoth();

    expect(listValues(phone, 'checklistItems', 'parentItemId')).toEqual([items[1].id, null]);
  });
});

describe('rows that others refer to', () => {
  const addRow = ({ database }, row) => database.write((writer) => insertDocuments(writer, [row]));

  testInBothOrders('a new row keeps its deleted table and the fields', async (syncBoth) => {
    const { table, row } = await buildWeightRow(phone);
    await syncDevices(phone, laptop);
    await addRow(phone, row);
    await deleteTable(laptop.database, table.id);
    await syncBoth();

    expect(listValues(laptop, 'customTables', 'id')).toEqual([table.id]);
    expect(listRows(laptop, 'tableFields')).toHaveLength(table.fields.length);
  });

  test('a table that was deleted with its rows stays deleted when a device joins', async () => {
    const { table, row } = await buildWeightRow(phone);
    await syncDevices(phone, laptop);
    await addRow(laptop, row);
    await syncDevices(laptop, phone);
    await deleteTable(phone.database, table.id);
    await syncDevices(phone, await createDevice(target), laptop);

    expect(dumpJournal(laptop)).toMatchObject({ customTables: [], tableFields: [], entries: [] });
  });

  testInBothOrders('a new meal keeps its deleted person', async (syncBoth) => {
    const personId = await addPerson(phone, { name: 'Child' });
    await syncDevices(phone, laptop);
    await addMeal(phone, [buildQuickDish('Soup', 300, { [personId]: 1 })]);
    await laptop.database.write((writer) => deletePerson(writer, personId));
    await syncBoth();

    expect(listValues(laptop, 'persons', 'name')).toEqual(['Child']);
  });

  testInBothOrders(
    'a planned meal gets the figures of a food edited elsewhere',
    async (syncBoth) => {
      const oats = await storeFood(phone, { name: 'Oats', per100g: buildNutrition(400) });
      await syncDevices(phone, laptop);
      await addMeal(phone, [buildDish(createFoodDish(oats), 100)]);
      await storeFood(laptop, { ...oats, per100g: buildNutrition(380) });
      await syncBoth();

      expect(listValues(laptop, 'dishes', 'kcal')).toEqual([380]);
    },
  );
});

describe('tags', () => {
  test('a tag that two devices create is one tag', async () => {
    await phone.database.write((writer) => saveTag(writer, { label: '#travel' }));
    await laptop.database.write((writer) => saveTag(writer, { label: '#Travel' }));
    await syncDevices(phone, laptop);

    expect(listValues(phone, 'tags', 'label')).toEqual(['#Travel']);
  });

  test('a tag that two devices add to one entry is shown once', async () => {
    const { id: entryId } = await addEntry(phone);
    await syncDevices(phone, laptop);
    for (const { database, generateId } of [phone, laptop]) {
      const chip = { id: generateId(), entryId, label: '#travel' };
      await database.write((writer) => writer.insertRows('entryTags', [chip]));
    }
    await syncDevices(phone, laptop);

    const tagsByEntry = await phone.database.read((reader) => getTagsByEntry(reader, [entryId]));
    expect(tagsByEntry.get(entryId)).toHaveLength(1);
  });
});

describe('routines', () => {
  const RUN_DAY = '2027-01-08';
  let run;
  beforeEach(async () => {
    await addRoutine(phone, {}, buildChecklist(phone, 'Stretch\nWater'));
    await syncDevices(phone, laptop);
    [run] = await runRoutinesAt(phone, RUN_DAY);
  });

  testInBothOrders('an entry that both devices make is one, with its parts', async (syncBoth) => {
    await runRoutinesAt(laptop, RUN_DAY);
    await syncBoth();

    expect(listRows(phone, 'entries')).toHaveLength(1);
    expect(formatLines(listRows(phone, 'checklistItems'))).toEqual(['Stretch', 'Water']);
  });

  testInBothOrders('a late device does not undo an edit', async (syncBoth) => {
    await updateRow(phone, 'entries', run.entry.id, { title: 'Done early', body: 'Felt good' });
    await runRoutinesAt(laptop, RUN_DAY, '23:00');
    await syncBoth();

    expect(listRows(laptop, 'entries')).toMatchObject([{ title: 'Done early', body: 'Felt good' }]);
  });

  testInBothOrders(
    'a late device does not undo a deletion, even with a new part',
    async (syncBoth) => {
      await deleteEntry(phone, run.entry.id);
      await runRoutinesAt(laptop, RUN_DAY, '23:00');
      const newItem = { ...run.checklistItems[0], id: 'from-a-newer-template' };
      await laptop.database.write((writer) =>
        writer.withLowestClock().insertRows('checklistItems', [newItem]),
      );
      await syncBoth();

      expect(dumpJournal(laptop)).toMatchObject({ entries: [], checklistItems: [] });
    },
  );

  test('a device that has pulled the deletion does not make the entry', async () => {
    await deleteEntry(phone, run.entry.id);
    await syncJournal(phone);
    await syncJournal(laptop);

    expect(await runRoutinesAt(laptop, RUN_DAY)).toEqual([]);
  });
});
