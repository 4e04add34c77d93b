import { getFigureValue } from '@/core/dashboard/figures';
import { getReport } from '@/core/dashboard/report';
import { getWidgetData } from '@/core/dashboard/widgetData';
import { createWidget, listWidgets, moveWidget, normalizeWidget } from '@/core/dashboard/widgets';
import { DEFAULT_VIEWER } from '@/core/database/transaction';
import { getTable } from '@/core/tables/tables';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import { addRow, addTable, addWidget, RUNS } from '../../support/tables';

const SUNDAY = 0;
const MONDAY = 1;

let services, table;
beforeEach(async () => {
  services = await createTestServices();
  table = await addTable(services, RUNS);
});

async function readWidget(
  values,
  { offset = 0, firstWeekday = MONDAY, viewer = DEFAULT_VIEWER } = {},
) {
  const widget = await addWidget(services, table, values);
  const storedTable = await services.database.read((reader) => getTable(reader, table.id));
  const data = await services.database.read(
    (reader) =>
      getWidgetData(
        reader,
        { widget, table: storedTable, offset },
        { today: TEST_DAY, firstWeekday },
      ),
    { viewer },
  );
  return { ...data, ...data.content };
}

async function readValue(values, options) {
  return getFigureValue((await readWidget(values, options)).figure, values.operation);
}

async function addDistances(distancesByDay) {
  for (const [day, distance] of Object.entries(distancesByDay))
    await addRow(services, table, { distance: String(distance) }, { day });
}

test('a new average covers all time', async () => {
  await addDistances({ '2001-01-01': 70, [TEST_DAY]: 72, '2030-01-01': 74 });

  expect(await readValue({ operation: 'average' })).toBe(72);
});

test('a blank is not a zero', async () => {
  for (const distance of ['6', '0', '']) await addRow(services, table, { distance, raced: 'no' });

  expect(await readValue({ operation: 'average' })).toBe(3);
});

test('a period without rows has no sum', async () => {
  await addDistances({ '2027-01-06': 5 });

  expect(await readValue({ operation: 'sum', period: 'day' })).toBeNull();
});

test.each([
  [MONDAY, 1110],
  [SUNDAY, 111],
])('the week across New Year starts on weekday %d', async (firstWeekday, expectedSum) => {
  await addDistances({ '2026-12-27': 1, '2026-12-28': 10, '2027-01-02': 100, '2027-01-03': 1000 });

  expect(await readValue({ operation: 'sum', period: 'week' }, { offset: 1, firstWeekday })).toBe(
    expectedSum,
  );
});

test('a trend plots averages, and leaves a gap for a period without rows', async () => {
  await addDistances({ '2026-11-30': 2, '2027-01-01': 4, '2027-01-31': 8 });
  const { series, statistic } = await readWidget({ operation: 'trend', period: 'month' });

  expect(series.figures.slice(-3).map((figure) => getFigureValue(figure, statistic))).toEqual([
    2,
    null,
    6,
  ]);
});

test('a trend steps back to the periods just before it', async () => {
  const { span } = await readWidget({ operation: 'trend', period: 'month' }, { offset: 1 });

  expect(span).toEqual({ firstDay: '2025-02-01', lastDay: '2026-01-31' });
});

describe('a streak', () => {
  test('lasts while today has no row yet, and reaches back beyond the period', async () => {
    await addDistances({ '2027-01-03': 1, '2027-01-05': 1, '2027-01-06': 1, '2027-01-08': 1 });

    expect((await readWidget({ operation: 'count', period: 'day' })).streak.dayCount).toBe(2);
  });

  test('ends after a whole day without a row', async () => {
    await addDistances({ '2027-01-04': 1, '2027-01-05': 1 });

    expect((await readWidget({ operation: 'count' })).streak).toBeNull();
  });
});

test('the count of a yes/no field counts the yeses', async () => {
  for (const raced of ['yes', 'no', 'yes']) await addRow(services, table, { raced });

  expect(await readValue({ operation: 'count', fieldId: table.fields[2].id })).toBe(2);
});

test('the count of a choice field has its breakdown', async () => {
  for (const surface of ['Road', 'Trail', 'Road']) await addRow(services, table, { surface });
  const { breakdown } = await readWidget({ operation: 'count', fieldId: table.fields[1].id });

  expect(breakdown).toMatchObject([
    { label: 'Trail', rowCount: 1 },
    { label: 'Road', rowCount: 2 },
  ]);
});

test('a blurred row is reported, and in no figure until it is revealed', async () => {
  const entryId = await addRow(services, table, { distance: '5' }, { isBlurred: 1 });
  const viewer = { ...DEFAULT_VIEWER, revealedEntryIds: [entryId] };

  expect(await readWidget({ operation: 'sum' })).toMatchObject({
    blurredCount: 1,
    figure: { rowCount: 0 },
  });
  expect(await readWidget({ operation: 'sum' }, { viewer })).toMatchObject({
    blurredCount: 0,
    figure: { valueSum: 5 },
  });
});

test('a hidden row is not reported as blurred', async () => {
  await addRow(services, table, { distance: '5' }, { isBlurred: 1, isHidden: 1 });

  expect((await readWidget({ operation: 'sum' })).blurredCount).toBe(0);
});

test('a value that no longer fits its field is a blank', async () => {
  const remark = table.fields[4];
  await addRow(services, table, { remark: 'Windy' });
  await services.database.write((writer) =>
    writer.updateRows('tableFields', [remark.id], { type: 'number' }),
  );

  expect(await readValue({ operation: 'average', fieldId: remark.id })).toBeNull();
});

test('a widget says when its field is no longer a number', async () => {
  expect((await readWidget({ operation: 'sum', fieldId: table.fields[4].id })).type).toBe(
    'missingField',
  );
});

test('a trend takes the first number field and a period', () => {
  const widget = { ...createWidget('widget', table.id), operation: 'trend' };

  expect(normalizeWidget(widget, table)).toMatchObject({
    fieldId: table.fields[0].id,
    period: 'day',
  });
});

test('a widget moves to the given index', async () => {
  for (const operation of ['count', 'sum', 'average'])
    await addWidget(services, table, { id: operation, operation });
  await services.database.write((writer) =>
    moveWidget(writer, { widgetId: 'count', targetIndex: 1 }),
  );

  expect((await services.database.read(listWidgets)).map(({ id }) => id)).toEqual([
    'sum',
    'count',
    'average',
  ]);
});

test("a report's first and last week stop at the ends of its range", async () => {
  await addDistances({ '2026-10-06': 1, '2026-10-07': 10, '2026-12-02': 100, '2026-12-03': 1000 });
  const range = { firstDay: '2026-10-07', lastDay: '2026-12-02' };
  const { sections } = await services.database.read((reader) =>
    getReport(reader, table, { range, firstWeekday: MONDAY }),
  );

  expect(sections[1].series.figures.map(({ valueSum }) => valueSum)).toEqual([
    10, 0, 0, 0, 0, 0, 0, 0, 100,
  ]);
});
