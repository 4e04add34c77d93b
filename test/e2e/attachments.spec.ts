import { readFileSync } from 'node:fs';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

import { getButton, getTextbox, pressButton, saveEntry, startEntry } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  addExif,
  chooseFiles,
  countStoredFiles,
  createJpeg,
  EXIF_LOCATION,
  getImageSize,
  recordVideo,
} from './support/media';
import { drawLandscape, LANDSCAPES } from '../../dev/samples/landscapes';
import { createMemoryFile } from '../fakes/fakeFiles';
import { addEntryWithFiles } from '../support/attachments';

const PNG_BYTES = drawLandscape(LANDSCAPES.sunrise, { width: 1200, height: 900 });
const PHOTO = { name: 'gate.png', mimeType: 'image/png', buffer: Buffer.from(PNG_BYTES) };

/** An entry whose three photos have no thumbnails yet, as after a sync. */
async function seedGallery(services) {
  const files = ['a.png', 'b.png', 'c.png'].map((name) => createMemoryFile(name, PNG_BYTES));
  const { entry } = await addEntryWithFiles(services, files, { title: 'Walk', body: 'Cold.' });
  services.thumbnailStore.bytesByFileId.clear();
  return entry;
}

const GALLERY_ENTRY = { seed: seedGallery, path: (entry) => `/entry/${entry.id}` };

function getThumbnail(page, name) {
  return getButton(page, name).last().locator('img[src^="blob:"]');
}

function getViewer(page) {
  return page.getByRole('dialog', { name: 'Gallery' });
}

async function getPhotoWidth(page, name) {
  return (await getViewer(page).getByRole('img', { name }).last().boundingBox())?.width;
}

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

async function deleteEntry(page) {
  await pressButton(page, 'More actions');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete this entry?' }), 'Delete');
}

function createTransfer(page, fileName) {
  return page.evaluateHandle((name) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['file contents'], name, { type: 'text/plain' }));
    return transfer;
  }, fileName);
}

test.describe('in a new note', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await startEntry(page, 'Note');
    await getTextbox(page, 'Title').fill('Walk');
  });

  test('a picked photo is on the card as a thumbnail after a restart', async ({ page }) => {
    await chooseFiles(page, 'Attach photos', [PHOTO]);
    await expect(getButton(page, 'Remove gate.png')).toBeVisible();
    await saveEntry(page);
    await page.goto('/');
    await expect(getThumbnail(page, 'Photo gate.png')).toHaveJSProperty('naturalWidth', 800);
  });

  test('dropped and pasted files are attached, not typed @desktop', async ({ page }) => {
    const body = getTextbox(page, 'Body');
    await body.dispatchEvent('drop', { dataTransfer: await createTransfer(page, 'dropped.txt') });
    await body.evaluate(
      (element, clipboardData) =>
        element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true })),
      await createTransfer(page, 'pasted.txt'),
    );
    await expect(getButton(page, 'Remove dropped.txt')).toBeVisible();
    await expect(getButton(page, 'Remove pasted.txt')).toBeVisible();
    await expect(body).not.toContainText('file contents');
  });

  test('a full disk is explained and leaves no partial file', async ({ page, baseURL }) => {
    const session = await page.context().newCDPSession(page);
    const { usage } = await page.evaluate(() => navigator.storage.estimate());
    const quotaSize = usage + PNG_BYTES.length / 2;
    await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
    await chooseFiles(page, 'Attach photos', [PHOTO]);
    await expect(page.getByText('“gate.png” was not added.')).toContainText('out of storage');
    expect(await countStoredFiles(page)).toBe(0);
  });

  test('a video gets a thumbnail and plays', async ({ page }) => {
    const buffer = await recordVideo(page);
    await chooseFiles(page, 'Attach videos', [
      { name: 'sky.webm', mimeType: 'video/webm', buffer },
    ]);
    await expect(getThumbnail(page, 'Video sky.webm')).toHaveJSProperty('naturalWidth', 320);
    await pressButton(page, 'Video sky.webm');
    await expect(getViewer(page).locator('video')).toHaveJSProperty('ended', true);
  });

  test('HTML and SVG files download under their names and never open', async ({ page }) => {
    const buffer = Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" onload="localStorage.hasRun = 1"/>',
    );
    const files = [
      { name: 'Saved page.html', mimeType: 'text/html', buffer },
      { name: 'logo.svg', mimeType: 'image/svg+xml', buffer },
    ];
    await chooseFiles(page, 'Attach files', files);
    for (const { name } of files) {
      expect(await downloadFile(page, `Open ${name}`)).toEqual({ name, bytes: buffer });
    }
    expect(await page.evaluate(() => localStorage.getItem('hasRun'))).toBeNull();
  });

  test('a shared photo is upright and has no location @desktop', async ({ page }) => {
    const buffer = addExif(await createJpeg(page, { width: 400, height: 300 }));
    await chooseFiles(page, 'Attach photos', [
      { name: 'gate.jpg', mimeType: 'image/jpeg', buffer },
    ]);
    await expect(getButton(page, 'Remove gate.jpg')).toBeVisible();
    await saveEntry(page);
    await page.evaluate(() => delete Navigator.prototype.canShare);
    await pressButton(page, 'More actions');
    const archive = await downloadFile(page, 'Share with 1 file');

    const entries = await new ZipReader(
      new Uint8ArrayReader(new Uint8Array(archive.bytes)),
    ).getEntries();
    expect(entries.map((entry) => entry.filename)).toEqual(['Walk.txt', 'gate.jpg']);
    const photo = Buffer.from(await entries[1].getData(new Uint8ArrayWriter()));
    expect(photo.toString('latin1')).not.toMatch(new RegExp(`Exif|${EXIF_LOCATION}`));
    expect(await getImageSize(page, photo)).toEqual({ width: 300, height: 400 });
  });
});

test('sharing as text copies it where there is no share sheet', async ({ page, openApp }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(GALLERY_ENTRY);
  await page.evaluate(() => delete Navigator.prototype.canShare);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Share as text');
  await expect(page.getByText('Text copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Walk\n.+\n\nCold\.$/);
});

test('a card opens a gallery that swipes and zooms by touch', async ({ page, openApp }) => {
  await openApp({ seed: seedGallery });
  await pressButton(page, 'Photo a.png');
  await expect.poll(() => getPhotoWidth(page, 'a.png')).toBe(390);
  const session = await page.context().newCDPSession(page);

  async function moveFingers(paths) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = paths.map(([from, to], id) => ({
        id,
        x: from + ((to - from) * step) / 10,
        y: 400,
      }));
      const type = step === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await moveFingers([[320, 80]]);
  await expect(getViewer(page)).toContainText('2 of 3');
  await moveFingers([
    [175, 45],
    [215, 345],
  ]);
  await expect.poll(() => getPhotoWidth(page, 'b.png')).toBeGreaterThan(390 * 2);
});

test('the keyboard turns, zooms and closes the gallery @desktop', async ({ page, openApp }) => {
  await openApp(GALLERY_ENTRY);
  await pressButton(page.getByRole('group', { name: 'Attachments' }), 'Photo c.png');
  await expect(getViewer(page)).toContainText('3 of 3');
  await page.keyboard.press('ArrowLeft');
  await expect(getViewer(page)).toContainText('2 of 3');
  await page.keyboard.press('+');
  await expect.poll(() => getPhotoWidth(page, 'b.png')).toBeCloseTo(1440 * 2);
  await page.keyboard.press('Escape');
  await expect(getViewer(page)).toBeHidden();
});

test('deleting an entry leaves no files', async ({ page, openApp }) => {
  await openApp(GALLERY_ENTRY);
  await expect.poll(() => countStoredFiles(page)).toBe(6);
  await deleteEntry(page);
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('an editor keeps the files of an entry that another window deletes', async ({
  page,
  openApp,
}) => {
  const entry = await openApp(GALLERY_ENTRY);
  await pressButton(page, 'Edit');
  await expect(getThumbnail(page, 'Photo c.png')).toBeVisible();

  // The editor does not know this photo, so its removal shows that the cleanup has run.
  const otherPage = await page.context().newPage();
  await otherPage.goto(`/entry/${entry.id}`);
  await pressButton(otherPage, 'Edit');
  await chooseFiles(otherPage, 'Attach photos', [PHOTO]);
  await expect(getButton(otherPage, 'Remove gate.png')).toBeVisible();
  await saveEntry(otherPage);
  await deleteEntry(otherPage);
  await expect.poll(() => countStoredFiles(page)).toBeLessThanOrEqual(6);

  await saveEntry(page);
  expect(await countStoredFiles(page)).toBe(6);
});
