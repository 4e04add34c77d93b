import { getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

/** Runs in the page. Leaves SQLite's file pool as a kill after its first file would. */
async function createPartialPool() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('.opfs-sahpool', { create: true });
  const directory = await pool.getDirectoryHandle('.opaque', { create: true });
  await directory.getFileHandle('first', { create: true });
}

test('the app opens after an interrupted first start', async ({ page, openApp }) => {
  await page.goto('/icons/icon-192.png');
  await page.evaluate(createPartialPool);

  await openApp();

  await expect(getVisibleText(page, /Nothing yet/)).toBeVisible();
});
