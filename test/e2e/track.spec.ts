import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';

import { seedTables } from '../../dev/samples/tables';
import { addRow, addTable, addWidget, RUNS } from '../support/tables';
import {
  getButton,
  getCard,
  getTextbox,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { fillFields, getGroup } from './support/meals';
import {
  chooseCsvFile,
  expectListedRows,
  getListedRows,
  pressRadio,
  selectOption,
} from './support/tables';

async function seedRuns(services) {
  const table = await addTable(services, RUNS);
  await addRow(
    services,
    table,
    { distance: '10', surface: 'Road', remark: '=1+1' },
    { day: '2026-12-30' },
  );
  await addRow(
    services,
    table,
    { distance: '4', surface: 'Trail', remark: '3' },
    { day: '2027-01-05' },
  );
  await addRow(services, table, { distance: '9', surface: 'Road' }, { day: '2027-01-06' });
  await addRow(services, table, { distance: '99', remark: 'Secret' }, { isHidden: 1 });
  await addWidget(services, table, { operation: 'trend', period: 'week' });
  await addWidget(services, table, { operation: 'sum', period: 'week' });
  return table;
}

const getTablePath = (table) => `/table/${table.id}`;

test('acceptance 8: the average of 70, 72 and 74 is 72, and tapping it lists the 3 rows', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/track/tables' });
  await pressButton(page, 'Blank table');
  await fillFields(page, { 'Table name': 'Weight', 'Field name': 'Weight' });
  await pressButton(page, 'Save');
  for (const weight of ['70', '72', '74']) {
    await pressButton(page, 'Log a row');
    await getTextbox(page, 'Weight').fill(weight);
    await pressButton(page, 'Save');
  }
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await pressButton(page, 'Add widget');
  await pressRadio(page, 'Average');
  await expect(getGroup(page, 'Preview')).toContainText('72');
  await pressButton(page, 'Save widget');
  await getGroup(page, 'Weight | Average').getByText('72', { exact: true }).click();

  await expectListedRows(page, [/74$/, /72$/, /70$/]);
});

test('a row from the + menu rejects text as a number, and then stands in the feed', async ({
  page,
  openApp,
}) => {
  await openApp();
  await startEntry(page, 'Table row');
  await pressButton(page, 'Spending');
  await getTextbox(page, 'Table name').waitFor();
  await pressButton(page, 'Save');
  await getTextbox(page, 'Amount').fill('a lot');
  await selectOption(page, 'Category', 'Food');
  await pressButton(page, 'Save');
  await expect(page.getByText('Amount: Enter a number.')).toBeVisible();

  await getTextbox(page, 'Amount').fill('-12,5');
  await saveEntry(page);
  await pressButton(page, 'Back');
  await expect(getCard(page, 'Spending')).toContainText('-12.5Category: Food');
});

test('the grid sorts and filters @desktop', async ({ page, openApp }) => {
  await openApp({ seed: seedRuns, path: getTablePath });
  await pressButton(page, 'Sort by Distance');
  await expectListedRows(page, [/4 km/, /9 km/, /10 km/]);

  await pressButton(page, 'Sort and filter');
  await selectOption(page.getByRole('dialog'), 'Surface', 'Road');
  await pressButton(page, 'Done');
  await expectListedRows(page, [/9 km/, /10 km/]);
});

test('a change of type says how many values it loses', async ({ page, openApp }) => {
  await openApp({ seed: seedRuns, path: (table) => `${getTablePath(table)}/edit` });
  await selectOption(getGroup(page, 'Field 5'), 'Type', 'Number');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('2 values in “Remark”');
  await pressButton(page, 'Delete and save');

  await expectListedRows(page, [/Road$/, /Remark: 3$/, /Road$/]);
});

test('an import asks about its dates and names a bad row', async ({ page, openApp }) => {
  await openApp({ path: '/track/tables' });
  await pressButton(page, 'Import CSV');
  await chooseCsvFile(page, 'Scale.csv', [
    'Date;Weight (kg)',
    '01/02/2026;70,5',
    '02/02/2026;heavy',
    '03/02/2026;71',
  ]);
  await expect(getButton(page, 'Import')).toBeDisabled();
  await pressRadio(page, '1 Feb 2026');
  await expect(page.getByText('Row 3: “heavy” in Weight (kg) is not a number.')).toBeVisible();
  await pressButton(page, 'Import 2 rows');

  await expectListedRows(page, [/3 Feb 2026.*71 kg/, /1 Feb 2026.*70.5 kg/]);
});

test('an export has no live formula and no hidden row', async ({ page, openApp }) => {
  await openApp({ seed: seedRuns, path: getTablePath });
  await pressButton(page, 'Table actions');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');
  const content = readFileSync(await (await download).path(), 'utf8');

  expect(content).toContain(`"'=1+1"`);
  expect(content).not.toContain('Secret');
});

test('a widget logs a row, steps back, and opens the rows of that week', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: seedRuns, path: '/track' });
  const widget = getGroup(page, 'Runs | Sum');
  await pressButton(widget, 'Log a row in Runs');
  await getTextbox(page, 'Distance').fill('2');
  await pressButton(page, 'Save');
  await expect(widget).toContainText('15 km');

  await pressButton(widget, 'Previous week');
  await pressButton(widget, '10 km, Last week | 1 row');
  await page.waitForURL(/rows/);
  await page.reload();
  await expectListedRows(page, [/10 km/]);
});

test('widgets are moved, edited and removed', async ({ page, openApp }) => {
  await openApp({ seed: seedRuns, path: '/track' });
  const titles = page.getByRole('group').getByRole('heading');
  await pressButton(page, 'Actions for Runs | Sum');
  await pressButton(page, 'Move earlier');
  await pressButton(page, 'Actions for Runs | Sum');
  await pressButton(page, 'Edit widget');
  await pressRadio(page, 'Average');
  await pressButton(page, 'Save widget');
  await expect(titles).toHaveText(['Runs | Average', 'Runs | Trend']);

  await pressButton(page, 'Actions for Runs | Trend');
  await pressButton(page, 'Remove widget');
  await expect(titles).toHaveText(['Runs | Average']);
});

test('the dashboard and the grid have no accessibility violations @desktop', async ({
  page,
  openApp,
}) => {
  const listViolations = async () => (await new AxeBuilder({ page }).analyze()).violations;
  await openApp({ seed: ({ database }) => database.write(seedTables), path: '/track' });
  const point = getGroup(page, 'Weight | Trend').getByRole('button', { name: /^4 – 10 Jan:/ });
  await point.waitFor();
  expect(await listViolations()).toEqual([]);

  await point.click();
  await getListedRows(page).first().waitFor();
  expect(await listViolations()).toEqual([]);
});
