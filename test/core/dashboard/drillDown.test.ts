import fc from 'fast-check';

import { getReport } from '@/core/dashboard/report';
import { getWidgetData } from '@/core/dashboard/widgetData';
import { createWidget, normalizeWidget } from '@/core/dashboard/widgets';
import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { getDocument } from '@/core/entries/entryDocument';
import { saveEdit } from '@/core/entries/saveEdit';
import { createRowDocument } from '@/core/tables/rowDocument';
import { toRowFilter } from '@/core/tables/rowFilter';
import { addDays } from '@/core/time/days';

import { TEST_DAY } from '../../fakes/fakeClock';
import { createTestServices } from '../../fakes/testServices';
import { PROPERTY_OPTIONS } from '../../support/properties';
import { addTable, listRows, RUNS } from '../../support/tables';

const ENTRY_IDS = Array.from({ length: 20 }, (_, index) => `row ${index}`);

const dayArbitrary = fc
  .oneof(fc.integer({ min: -4, max: 1 }), fc.integer({ min: -70, max: 5 }))
  .map((offset) => addDays(TEST_DAY, offset));
const flagArbitrary = fc.constantFrom(0, 0, 0, 0, 1);
const viewerArbitrary = fc.record({
  canSeeHidden: fc.boolean(),
  revealedEntryIds: fc.subarray(ENTRY_IDS),
});

/** Each step writes the row with `id`, or deletes it if `row` is null. */
function createStepsArbitrary({ fields: [distance, surface, raced] }) {
  const entry = fc.record({
    day: dayArbitrary,
    isHidden: flagArbitrary,
    isBlurred: flagArbitrary,
    isPending: flagArbitrary,
  });
  const values = fc.record(
    {
      [distance.id]: fc.integer({ min: -50, max: 50 }),
      [surface.id]: fc.constantFrom(...surface.choices.map(({ id }) => id)),
      [raced.id]: fc.constantFrom('yes', 'no'),
    },
    { requiredKeys: [] },
  );
  const row = fc.option(fc.record({ entry, values }, { requiredKeys: [] }));
  return fc.array(fc.record({ id: fc.constantFrom(...ENTRY_IDS), row }), {
    minLength: 25,
    maxLength: 40,
  });
}

function createViewArbitrary({ fields }) {
  return fc.record({
    settings: fc.record({
      operation: fc.constantFrom('count', 'count', 'sum', 'average', 'trend'),
      period: fc.constantFrom('all', 'day', 'week', 'month'),
      fieldId: fc.constantFrom(null, ...fields.slice(0, 3).map(({ id }) => id)),
    }),
    offset: fc.constantFrom(0, 0, 1),
    firstWeekday: fc.nat(6),
    range: fc.record({ firstDay: dayArbitrary, lastDay: dayArbitrary }, { requiredKeys: [] }),
  });
}

/** Replaces the table's rows, and returns them as plain objects. */
async function applySteps({ database }, table, steps) {
  await database.write((writer) => deleteEntries(writer, ENTRY_IDS));
  const rowsById = new Map();
  for (const { id, row } of steps) {
    if (row)
      rowsById.set(id, { id, entry: { day: TEST_DAY }, values: {}, ...rowsById.get(id), ...row });
    else rowsById.delete(id);
    await database.write(
      (writer) => (row ? writeRow(writer, table, rowsById.get(id)) : deleteEntries(writer, [id])),
      { viewer: UNRESTRICTED_VIEWER },
    );
  }
  return [...rowsById.values()];
}

async function writeRow(writer, table, { id, entry, values }) {
  const document = createRowDocument(id, writer.now, { ...entry, tableId: table.id }, values);
  await saveEdit(writer, { base: (await getDocument(writer, id)) ?? document, document });
}

/** Every figure of one widget and one report. */
async function listFigures(reader, table, { settings, offset, firstWeekday, range }) {
  const widget = normalizeWidget({ ...createWidget('widget', table.id), ...settings }, table);
  const { content } = await getWidgetData(
    reader,
    { widget, table, offset },
    { today: TEST_DAY, firstWeekday },
  );
  const { sections } = await getReport(reader, table, { range, firstWeekday });
  return [content, ...sections]
    .flatMap(({ figure, streak, series, recentDays, breakdown }) => [
      figure,
      streak,
      series?.figures,
      recentDays?.figures,
      breakdown,
    ])
    .flat()
    .filter(Boolean);
}

function isBehindFigure({ id, entry, values }, scope, viewer) {
  const { firstDay = entry.day, lastDay = entry.day, fieldId, category } = scope;
  const isOpen =
    (!entry.isHidden || viewer.canSeeHidden) &&
    (!entry.isBlurred || viewer.revealedEntryIds.includes(id));
  const hasValue = !fieldId || (category ? values[fieldId] === category : fieldId in values);
  return isOpen && !entry.isPending && hasValue && entry.day >= firstDay && entry.day <= lastDay;
}

test('every number, bar and point opens exactly the entries behind it', async () => {
  const services = await createTestServices();
  const table = await addTable(services, RUNS);
  const distanceId = table.fields[0].id;
  let checkedRowCount = 0;

  async function checkFigures(steps, view, viewer) {
    const rows = await applySteps(services, table, steps);
    const figures = await services.database.read((reader) => listFigures(reader, table, view), {
      viewer,
    });

    for (const { scope, label, ...figure } of figures) {
      const expectedRows = rows.filter((row) => isBehindFigure(row, scope, viewer));
      const expectedSum =
        scope.fieldId === distanceId
          ? expectedRows.reduce((sum, { values }) => sum + values[distanceId], 0)
          : 0;
      const listedRows = await listRows(services, toRowFilter(scope), { viewer, limit: 50 });

      expect(listedRows.map(({ entry }) => entry.id).sort()).toEqual(
        expectedRows.map(({ id }) => id).sort(),
      );
      expect({
        rowCount: expectedRows.length,
        valueSum: expectedSum,
        dayCount: new Set(expectedRows.map(({ entry }) => entry.day)).size,
      }).toMatchObject(figure);
      checkedRowCount += listedRows.length;
    }
  }

  await fc.assert(
    fc.asyncProperty(
      createStepsArbitrary(table),
      createViewArbitrary(table),
      viewerArbitrary,
      checkFigures,
    ),
    { ...PROPERTY_OPTIONS, numRuns: 25 },
  );
  expect(checkedRowCount).toBeGreaterThan(300);
}, 120_000);
