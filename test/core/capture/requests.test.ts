import { readFileSync } from 'node:fs';

import { HOUR_MS } from '@/core/time/clock';

import { TEST_DAY, TEST_TIME } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import {
  addWeightTable,
  processAllItems,
  queueAssistantRequest,
  readPendingCaptures,
  selectColumn,
} from '../../support/capture';
import { addChecklist } from '../../support/checklists';

let services, groceries;
beforeEach(async () => {
  services = await createTestServices();
  groceries = await addChecklist(services, { title: 'Groceries', lines: [] });
  await addWeightTable(services);
});

async function sendRequest(action, parameters) {
  queueAssistantRequest(services, action, parameters);
  const [outcome] = await processAllItems(services);
  return outcome;
}

function getEntryRow(entryId) {
  return services.connection.prepare('select * from entries where id = ?').get(entryId);
}

const listItemTexts = () => selectColumn(services, 'checklistItems', 'text');

describe('entries', () => {
  test('a journal entry has its title and text', async () => {
    const { entryId } = await sendRequest('entry', {
      kind: 'Journal',
      title: 'Dawn',
      text: 'Cold',
    });

    expect(getEntryRow(entryId)).toMatchObject({
      contentKind: 'journal',
      title: 'Dawn',
      body: 'Cold',
    });
  });

  test('an entry is dated when it was dictated, not when the app next opens', async () => {
    queueAssistantRequest(services, 'entry', { text: 'Call Ana' });
    services.clock.advanceTime(30 * HOUR_MS);
    const [{ entryId }] = await processAllItems(services);

    expect(getEntryRow(entryId)).toMatchObject({ day: TEST_DAY, time: TEST_TIME });
  });

  test('a new checklist has an item for each line', async () => {
    await sendRequest('entry', { kind: 'checklist', text: 'Tent\nStove' });

    expect(listItemTexts()).toEqual(['Tent', 'Stove']);
  });

  test('a dictated note without text asks for the editor', async () => {
    expect(await sendRequest('entry', { text: '' })).toEqual({ type: 'editorRequested' });
  });
});

describe('checklist items', () => {
  test.each(['groceries', ' GROCERIES. ', 'Grocéries'])('%j names the checklist', async (name) => {
    expect(await sendRequest('items', { checklist: name, text: 'Milk\nEggs' })).toMatchObject({
      entryId: groceries.id,
      message: 'Added 2 items to “Groceries”',
    });
  });

  test('of two checklists with one name, the newer gets the items', async () => {
    services.clock.advanceTime(HOUR_MS);
    const newerList = await addChecklist(services, { title: 'Groceries', lines: [], startAt: 0 });
    const { entryId } = await sendRequest('items', { checklist: 'Groceries', text: 'Milk' });

    expect(entryId).toBe(newerList.id);
  });

  test.each(['isHidden', 'isBlurred'])('a name does not find a list that %s', async (flag) => {
    await addChecklist(services, { title: 'Gifts', lines: [], [flag]: 1 });
    await sendRequest('items', { checklist: 'Gifts', text: 'Scarf' });

    expect(listItemTexts()).toEqual([]);
  });

  test.each(['isHidden', 'isBlurred'])('an id reaches a list that %s, unnamed', async (flag) => {
    const { id } = await addChecklist(services, { title: 'Gifts', lines: [], [flag]: 1 });
    const { message } = await sendRequest('items', { checklist: id, text: 'Scarf' });

    expect(message).toBe('Added 1 item to a checklist');
  });
});

describe('table rows', () => {
  test.each([
    [{ value: '72,5', field: '' }, [72.5]],
    [{ value: 'Gym', field: 'Place' }, ['Gym']],
    [{ 'field.body weight': '72.5', 'field.place': 'Gym' }, [72.5, 'Gym']],
    [{ 'field.body_weight': '72.5', 'field.place': '' }, [72.5]],
  ])('%j logs %j', async (parameters, expectedValues) => {
    await sendRequest('row', { table: 'weight', ...parameters });

    expect(selectColumn(services, 'cells', 'value')).toEqual(expectedValues);
  });
});

test.each([
  ['photo', { text: 'a' }, 'must begin with add/entry'],
  ['entry', { txet: 'a' }, '“txet” is not a part'],
  ['entry', { kind: 'poem', text: 'a' }, 'must be note, journal or checklist'],
  ['entry', { title: 'a'.repeat(1_001) }, 'A title can have up to'],
  ['items', { text: 'Milk' }, 'does not say which checklist'],
  ['items', { checklist: 'Groceries', text: ' ' }, 'no items to add'],
  ['items', { checklist: crypto.randomUUID(), text: 'Milk' }, 'That checklist no longer exists'],
  ['row', { table: 'Sleep', value: '8' }, 'no table named “Sleep”'],
  ['row', { table: 'Weight', value: 'heavy' }, 'Body weight:'],
  ['row', { table: 'Weight', 'field.height': '180' }, 'no field “height”'],
])('invalid request %# is kept with its cause', async (action, parameters, cause) => {
  await sendRequest(action, parameters);

  expect(await readPendingCaptures(services)).toMatchObject([
    { request: { action, parameters }, errorMessage: expect.stringContaining(cause) },
  ]);
});

describe('delivery', () => {
  const queueItem = (text) =>
    queueAssistantRequest(services, 'items', { checklist: 'Groceries', text });

  test('requests are applied in order of arrival, however the inbox lists them', async () => {
    queueItem('Second');
    services.clock.advanceTime(-1);
    queueItem('First');
    await processAllItems(services);

    expect(listItemTexts()).toEqual(['First', 'Second']);
  });

  test('a crash before the commit keeps the request', async () => {
    queueItem('Milk');
    jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    const [firstOutcome] = await processAllItems(services);
    await processAllItems(services);

    expect(firstOutcome.type).toBe('error');
    expect(listItemTexts()).toEqual(['Milk']);
  });

  test('a crash after the commit does not repeat the request', async () => {
    queueItem('Milk');
    jest.spyOn(services.captureInbox, 'removeItem').mockRejectedValueOnce(new Error('Terminated'));
    await processAllItems(services);
    await processAllItems(services);

    expect(listItemTexts()).toEqual(['Milk']);
    expect(services.captureInbox.items.size).toBe(0);
  });

  test('two windows that read the inbox together apply a request once', async () => {
    queueItem('Milk');
    await Promise.all([processAllItems(services), processAllItems(services)]);

    expect(listItemTexts()).toEqual(['Milk']);
  });

  test.each(['', '{"source":"share"}'])('the unreadable item %j is reported', async (json) => {
    services.captureInbox.items.set('partial', { id: 'partial', json, getFile: () => null });
    await processAllItems(services);

    const [{ errorMessage }] = await readPendingCaptures(services);
    expect(errorMessage).toContain('cut short');
  });
});

test('the request of each App Intent in the Swift source is accepted', async () => {
  const swiftValues = {
    text: 'Call Ana',
    checklist: 'Groceries',
    items: 'Milk',
    table: 'Weight',
    value: '72',
    field: '',
  };
  const source = readFileSync('native/modules/CaptureIntents.swift', 'utf8');
  for (const [, action, dictionary] of source.matchAll(
    /action: "(\w+)",\s+parameters: \[(.*)\]/g,
  )) {
    const pairs = [...dictionary.matchAll(/"(\w+)": (?:"(\w+)"|(\w+))/g)].map(
      ([, name, literal, variable]) => [name, literal ?? swiftValues[variable]],
    );
    queueAssistantRequest(services, action, Object.fromEntries(pairs));
  }

  expect((await processAllItems(services)).map(({ message }) => message)).toEqual([
    'Added a note',
    'Added a journal entry',
    'Added 1 item to “Groceries”',
    'Added a row to “Weight”',
  ]);
});
