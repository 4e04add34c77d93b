import { addBlock, addEntry } from '../support/entries';
import {
  getButton,
  getCard,
  getTextbox,
  getVisibleText,
  openCard,
  openSection,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';

const EMPTY_MESSAGE = 'Nothing yet — tap + to write your first entry.';

test('acceptance 1: a fresh install shows the empty feed and no sign-in @both', async ({
  page,
  openApp,
}) => {
  await openApp();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(page.getByText(/sign in|log in/i)).toHaveCount(0);
});

test('a saved journal entry is in the feed after a reload @both', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Journal');
  await getTextbox(page, 'Title').fill('First frost');
  await getTextbox(page, 'Body').fill('The pond had a skin of ice.');
  await saveEntry(page);
  await page.reload();
  await pressButton(page, 'Back');

  await expect(getCard(page, 'First frost')).toContainText('The pond had a skin of ice.');
});

test('deleting an entry asks first', async ({ page, openApp }) => {
  await openApp({ seed: (services) => addEntry(services, { title: 'Old note' }) });
  await openCard(page, 'Old note');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete this entry?' }), 'Delete');

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('upcoming entries beyond the nearest three unfold in place', async ({ page, openApp }) => {
  async function seed(services) {
    for (const hour of [14, 15, 16, 17, 18]) {
      await addBlock(services, { title: `Block ${hour}`, start: `${hour}:00`, end: `${hour}:30` });
    }
  }
  await openApp({ seed });
  await expect(page.getByRole('article')).toHaveCount(3);

  await pressButton(page, 'Upcoming | 2 more');

  await expect(page.getByRole('article')).toHaveCount(5);
});

test('the kind filter survives a reload', async ({ page, openApp }) => {
  async function seed(services) {
    await addEntry(services, { title: 'A note' });
    await addEntry(services, { title: 'A journal entry', contentKind: 'journal' });
  }
  await openApp({ seed });
  await pressButton(page, 'Filter');
  await page.getByRole('radio', { name: 'Notes' }).click();
  await page.waitForURL(/kind=note/);
  await page.reload();

  await expect(page.getByRole('article')).toHaveText([/A note/]);
});

test('jumping to a date starts the feed there', async ({ page, openApp }) => {
  async function seed(services) {
    await addEntry(services, { title: 'Recent' });
    await addEntry(services, { title: 'Long ago', day: '2020-05-03' });
  }
  await openApp({ seed });
  await pressButton(page, 'Filter');
  await page.getByLabel('Date', { exact: true }).fill('2020-06-01');
  await pressButton(page, 'Jump to date');

  await expect(page.getByRole('article')).toHaveText([/Long ago/]);
  await expect(getButton(page, 'Later | 1 more')).toBeVisible();
});

test('the feed keeps its scroll position behind an entry', async ({ page, openApp }) => {
  async function seed(services) {
    for (let index = 80; index > 0; index--) await addEntry(services, { title: `Note ${index}` });
  }
  await openApp({ seed });
  await getCard(page, 'Note 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getCard(page, 'Note 40')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await openCard(page, 'Note 40');
  await pressButton(page, 'Back');

  await expect(getCard(page, 'Note 40')).toBeInViewport();
});

test('the browser’s Back button leaves an entry', async ({ page, openApp }) => {
  await openApp({ seed: (services) => addEntry(services, { title: 'A note' }) });
  await openCard(page, 'A note');
  await page.waitForURL(/entry/);
  await page.goBack();

  await expect(getVisibleText(page, 'Today | Thu 7 Jan')).toBeVisible();
});

test('the theme and palette survive a reload', async ({ page, openApp }) => {
  await openApp();
  await openSection(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Fern' }).click();
  await page.reload();

  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(3, 10, 6)');
});
