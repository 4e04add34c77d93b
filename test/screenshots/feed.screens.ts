import { captureScreen } from './capture';
import { RIDGE_ENTRY_ID } from '../../dev/samples/writing';
import { openSection, pressButton, startEntry } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { enterPasscode, seedPasscode } from '../e2e/support/lock';

test('empty feed and editor', async ({ page, openApp }) => {
  await openApp();
  await captureScreen(page, 'feed-empty');
  await pressButton(page, 'Add');
  await captureScreen(page, 'add-menu');
  await pressButton(page, 'Close');
  await startEntry(page, 'Time block');
  await captureScreen(page, 'editor-block');
});

test('feed, entry and settings', async ({ page, openApp }) => {
  await openApp({ withSamples: true });
  await captureScreen(page, 'feed');
  await pressButton(page, 'Filter');
  await captureScreen(page, 'feed-filter');
  await pressButton(page, 'Close');
  await openSection(page, 'Settings');
  await captureScreen(page, 'settings');
  await page.goto(`/entry/${RIDGE_ENTRY_ID}`);
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await captureScreen(page, 'entry');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'editor');
});

test('waterfall, lock and blur', async ({ page, openApp }) => {
  await openApp({ withSamples: true, seed: (services) => seedPasscode(services, { isLockOn: 1 }) });
  await captureScreen(page, 'lock');
  await enterPasscode(page);
  await page.getByRole('switch', { name: 'Waterfall layout' }).click();
  await captureScreen(page, 'feed-waterfall');
  await page.getByRole('switch', { name: 'Waterfall layout' }).click();
  await pressButton(page, 'Filter');
  await page.getByRole('radio', { name: 'Journal entries' }).click();
  await captureScreen(page, 'feed-journal');
});
