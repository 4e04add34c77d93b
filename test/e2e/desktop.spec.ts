import { appendFileSync, cpSync, rmSync } from 'node:fs';

import { startStaticServer } from '../../scripts/staticServer';
import { addEntry } from '../support/entries';
import {
  getCard,
  getTextbox,
  openSection,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getTitle = (page) => page.getByRole('heading', { level: 1 });

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  async function waitUntilInstalled(page) {
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
  }

  test('the app starts at any address with no network @desktop', async ({
    page,
    context,
    openApp,
  }) => {
    await openApp({ seed: (services) => addEntry(services, { title: 'Kept offline' }) });
    await waitUntilInstalled(page);
    await context.setOffline(true);

    await page.goto('/planner/week/2027-01-07');
    await expect(getTitle(page)).toContainText('2027');
    await openSection(page, 'Feed');

    await expect(getCard(page, 'Kept offline')).toBeVisible();
  });

  test('a new version leaves an open window and its draft working @desktop', async ({
    page,
    expectedProblems,
  }, testInfo) => {
    const siteDirectory = testInfo.outputPath('site');
    cpSync('dist', siteDirectory, { recursive: true });
    const server = await startStaticServer(siteDirectory);
    expectedProblems.push(new RegExp(`^Request to ${server.origin}`));
    await page.goto(server.origin);
    await waitUntilInstalled(page);
    await startEntry(page, 'Checklist');
    await getTextbox(page, 'Title').fill('Across versions');

    rmSync(`${siteDirectory}/_expo`, { recursive: true });
    appendFileSync(`${siteDirectory}/service.worker.js`, '// The next version.');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await saveEntry(page);

    await expect(getTitle(page)).toHaveText('Across versions');
    server.close();
  });
});

test('two windows that edit one entry keep both texts @desktop', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({
    seed: (services) => addEntry(services, { title: 'Shared', body: 'Start' }),
    path: (entry) => `/entry/${entry.id}`,
  });
  await pressButton(page, 'More actions');
  const [otherPage] = await Promise.all([
    context.waitForEvent('page'),
    pressButton(page, 'Open in a new window'),
  ]);
  for (const [editorPage, body] of [
    [page, 'Go by train'],
    [otherPage, 'Go by bus'],
  ]) {
    await pressButton(editorPage, 'Edit');
    await getTextbox(editorPage, 'Body').fill(body);
  }
  await saveEntry(page);
  await saveEntry(otherPage);

  await expect(getCard(page, 'Shared')).toContainText(/Go by bus.*Go by train/s);
});

test.describe('shortcuts @desktop', () => {
  test('N and Ctrl+S write a note', async ({ page, openApp }) => {
    await openApp();
    await page.keyboard.press('n');
    await pressButton(page, 'Note');
    await getTextbox(page, 'Title').pressSequentially('No 1, typed?');
    await page.keyboard.press('Control+s');

    await expect(getTitle(page)).toHaveText('No 1, typed?');
  });

  test('the arrows step through the feed and Escape closes the entry', async ({
    page,
    openApp,
  }) => {
    async function seed(services) {
      await addEntry(services, { title: 'Older', day: '2027-01-01' });
      await addEntry(services, { title: 'Newer' });
    }
    await openApp({ seed });
    await getCard(page, 'Older').waitFor();

    for (const [key, title] of [
      ['ArrowDown', 'Newer'],
      ['ArrowDown', 'Older'],
      ['ArrowUp', 'Newer'],
    ]) {
      await page.keyboard.press(key);
      await expect(getTitle(page)).toHaveText(title);
    }
    await page.keyboard.press('Escape');
    await expect(getTitle(page)).toHaveCount(0);
  });

  test('a digit opens the planner, a bracket steps and T returns to today', async ({
    page,
    openApp,
  }) => {
    await openApp();
    await page.keyboard.press('2');
    const todayTitle = await getTitle(page).textContent();
    await page.keyboard.press(']');
    await expect(getTitle(page)).not.toHaveText(todayTitle);
    await page.keyboard.press('t');

    await expect(getTitle(page)).toHaveText(todayTitle);
  });

  test('? lists the shortcuts', async ({ page, openApp }) => {
    await openApp();
    await page.keyboard.press('?');

    await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toContainText(
      'New entry',
    );
  });
});
