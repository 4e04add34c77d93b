import fc from 'fast-check';

import { DEFAULT_VIEWER } from '@/core/database/transaction';
import { suggestMappings } from '@/core/tables/csv/columns';
import { createCsvFile } from '@/core/tables/csv/exportCsv';
import { planImport, updateMapping } from '@/core/tables/csv/planImport';
import { readSheet } from '@/core/tables/csv/readSheet';
import { runImport } from '@/core/tables/csv/runImport';

import { collectBytes, createMemoryFile } from '../../fakes/fakeFiles';
import { createTestServices } from '../../fakes/testServices';
import { PROPERTY_OPTIONS } from '../../support/properties';
import { addRow, addTable, listRowTexts, RUNS } from '../../support/tables';

let services, runs;
beforeEach(async () => {
  services = await createTestServices();
  runs = await addTable(services, RUNS);
});

async function planCsv(content, { table = runs, editMappings = (mappings) => mappings } = {}) {
  const sheet = await readSheet(createMemoryFile('runs.csv', content));
  return planImport(
    { sheet, table, mappings: editMappings(suggestMappings(sheet, table)) },
    services.generateId,
  );
}

function listDistances({ rows }) {
  return rows.map(({ entry, values }) => [entry.day, values[runs.fields[0].id]]);
}

async function exportCsv({ table = runs, viewer = DEFAULT_VIEWER, decimalSeparator = '.' } = {}) {
  const { content } = createCsvFile(services.database, { table, viewer, decimalSeparator });
  return new TextDecoder().decode(await collectBytes(content));
}

describe('import', () => {
  test.each([
    ['a clean file', 'Date,Distance\n2026-02-01,5.5\n2026-02-13,1200'],
    ['semicolons and decimal commas', 'DATE;distance\r\n01.02.2026;5,5\r\n13.02.2026;1.200'],
    ['day numbers', 'Date,Distance\n46054,5.5\n46066.75,1200'],
    ['tabs and month-first dates', 'Day\tDistance (km)\n2/1/2026\t5.5\n2/13/2026\t1,200'],
    [
      'a title and empty rows',
      '\uFEFFMy runs,\nExported,2026-03-01 by me,\n,\nDate,Distance,Remark\n\n2026-02-01,5.5,a\n2026-02-13,1200,\n,,',
    ],
    [
      'a dated title as wide as the data',
      'Exported,2026-03-01\nDate,Distance\n2026-02-01,5.5\n2026-02-13,1200',
    ],
    ['month names and units', 'sep=,\nDate,Distance\n"Sun, Feb 1st, 2026",5.5 km\n13-Feb-26,1.2E3'],
  ])('reads %s', async (_, content) => {
    const plan = await planCsv(content);

    expect(plan.invalidRows).toEqual([]);
    expect(listDistances(plan)).toEqual([
      ['2026-02-01', 5.5],
      ['2026-02-13', 1200],
    ]);
  });

  test('asks about ambiguous dates before it reads a row', async () => {
    const plan = await planCsv('Date,Distance\n01/02/2026,5');

    expect(plan.rows).toEqual([]);
    expect(plan.unresolvedColumn.ambiguity.readings.map(({ value }) => value)).toEqual([
      '2026-02-01',
      '2026-01-02',
    ]);
  });

  test('reads ambiguous dates in the chosen order', async () => {
    const editMappings = (mappings) => updateMapping(mappings, 0, { target: 'day', format: 'mdy' });

    expect(listDistances(await planCsv('Date,Distance\n01/02/2026,5', { editMappings }))).toEqual([
      ['2026-01-02', 5],
    ]);
  });

  test('asks about an ambiguous thousands separator', async () => {
    const { unresolvedColumn } = await planCsv('Date;Distance\n2026-02-01;1,250');

    expect(unresolvedColumn.ambiguity.readings.map(({ value }) => value)).toEqual([1250, 1.25]);
  });

  test.each([
    ['Date,Distance\n2026-02-01T19:05:30+05:00,5'],
    ['Time,Date,Distance\n7:05 PM,2026-02-01 00:00,5'],
  ])('reads the time in %j', async (content) => {
    expect((await planCsv(content)).rows[0].entry).toEqual({ day: '2026-02-01', time: '19:05' });
  });

  test('names each bad row by its number in a spreadsheet', async () => {
    const plan = await planCsv(
      'Date,Distance\n2026-02-01,5\n\n2026-02-30,5\n2026-02-03,far\n2026-02-04,5,5\n,5\n2026-02-06,n/a',
    );

    expect(plan.invalidRows).toEqual([
      { rowNumber: 4, message: '“2026-02-30” in Date is not a date.' },
      { rowNumber: 5, message: '“far” in Distance is not a number.' },
      { rowNumber: 6, message: 'It has more values than there are columns.' },
      { rowNumber: 7, message: 'Date is empty.' },
      { rowNumber: 8, message: 'It has no value.' },
    ]);
  });

  test('does not map a column in another unit to the field', async () => {
    const { columns } = await planCsv('Date,Distance (mi)\n2026-02-01,5');

    expect(columns[1].field).toMatchObject({ label: 'Distance 2', unit: 'mi' });
  });

  test('infers the fields of a new table', async () => {
    const record = (index) => `2026-02-0${index},$${index}.50,yes,Food,Shop ${index},00${index}`;
    const content = ['When,Price,Paid,Kind,Where,Receipt', ...[1, 2, 3, 4].map(record)].join('\n');
    const { table } = await planCsv(content, { table: { id: 'new', name: '', fields: [] } });

    expect(table.fields.map(({ label, type, unit }) => `${label} ${type} ${unit}`.trim())).toEqual([
      'Price number $',
      'Paid boolean',
      'Kind choice',
      'Where text',
      'Receipt text',
    ]);
  });

  test.each([
    ['', 'has no rows'],
    ['Date,Remark\n2026-02-01,"open', 'Row 2 has a quotation mark'],
    [new Uint8Array(Buffer.from('Remark\nCafé', 'latin1')), 'is not UTF-8 text'],
    [new Uint8Array(20_000_001), 'up to 20 MB'],
  ])('refuses unreadable file %#', async (content, expectedMessage) => {
    await expect(planCsv(content)).rejects.toThrow(expectedMessage);
  });

  test('lets another write commit between its slices', async () => {
    const records = Array.from({ length: 400 }, (_, index) => `2026-02-01,${index}`);
    const events = [];
    await runImport(
      services.database,
      await planCsv(['Date,Distance', ...records].join('\n')),
      () => {
        if (events.push('slice') === 1)
          void addRow(services, runs, { distance: '1' }).then(() => events.push('row'));
      },
    );

    expect(events).toEqual(['slice', 'row', 'slice', 'slice']);
  });

  test('adds only the rows that the table lacks, hidden or not', async () => {
    await addRow(
      services,
      runs,
      { distance: '5' },
      { day: '2026-02-01', time: '00:00', isHidden: 1 },
    );
    const plan = await planCsv('Date,Distance\n2026-02-01,5\n2026-02-01,5\n2026-02-02,5');

    expect(await runImport(services.database, plan)).toEqual({ addedCount: 2, duplicateCount: 1 });
  });
});

describe('export', () => {
  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1\n+1'])(
    'disarms the formula %j',
    async (remark) => {
      await addRow(services, runs, { remark });

      expect(await exportCsv()).toContain(`"'${remark}"`);
    },
  );

  test('keeps a negative number a number', async () => {
    await addRow(services, runs, { distance: '-5.5' });

    expect(await exportCsv({ decimalSeparator: ',' })).toContain('"12:45";"-5,5"');
  });

  test.each(['isHidden', 'isBlurred', 'isPending'])('leaves out a row with %s', async (flag) => {
    await addRow(services, runs, { remark: 'Secret' }, { [flag]: 1 });

    expect((await exportCsv()).trim().split('\n')).toHaveLength(1);
  });

  test('has a hidden row while hidden entries are shown', async () => {
    await addRow(services, runs, { remark: 'Secret' }, { isHidden: 1 });

    expect(await exportCsv({ viewer: { ...DEFAULT_VIEWER, canSeeHidden: true } })).toContain(
      'Secret',
    );
  });
});

test('importing an export restores its values', async () => {
  const rowTexts = fc.record({
    distance: fc.integer().map((value) => String(value / 100)),
    surface: fc.constantFrom('', 'Trail', 'Road'),
    raced: fc.constantFrom('', 'yes', 'no'),
    shoes_bought: fc.constantFrom('', '2026-01-02'),
    remark: fc.string({ unit: fc.constantFrom(...`=-+@'",;\n\t aé5`) }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(rowTexts, { minLength: 1 }),
      fc.constantFrom('.', ','),
      async (rows, decimalSeparator) => {
        const source = await addTable(services, { ...RUNS, name: services.generateId() });
        const target = await addTable(services, { ...RUNS, name: services.generateId() });
        for (const texts of rows) await addRow(services, source, texts);
        const content = await exportCsv({ table: source, decimalSeparator });
        await runImport(services.database, await planCsv(content, { table: target }));

        expect(await listRowTexts(services, target.id)).toEqual(
          await listRowTexts(services, source.id),
        );
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
}, 30_000);
