import { getButton, getTextbox, pressButton } from './support/actions';
import { CAMERA_BARCODE, FAKE_CAMERA } from './support/fakeCamera';
import { expect } from './support/fixtures';
import { PRODUCT_URL, routeJson, test } from './support/foodServices';
import { createProduct } from '../support/foodResponses';

test.use(FAKE_CAMERA);

test('acceptance 5: with the camera denied, the scanner shows the manual code field @both', async ({
  context,
  openPicker,
}) => {
  // Granting no permissions denies all of them.
  await context.grantPermissions([]);
  const picker = await openPicker();
  await pressButton(picker, 'Scan barcode');

  await expect(picker.getByText(/allow the camera in this site’s settings/)).toBeVisible();
  await expect(getTextbox(picker, 'Barcode')).toBeEditable();
});

test('the camera scans a barcode, and only the lookup leaves the device', async ({
  page,
  context,
  openPicker,
  foodRequests,
}) => {
  await context.grantPermissions(['camera']);
  await routeJson(page, PRODUCT_URL, { status: 1, product: createProduct() });
  await pressButton(await openPicker(), 'Scan barcode');

  await expect(getButton(page.getByRole('main'), 'Oat drink')).toContainText('46 kcal');
  expect(foodRequests).toEqual([expect.stringContaining(`/product/${CAMERA_BARCODE}?`)]);
});
