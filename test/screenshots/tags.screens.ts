import { captureScreen } from './capture';
import { pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { addEntry } from '../support/entries';
import { addManyTags } from '../support/tags';

async function captureChart(page, name) {
  await page.getByRole('region', { name: 'Tag tree' }).waitFor();
  const chartTab = page.getByRole('tab', { name: 'Chart' });
  if (await chartTab.isVisible()) await chartTab.click();
  await page.locator('canvas').waitFor();
  await captureScreen(page, name);
}

test('no tags', async ({ page, openApp }) => {
  await openApp({ path: '/tags' });
  await page.getByText('No tags yet').waitFor();
  await captureScreen(page, 'tags-empty');
});

test('the tag tree, its actions and its chart', async ({ page, openApp }) => {
  await openApp({ withSamples: true, path: '/tags' });
  await page.getByRole('region', { name: 'Tag tree' }).waitFor();
  await captureScreen(page, 'tags-tree');
  await pressButton(page, 'Actions for #health/walks');
  await captureScreen(page, 'tags-actions');
  await pressButton(page, 'Move');
  await captureScreen(page, 'tags-move');
  await pressButton(page, 'Close');
  await captureChart(page, 'tags-chart');
});

test('a chart of 3 tags', async ({ page, openApp }) => {
  const seed = (services) => addEntry(services, { body: '#garden @anna !wedding' });
  await openApp({ seed, path: '/tags' });
  await captureChart(page, 'tags-chart-3');
});

test('a chart of 2,000 tags', async ({ page, openApp }) => {
  await openApp({ seed: (services) => addManyTags(services, 2_000), path: '/tags' });
  await captureChart(page, 'tags-chart-2000');
});
