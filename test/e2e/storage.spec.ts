import { addEntry } from '../support/entries';
import {
  getCard,
  getTextbox,
  getVisibleText,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function writeNote(page, title) {
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill(title);
  await saveEntry(page);
}

/** Runs in a worker. Opens one file of the database's pool, as a window that is closing would. */
async function holdPoolFile() {
  async function findFile(directory) {
    for await (const handle of directory.values()) {
      const file = handle.kind === 'file' ? handle : await findFile(handle);
      if (file) return file;
    }
  }
  const file = await findFile(await navigator.storage.getDirectory());
  self.heldFile = await file.createSyncAccessHandle();
  self.postMessage(null);
}

test('two windows write at once and show each other’s entries @desktop', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  const otherPage = await context.newPage();
  await otherPage.goto('/');

  await Promise.all([writeNote(page, 'From the first'), writeNote(otherPage, 'From the second')]);

  await expect(getCard(page, 'From the second')).toBeVisible();
  await expect(getCard(otherPage, 'From the first')).toBeVisible();
});

test('a busy database file gives an explanation and loses nothing', async ({
  page,
  context,
  openApp,
  expectedProblems,
}) => {
  expectedProblems.push(/NoModificationAllowedError|createSyncAccessHandle/);
  await openApp({ seed: (services) => addEntry(services, { title: 'Precious' }) });
  await page.goto('/icons/icon-192.png');
  await expect(() =>
    page.evaluate((source) => {
      window.holder?.terminate();
      window.holder = new Worker(
        URL.createObjectURL(new Blob([`(${source})().catch(reportError)`])),
      );
      return new Promise((resolve, reject) =>
        Object.assign(window.holder, { onmessage: () => resolve(null), onerror: reject }),
      );
    }, holdPoolFile.toString()),
  ).toPass();

  const otherPage = await context.newPage();
  await otherPage.goto('/');
  await expect(otherPage.getByText('Your journal did not open')).toBeVisible();
  await page.close();
  await pressButton(otherPage, 'Try again');

  await expect(getCard(otherPage, 'Precious')).toBeVisible();
});

test('a journal from a newer release gives an explanation', async ({ page, openApp }) => {
  await openApp({ seed: ({ connection }) => connection.pragma('user_version = 999') });

  await expect(page.getByText(/A newer version of Daystrand/)).toBeVisible();
});

test('a save on a full disk says so and keeps the text', async ({
  page,
  context,
  baseURL,
  openApp,
  expectedProblems,
}) => {
  expectedProblems.push(/QuotaExceeded|No space/);
  const title = 'A long story';
  await openApp();
  await startEntry(page, 'Note');
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await getTextbox(page, 'Title').fill(title);
  await getTextbox(page, 'Body').fill('word '.repeat(10_000));
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, /out of storage/)).toBeVisible();

  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await saveEntry(page);

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('the app asks the browser for persistent storage', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.isPersistenceRequested = true);
  });
  await openApp();

  expect(await page.evaluate(() => window.isPersistenceRequested)).toBe(true);
});
