import { captureScreen } from './capture';
import { seedTables } from '../../dev/samples/tables';
import { getButton, getTextbox, openCard, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { getGroup } from '../e2e/support/meals';
import { chooseCsvFile, pressRadio } from '../e2e/support/tables';

const seedSampleTables = ({ database }) => database.write(seedTables);

test('no tables, and a CSV import', async ({ page, openApp }) => {
  await openApp({ path: '/track/tables' });
  await getButton(page, 'Import CSV').waitFor();
  await captureScreen(page, 'tables-empty');
  await pressButton(page, 'Import CSV');
  await chooseCsvFile(page, 'Scale.csv', [
    'Date;Weight (kg)',
    '01/02/2026;70,5',
    '02/02/2026;heavy',
    '03/02/2026;71',
  ]);
  await pressRadio(page, '1 Feb 2026');
  await captureScreen(page, 'table-import');
});

test('dashboard', async ({ page, openApp }) => {
  await openApp({ path: '/track', seed: seedSampleTables });
  await getGroup(page, 'Weight | Trend').waitFor();
  await captureScreen(page, 'dashboard');
  await getButton(page, 'Log a row in Mood').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-end');
  await pressButton(page, 'Actions for Spending | Sum');
  await pressButton(page, 'Edit widget');
  await pressRadio(page, 'Trend');
  await captureScreen(page, 'widget-editor');
  await pressButton(page, 'Close');
  await getGroup(page, 'Spending | Sum').getByText('This month').click();
  await captureScreen(page, 'figure-rows');
});

test('a table', async ({ page, openApp }) => {
  await openApp({ seed: seedSampleTables });
  await openCard(page.getByRole('region', { name: 'Feed' }), 'Spending');
  await captureScreen(page, 'row-detail');
  await page.goto('/track/tables');
  await getButton(page, 'Spending').waitFor();
  await captureScreen(page, 'tables');
  await pressButton(page, 'Spending');
  await captureScreen(page, 'table');
  await pressButton(page, 'Sort and filter');
  await captureScreen(page, 'table-filter');
  await pressButton(page, 'Done');
  await pressButton(page, 'Report');
  await captureScreen(page, 'table-report');
  await pressButton(page, 'Log a row');
  await getTextbox(page, 'Amount').fill('12.5');
  await captureScreen(page, 'row-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Table actions');
  await pressButton(page, 'Edit table');
  await captureScreen(page, 'table-editor');
});
