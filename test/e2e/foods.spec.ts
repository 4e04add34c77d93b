import { createFoodDish } from '@/core/meals/dish';

import { getButton, getTextbox, pressButton } from './support/actions';
import { createFakeCamera } from './support/fakeCamera';
import { expect } from './support/fixtures';
import {
  lookUpTypedBarcode,
  routeJson,
  searchOnline,
  test,
  USDA_SEARCH_URL,
} from './support/foodServices';
import { addMeal, buildDish, buildNutrition, storeFood } from '../support/meals';

const OFFLINE_MESSAGE = 'Offline — add a custom food.';

/** Options for `openApp`: the editor of a food of which 100 g were logged yesterday. */
const LOGGED_FOOD_EDITOR = {
  path: (food) => `/foods/${food.id}`,
  async seed(services) {
    const food = await storeFood(services, { name: 'Rice', per100g: buildNutrition(130) });
    await addMeal(services, [buildDish(createFoodDish(food), 100)], { day: '2027-01-06' });
    return food;
  },
};

test.use(createFakeCamera({ isAllowed: false }));

test('acceptance 5: with the camera denied, the scanner shows the manual code field @both', async ({
  openPicker,
}) => {
  const picker = await openPicker();
  await pressButton(picker, 'Scan barcode');

  await expect(picker.getByText(/allow the camera in this site’s settings/)).toBeVisible();
  await expect(getTextbox(picker, 'Barcode')).toBeEditable();
});

test('acceptance 6: searching foods offline says to add a custom food @both', async ({
  context,
  openPicker,
}) => {
  const picker = await openPicker();
  await context.setOffline(true);
  await searchOnline(picker, 'Flapjack');

  await expect(picker.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await pressButton(picker, 'Add custom food');
  await expect(getTextbox(picker, 'Name')).toHaveValue('Flapjack');
});

test('both services are asked on submit, and not while typing', async ({
  openPicker,
  foodRequests,
}) => {
  const picker = await openPicker();
  await getTextbox(picker, 'Search foods').pressSequentially('oat');
  await pressButton(picker, 'Search online');

  await expect(getButton(picker, 'Oats, raw')).toContainText('USDA');
  await expect(getButton(picker, 'Oat drink')).toContainText('Open Food Facts');
  await expect(picker.getByRole('link', { name: 'ODbL' })).toBeVisible();
  expect(foodRequests).toHaveLength(2);
});

test('the demo key’s limit is named, and the other service still answers', async ({
  page,
  openPicker,
}) => {
  await routeJson(page, USDA_SEARCH_URL, { error: { code: 'OVER_RATE_LIMIT' } }, 429);
  const picker = await openPicker();
  await searchOnline(picker, 'oat');

  await expect(picker.getByRole('status').filter({ hasText: OFFLINE_MESSAGE })).toContainText(
    'demo key has reached its limit',
  );
  await expect(getButton(picker, 'Oat drink')).toBeVisible();
});

test('an unknown barcode becomes a custom food that its other form finds offline', async ({
  page,
  context,
  openPicker,
}) => {
  const picker = await openPicker();
  await lookUpTypedBarcode(picker, '0036000291452');
  await getTextbox(picker, 'Name').fill('Plum jam');
  await expect(getTextbox(picker, 'Barcode')).toHaveValue('0036000291452');
  await pressButton(picker, 'Save food');
  await expect(picker).toBeHidden();

  await page.reload();
  await pressButton(page, 'Add food');
  await pressButton(picker, 'Scan barcode');
  await getButton(picker, 'Try the camera again').waitFor();
  await context.setOffline(true);
  await getTextbox(picker, 'Barcode').fill('036000291452');
  await pressButton(picker, 'Look up');

  await expect(page.getByText('“Plum jam” is in your foods')).toBeVisible();
});

test('a custom food keeps a decimal comma and a named portion after a reload', async ({
  page,
  openPicker,
}) => {
  const picker = await openPicker();
  await pressButton(picker, 'Add custom food');
  await getTextbox(picker, 'Name').fill('Quark');
  await getTextbox(picker, 'Calories').fill('93,5');
  await pressButton(picker, 'Add portion');
  await getTextbox(picker, 'Portion 1 name').fill('pot');
  await getTextbox(picker, 'Portion 1 weight').fill('250');
  await pressButton(picker, 'Save food');
  await expect(picker).toBeHidden();
  await pressButton(page, 'Quark');
  await page.waitForURL('/foods/*');
  await page.reload();

  await expect(getTextbox(page, 'Calories')).toHaveValue('93.5');
  await expect(getTextbox(page, 'Protein')).toHaveValue('');
  await expect(getTextbox(page, 'Portion 1 weight')).toHaveValue('250');
});

test('the key from Settings replaces the demo key', async ({ page, openApp, foodRequests }) => {
  const key = 'k'.repeat(40);
  await openApp({ path: '/settings' });
  await getTextbox(page, 'USDA key').fill(key);
  await pressButton(page, 'Save key');
  await getButton(page, 'Remove key').waitFor();

  await page.goto('/foods');
  await pressButton(page, 'Add food');
  await searchOnline(page, 'oat');

  await expect.poll(() => foodRequests).toContainEqual(expect.stringContaining(`api_key=${key}`));
});

test('earlier results are still listed offline', async ({ context, openPicker }) => {
  const picker = await openPicker();
  await searchOnline(picker, 'oat');
  await getButton(picker, 'Oat drink').waitFor();
  await context.setOffline(true);
  await searchOnline(picker, 'drink');

  await expect(picker.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(getButton(picker, 'Oat drink')).toBeVisible();
});

for (const [answer, expectedKcal] of [
  ['Keep as logged', '130 kcal'],
  ['Update 1 meal', '150 kcal'],
]) {
  test(`after a food is edited, "${answer}" leaves a past meal at ${expectedKcal}`, async ({
    page,
    openApp,
  }) => {
    await openApp(LOGGED_FOOD_EDITOR);
    await getTextbox(page, 'Calories').fill('150');
    await pressButton(page, 'Save');
    await pressButton(page, answer);

    await expect(page.getByRole('article')).toContainText(expectedKcal);
  });
}

test('deleting a food leaves its meal as logged', async ({ page, openApp }) => {
  await openApp(LOGGED_FOOD_EDITOR);
  await getTextbox(page, 'Calories').fill('150');
  await pressButton(page, 'Delete food');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('article')).toContainText('130 kcal');
});
