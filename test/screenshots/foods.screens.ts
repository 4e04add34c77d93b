import { saveFood } from '@/core/foods/foods';

import { captureScreen } from './capture';
import { getButton, getTextbox, pressButton } from '../e2e/support/actions';
import { createFakeCamera } from '../e2e/support/fakeCamera';
import { routeJson, searchOnline, test, USDA_SEARCH_URL } from '../e2e/support/foodServices';

test.use(createFakeCamera({ isAllowed: false }));

function seedFoods({ database, foodSources }) {
  return database.write(async (writer) => {
    for (const food of [...foodSources.usda.foods, foodSources.openFoodFacts.foods[1]])
      await saveFood(writer, food);
  });
}

test('food list, search and editor', async ({ page, openPicker }) => {
  const picker = await openPicker({ withSamples: true, seed: seedFoods });
  await captureScreen(page, 'food-picker');
  await searchOnline(picker, 'oat');
  await getButton(picker, 'Oats, raw').waitFor();
  await captureScreen(page, 'food-results');
  await routeJson(page, USDA_SEARCH_URL, {}, 429);
  await searchOnline(picker, 'drink');
  await getButton(picker, 'Try again').waitFor();
  await captureScreen(page, 'food-offline');
  await pressButton(picker, 'Close');
  await captureScreen(page, 'foods');
  await pressButton(page, 'Apples, raw, with skin');
  await getTextbox(page, 'Name').waitFor();
  await captureScreen(page, 'food-editor');
  await page.goto('/settings');
  await getButton(page, 'Clear food lookups').scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-settings');
});

test('empty food list and denied camera', async ({ page, openApp }) => {
  await openApp({ path: '/foods' });
  await captureScreen(page, 'foods-empty');
  await pressButton(page, 'Add food');
  await pressButton(page, 'Scan barcode');
  await getButton(page, 'Try the camera again').waitFor();
  await captureScreen(page, 'food-scanner-denied');
  await getTextbox(page, 'Barcode').fill('036000291452');
  await pressButton(page, 'Look up');
  await getTextbox(page, 'Calories').fill('93x');
  await captureScreen(page, 'food-form');
});
