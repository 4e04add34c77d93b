import { formatAggregate } from '@/core/tables/formatCell';
import {
  createRowDocument,
  parseRowDocument,
  prepareRowDocument,
  setCellValue,
  toPendingRow,
} from '@/core/tables/rowDocument';
import { getRowTexts } from '@/core/tables/rowText';
import { createFormatter } from '@/core/time/formatter';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import { addRow, addTable, listRows, listRowTexts, RUNS } from '../../support/tables';

let services, table, distance, surface, remark;
beforeEach(async () => {
  services = await createTestServices();
  table = await addTable(services, RUNS);
  [distance, surface, , , remark] = table.fields;
});

const createEmptyRow = () => createRowDocument('row', 0, { tableId: table.id });
const prepareRow = (document) =>
  services.database.read((reader) => prepareRowDocument(reader, document));

async function listMatches(condition) {
  const rows = await listRows(services, { tableId: table.id, conditions: [condition] });
  return rows.map(({ values }) => values[condition.fieldId]);
}

describe('a row from typed text', () => {
  test('takes fields by key or label, and values as people type them', async () => {
    await addRow(services, table, {
      distance: '-5,5 KM',
      SURFACE: 'road',
      raced: 'Y',
      'Shoes bought': '3rd March 2026',
      remark: ' Windy ',
    });

    expect(await listRowTexts(services, table.id)).toEqual([
      ['-5.5', 'Road', 'Yes', '2026-03-03', 'Windy'],
    ]);
  });

  test.each([
    [{ distance: 'far' }, 'Distance: Enter a number.'],
    [{ distance: '5 mi' }, 'Distance: Enter a number.'],
    [{ surface: 'Sand' }, 'Surface: Choose one of Trail, Road.'],
    [{ raced: 'maybe' }, 'Raced: Enter yes or no.'],
    [{ shoes_bought: '01/02/2026' }, 'Shoes bought: Enter a date such as'],
    [{ pace: '5' }, '“Runs” has no field “pace”.'],
    [{ distance: ' ' }, 'needs at least one value'],
  ])('refuses %j', (texts, expectedMessage) => {
    expect(() => parseRowDocument(table, texts, { entryId: 'row', now: 0 })).toThrow(
      expectedMessage,
    );
  });
});

describe('saving a row', () => {
  test('refuses text in a number field', async () => {
    await expect(prepareRow(setCellValue(createEmptyRow(), distance.id, 'far'))).rejects.toThrow(
      'Distance: Enter a number.',
    );
  });

  test.each(['1,000', '1.000'])('names the cause when the form found %s unclear', async (text) => {
    await expect(prepareRow(setCellValue(createEmptyRow(), distance.id, text))).rejects.toThrow(
      `Distance: ${text} is unclear.`,
    );
  });

  test('drops the cells of fields that the table lacks', async () => {
    expect((await prepareRow(setCellValue(createEmptyRow(), 'deleted field', 5))).cells).toEqual(
      [],
    );
  });

  test('keeps it pending until it has a value', async () => {
    const pendingRow = toPendingRow(createEmptyRow());

    expect((await prepareRow(pendingRow)).entry.isPending).toBe(1);
    expect((await prepareRow(setCellValue(pendingRow, distance.id, 0))).entry.isPending).toBe(0);
  });
});

test('only open rows have a text', async () => {
  const entryIds = [
    await addRow(services, table, { distance: '5', surface: 'Road' }),
    await addRow(services, table, { distance: '6' }, { isBlurred: 1 }),
  ];
  const texts = await services.database.read((reader) => getRowTexts(reader, entryIds));

  expect([...texts.values()]).toEqual(['Runs\nDistance: 5 km\nSurface: Road']);
});

describe('sorting', () => {
  test.each([
    ['asc', [-1, 0, 9, 9, 10, undefined, undefined]],
    ['desc', [10, 9, 9, 0, -1, undefined, undefined]],
  ])('%s puts blank and blurred values last', async (direction, expectedValues) => {
    for (const text of ['9', '', '10', '-1', '9', '0'])
      await addRow(services, table, { distance: text, raced: 'no' });
    await addRow(services, table, { distance: '5' }, { isBlurred: 1 });
    const rows = await listRows(
      services,
      { tableId: table.id },
      { sort: { field: distance, direction } },
    );

    expect(rows.map(({ values }) => values[distance.id])).toEqual(expectedValues);
  });

  test.each(['asc', 'desc'])(
    '%s pages through many rows with ties, hidden rows and blanks',
    async (direction) => {
      const distances = Array.from({ length: 120 }, (_, index) => (index * 37) % 50);
      for (const value of distances) await addRow(services, table, { distance: String(value) });
      for (const text of ['0', '25', '49'])
        await addRow(services, table, { distance: text }, { isHidden: 1 });
      for (const text of ['0', '49'])
        await addRow(services, table, { distance: text }, { isBlurred: 1 });
      const rows = await listRows(
        services,
        { tableId: table.id },
        { sort: { field: distance, direction }, limit: 2 },
      );

      const sign = direction === 'asc' ? 1 : -1;
      const sortedDistances = distances.sort((left, right) => sign * (left - right));
      expect(rows.map(({ values }) => values[distance.id])).toEqual([
        ...sortedDistances,
        undefined,
        undefined,
      ]);
    },
  );

  test('follows the order of the choices', async () => {
    for (const label of ['Road', 'Trail']) await addRow(services, table, { surface: label });
    const rows = await listRowTexts(services, table.id, {
      sort: { field: surface, direction: 'asc' },
    });

    expect(rows.map((texts) => texts[1])).toEqual(['Trail', 'Road']);
  });
});

describe('filtering', () => {
  test('includes both bounds of a range', async () => {
    for (const text of ['-1', '0', '5', '5.1']) await addRow(services, table, { distance: text });

    expect(await listMatches({ fieldId: distance.id, min: 0, max: 5 })).toEqual([0, 5]);
  });

  test.each([
    ['ÄRGER', ['Viel ärger']],
    ['*[', ['5*[x]']],
    ['?', []],
  ])('finds %s literally and in any letter case', async (contains, expectedValues) => {
    for (const text of ['Viel ärger', '5*[x]']) await addRow(services, table, { remark: text });

    expect(await listMatches({ fieldId: remark.id, contains })).toEqual(expectedValues);
  });

  test('cannot probe a blurred value', async () => {
    await addRow(services, table, { distance: '5' }, { isBlurred: 1 });

    expect(await listMatches({ fieldId: distance.id, min: 4 })).toEqual([]);
  });
});

test.each([
  [71.3333, 'kg', '71.33 kg'],
  [0.001234, '', '0.00123'],
  [0.3 - 0.1 - 0.2, '', '0'],
  [1184.2, '€', '1,184.20 €'],
  [-3, '$', '-$3'],
])('the aggregate %d %s reads as %s', (value, unit, expectedText) => {
  const formatter = createFormatter({
    languageTag: 'en-GB',
    uses24HourClock: true,
    today: TEST_DAY,
  });

  expect(formatAggregate(value, unit, formatter)).toBe(expectedText);
});
