import { readFileSync } from 'node:fs';

import { deleteEntries } from '@/core/entries/deleteEntries';

import { createMemoryFile } from '../fakes/fakeFiles';
import { createTestServices } from '../fakes/testServices';
import { addEntryWithFiles } from '../support/attachments';
import { addEntry } from '../support/entries';
import {
  createZipBytes,
  createZipFile,
  saveBackupFile,
  toUpload,
  unzipTexts,
} from '../support/transfer';
import { getCard, getVisibleText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { enterPasscode, seedPasscode } from './support/lock';
import { chooseFiles, createJpeg } from './support/media';

const path = '/settings/data';

async function captureDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return createMemoryFile(download.suggestedFilename(), readFileSync(await download.path()));
}

test('a restored backup is backed up again with the same rows and bytes', async ({
  page,
  openApp,
}) => {
  const otherDevice = await createTestServices();
  const letter = createMemoryFile(
    'Letter.docx',
    createZipBytes({ 'word/document.xml': 'Dear Ada' }),
  );
  await addEntryWithFiles(otherDevice, [letter], { title: 'Letter to Ada' });
  const backup = await saveBackupFile(otherDevice);
  await openApp({ path });

  await chooseFiles(page, 'Restore a backup', await toUpload(backup));
  await pressButton(page, 'Restore');
  await pressButton(page.getByRole('dialog', { name: 'Restored 1 entry' }), 'Done');
  const secondBackup = await captureDownload(page, () => pressButton(page, 'Back up now'));

  expect(await unzipTexts(secondBackup)).toEqual({
    ...(await unzipTexts(backup)),
    'daystrand-backup.json': expect.any(String),
  });
});

test('Settings shows when the last backup was made', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await pressButton(page, 'Backup, export and import');
  await pressButton(page, 'Back up now');
  await pressButton(page, 'Done');
  await page.goto('/settings');

  await expect(getVisibleText(page, /Last backup today 12:4\d/)).toBeVisible();
});

test('restoring offers to bring back an entry deleted since', async ({ page, openApp }) => {
  const backup = await openApp({
    path,
    async seed(services) {
      const entry = await addEntry(services, { title: 'Regretted' });
      const file = await saveBackupFile(services);
      await services.database.write((writer) => deleteEntries(writer, [entry.id]));
      return file;
    },
  });

  await chooseFiles(page, 'Restore a backup', await toUpload(backup));
  await pressButton(page, 'Restore with deleted');
  await pressButton(page, 'Done');
  await page.goto('/');

  await expect(getCard(page, 'Regretted')).toBeVisible();
});

test('a cut-off backup is refused by name', async ({ page, openApp }) => {
  const { buffer, ...upload } = await toUpload(await saveBackupFile(await createTestServices()));
  await openApp({ path });

  await chooseFiles(page, 'Restore a backup', { ...upload, buffer: buffer.subarray(0, 100) });

  await expect(page.getByRole('alert')).toContainText(`“${upload.name}” is cut off`);
});

test('an export asks for the passcode before it includes hidden entries', async ({
  page,
  openApp,
}) => {
  await openApp({
    path,
    async seed(services) {
      await addEntry(services, { title: 'Secret', isHidden: 1 });
      await seedPasscode(services);
    },
  });

  await pressButton(page, 'Export');
  const file = await captureDownload(page, () => enterPasscode(page));

  expect(Object.keys(await unzipTexts(file))).toEqual(['2027/2027-01-07 Secret.md']);
});

test('restoring hidden entries sets up the way to unlock', async ({ page, openApp }) => {
  const otherDevice = await createTestServices();
  await addEntry(otherDevice, { isHidden: 1 });
  await openApp({ path });

  await chooseFiles(page, 'Restore a backup', await toUpload(await saveBackupFile(otherDevice)));
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');

  await expect(page.getByRole('dialog', { name: 'Set up unlocking' })).toBeVisible();
});

test('an imported note shows its photo in the feed', async ({ page, openApp }) => {
  await openApp({ path });
  const photo = await createJpeg(page, { width: 300, height: 200 });
  const vault = createZipFile({ 'Ridge.md': '![[ridge.jpg]]', 'assets/ridge.jpg': photo });

  await chooseFiles(page, 'Import', await toUpload(vault));
  await pressButton(page.getByRole('dialog', { name: 'Imported 1 entry' }), 'Done');
  await page.goto('/');

  await expect(getCard(page, 'Ridge').locator('img[src^="blob:"]')).toBeVisible();
});

test('an import asks how to read an ambiguous date', async ({ page, openApp }) => {
  await openApp({ path });

  await chooseFiles(
    page,
    'Import',
    await toUpload(createMemoryFile('Walk.md', '---\ndate: 02/01/2024\n---')),
  );
  await pressButton(page, 'Month first');
  await pressButton(page.getByRole('dialog', { name: 'Imported 1 entry' }), 'Done');
  await page.goto('/');

  await expect(getVisibleText(page, /1 Feb 2024/).first()).toBeVisible();
});
