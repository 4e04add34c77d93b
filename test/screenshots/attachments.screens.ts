import { captureScreen } from './capture';
import { drawLandscape, LANDSCAPES } from '../../dev/samples/landscapes';
import { getButton, getTextbox, pressButton, saveEntry, startEntry } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { chooseFiles, recordVideo } from '../e2e/support/media';

function createPhoto(name, landscape, size = { width: 1600, height: 1200 }) {
  return { name, mimeType: 'image/png', buffer: Buffer.from(drawLandscape(landscape, size)) };
}

test('attachments', async ({ page, openApp }) => {
  await openApp({ withSamples: true });
  await startEntry(page, 'Journal');
  await getTextbox(page, 'Title').fill('Cabin weekend');
  await getTextbox(page, 'Body').fill('Two days above the clouds, and not one bar of signal.');
  await chooseFiles(page, 'Attach files', [
    createPhoto('Evening.png', LANDSCAPES.valley),
    { name: 'Clouds.webm', mimeType: 'video/webm', buffer: await recordVideo(page) },
    createPhoto('Morning.png', LANDSCAPES.sunrise, { width: 1200, height: 1600 }),
    { name: 'IMG_0412.HEIC', mimeType: 'image/heic', buffer: Buffer.alloc(100) },
    createPhoto('Summit.png', LANDSCAPES.frost),
    {
      name: 'Booking confirmation.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(184_000),
    },
  ]);
  await getButton(page, 'Remove Booking confirmation.pdf').waitFor();
  await captureScreen(page, 'attachments-editor');

  await saveEntry(page);
  await captureScreen(page, 'attachments-entry');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'attachments-share');
  await pressButton(page.getByRole('dialog'), 'Close');

  await pressButton(page.getByRole('group', { name: 'Attachments' }), 'Photo Evening.png');
  await getButton(page, 'Next').waitFor();
  await captureScreen(page, 'gallery-photo');
  await pressButton(page, 'Next');
  await captureScreen(page, 'gallery-video');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await captureScreen(page, 'gallery-unavailable');

  await page.goto('/');
  await getButton(page, 'Photo Evening.png').evaluate((tile) =>
    tile.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'attachments-feed');
});
