import { getButton, pressButton } from './support/actions';
import { CAMERA_BARCODE, createFakeCamera } from './support/fakeCamera';
import { expect } from './support/fixtures';
import { PRODUCT_URL, routeJson, test } from './support/foodServices';
import { createProduct } from '../support/foodResponses';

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
