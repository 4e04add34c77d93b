import { captureScreen } from './capture';
import { RIDGE_ENTRY_ID } from '../../dev/samples/writing';
import { getButton, openSection } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';

test('the pictures in the README', async ({ page, openApp }) => {
  await openApp({ withSamples: true });
  for (const sectionName of ['Feed', 'Planner', 'Meals', 'Track']) {
    await openSection(page, sectionName);
    await captureScreen(page, `overview-${sectionName.toLowerCase()}`);
  }
  await page.goto(`/entry/${RIDGE_ENTRY_ID}`);
  await getButton(page, 'Edit').waitFor();
  // Thumbnails are made when a photo is first shown.
  await page.waitForTimeout(3_000);
  await captureScreen(page, 'overview-entry');
});
