import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { runImport } from '@/core/tables/csv/runImport';
import { deleteTable } from '@/core/tables/deleteTable';
import { saveTable } from '@/core/tables/saveTable';
import { createField, getTable } from '@/core/tables/tables';

import { createTestServices } from '../../fakes/testServices';
import { addRow, addTable, addWidget, listRowTexts, RUNS } from '../../support/tables';

let services, table, distance, surface, raced, remark;
beforeEach(async () => {
  services = await createTestServices();
  table = await addTable(services, RUNS);
  [distance, surface, raced, , remark] = table.fields;
});

function saveFields(fields, options) {
  return services.database.write((writer) =>
    saveTable(writer, { table: { ...table, fields }, ...options }),
  );
}

function updateField(field, values, options) {
  return saveFields(
    table.fields.map((other) => (other === field ? { ...field, ...values } : other)),
    options,
  );
}

async function getStoredField({ id }) {
  const { fields } = await services.database.read((reader) => getTable(reader, table.id));
  return fields.find((field) => field.id === id);
}

async function addValues(field, texts, entryValues) {
  for (const text of texts) await addRow(services, table, { [field.key]: text }, entryValues);
}

async function listValues(field) {
  const rows = await listRowTexts(services, table.id, { viewer: UNRESTRICTED_VIEWER });
  return rows.map((texts) => texts[table.fields.indexOf(field)]);
}

describe('keys', () => {
  test('are derived from the labels', () => {
    expect(table.fields.map(({ key }) => key)).toEqual([
      'distance',
      'surface',
      'raced',
      'shoes_bought',
      'remark',
    ]);
  });

  test('are numbered if two labels give the same one', async () => {
    const field = createField(services.generateId(), { label: 'Distance?' });
    await saveFields([field, ...table.fields]);

    expect((await getStoredField(field)).key).toBe('distance_2');
  });

  test('cannot be typed twice in one table', async () => {
    await expect(updateField(surface, { key: ' Distance ' })).rejects.toThrow(
      'Another field has the key “distance”.',
    );
  });

  test('stay when a field is renamed', async () => {
    await updateField(distance, { label: 'Length' });

    expect(await getStoredField(distance)).toMatchObject({ label: 'Length', key: 'distance' });
  });
});

test('two tables cannot have one name', async () => {
  await expect(addTable(services, { ...RUNS, name: 'runs' })).rejects.toThrow(
    'Another table has this name.',
  );
});

test('renaming and reordering fields and choices keeps their values', async () => {
  await addRow(services, table, { distance: '5', surface: 'Trail' });
  const [trail, road] = surface.choices;
  await saveFields([
    { ...surface, choices: [road, { ...trail, label: 'Forest' }] },
    { ...distance, label: 'Length' },
  ]);

  expect(await listRowTexts(services, table.id)).toEqual([['Forest', '5']]);
});

describe('a change that would lose values', () => {
  test('counts those of a deleted field, hidden ones included', async () => {
    await addValues(distance, ['5']);
    await addValues(distance, ['6'], { isHidden: 1 });

    expect((await saveFields([surface])).losses).toEqual([
      { fieldLabel: 'Distance', cause: 'fieldDeleted', valueCount: 2 },
    ]);
  });

  test('counts those of a deleted choice', async () => {
    await addValues(surface, ['Trail', 'Road', 'Road']);

    expect((await updateField(surface, { choices: [surface.choices[0]] })).losses).toEqual([
      { fieldLabel: 'Surface', cause: 'choiceDeleted', valueCount: 2 },
    ]);
  });

  test('writes nothing until the count is accepted', async () => {
    await addValues(remark, ['12,5', 'windy', 'wet']);
    const result = await updateField(remark, { type: 'number' }, { acceptedLostCount: 1 });

    expect(result).toMatchObject({ status: 'needsConfirmation', lostCount: 2 });
    expect(await listValues(remark)).toEqual(['12,5', 'windy', 'wet']);
  });

  test('converts the values that fit once it is accepted', async () => {
    await addValues(remark, ['12,5', 'windy', '3 km']);
    await updateField(remark, { type: 'number', unit: 'km' }, { acceptedLostCount: 1 });

    expect(await listValues(remark)).toEqual(['12.5', '', '3']);
  });
});

describe('a change of type', () => {
  test('from number to text keeps the unit', async () => {
    await addValues(distance, ['5.5']);
    await updateField(distance, { type: 'text' });

    expect(await listValues(distance)).toEqual(['5.5 km']);
  });

  test('from yes/no to number gives 1 and 0', async () => {
    await addValues(raced, ['yes', 'no']);
    await updateField(raced, { type: 'number' });

    expect(await listValues(raced)).toEqual(['1', '0']);
  });

  test('from text to choice makes a choice of each value', async () => {
    await addValues(remark, ['Wet', 'Dry', 'wet']);
    await updateField(remark, { type: 'choice' });

    expect(await listValues(remark)).toEqual(['Wet', 'Dry', 'Wet']);
  });

  test('never makes a choice of a hidden value', async () => {
    await addValues(remark, ['Wet']);
    await addValues(remark, ['Secret'], { isHidden: 1 });
    await updateField(remark, { type: 'choice' }, { acceptedLostCount: 1 });

    expect((await getStoredField(remark)).choices.map(({ label }) => label)).toEqual(['Wet']);
  });
});

test('deleting a table leaves none of its data', async () => {
  const rows = Array(260).fill({ entry: {}, values: { [distance.id]: 5 } });
  await runImport(services.database, { table, rows });
  await addValues(distance, ['6'], { isHidden: 1 });
  await addWidget(services, table, { operation: 'sum' });
  await deleteTable(services.database, table.id);

  const tableNames = [
    'entries',
    'cells',
    'customTables',
    'tableFields',
    'fieldChoices',
    'dashboardWidgets',
    'rowTotals',
  ];
  expect(
    tableNames.filter((name) => services.connection.prepare(`select 1 from ${name}`).get()),
  ).toEqual([]);
});
