import { captureScreen } from './capture';
import { pressButton } from '../e2e/support/actions';
import { createFakeCamera } from '../e2e/support/fakeCamera';
import { test } from '../e2e/support/foodServices';

test.use(createFakeCamera({ isAllowed: true }));

test('scanner', async ({ page, context, openPicker }) => {
  // Without its decoder, the scanner stays open.
  await context.route('**/zxing_reader.wasm', () => undefined);
  await pressButton(await openPicker(), 'Scan barcode');
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await captureScreen(page, 'food-scanner');
});
