import { getButton, pressButton } from './support/actions';
import { CAMERA_BARCODE, createFakeCamera } from './support/fakeCamera';
import { expect } from './support/fixtures';
import { PRODUCT_URL, routeJson, test } from './support/foodServices';
import { createProduct } from '../support/foodResponses';
import { addDalRecipe } from '../support/recipes';

test.use(createFakeCamera({ isAllowed: true }));

test('the camera scans a barcode, and only the lookup leaves the device', async ({
  page,
  openPicker,
  foodRequests,
}) => {
  await routeJson(page, PRODUCT_URL, { status: 1, product: createProduct() });
  await pressButton(await openPicker(), 'Scan barcode');

  await expect(getButton(page.getByRole('main'), 'Oat drink')).toContainText('46 kcal');
  expect(foodRequests).toEqual([expect.stringContaining(`/product/${CAMERA_BARCODE}?`)]);
});

test('a scanned barcode matches an ingredient of a recipe', async ({ page, openApp }) => {
  await routeJson(page, PRODUCT_URL, { status: 1, product: createProduct() });
  await openApp({
    path: (recipeId) => `/recipe/${recipeId}/edit?tab=nutrition`,
    seed: (services) => addDalRecipe(services, { ingredients: ['200 g oat milk'] }),
  });
  await pressButton(page, '200 g oat milk: Choose a food');
  await pressButton(page, 'Scan barcode');

  await expect(page.getByText(/^Oat drink.* \| 200 g \| 92 kcal$/)).toBeVisible();
});
