import { captureScreen } from './capture';
import { openCard, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { getSearchBox } from '../e2e/support/search';

test('search', async ({ page, openApp }) => {
  await openApp({ path: '/search', withSamples: true });
  await getSearchBox(page).waitFor();
  await captureScreen(page, 'search-empty');
  await getSearchBox(page).fill('money worries');
  await page.getByText('Related by meaning').waitFor();
  await captureScreen(page, 'search-meaning');
  await getSearchBox(page).fill('xqzt');
  await captureScreen(page, 'search-nothing');
  await getSearchBox(page).fill('fl');
  await captureScreen(page, 'search-keyword');
  await getSearchBox(page).fill('the');
  await pressButton(page, 'Filter results');
  await page.getByLabel('From', { exact: true }).fill('2026-01-01');
  await pressButton(page, 'Tag: Any tag');
  await captureScreen(page, 'search-filter-tag');
  await page.getByRole('radio', { name: 'Any tag' }).click();
  await captureScreen(page, 'search-filter');
  await pressButton(page, 'Done');
  await captureScreen(page, 'search-filtered');
  await openCard(page, 'The new role');
  await captureScreen(page, 'search-entry');
});
