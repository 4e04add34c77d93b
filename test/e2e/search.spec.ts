import { addEntry } from '../support/entries';
import { addEntries } from '../support/search';
import { addSensitiveEntries, MARKER } from '../support/sensitiveEntries';
import {
  getCard,
  getTextbox,
  openCard,
  openSection,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getResults, getSearchBox } from './support/search';

const RENT_BODY = 'The rent is due and the overdraft is at its limit.';

test('a new entry is found as its word is typed, and opens @both', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill('Café in 東京都');
  await saveEntry(page);
  await pressButton(page, 'Back');
  await openSection(page, 'Search');
  await expect(getSearchBox(page)).toBeFocused();

  await page.keyboard.type('CAF 東京');
  await expect(getResults(page)).toHaveCount(1);
  await expect(page).toHaveURL('/search');
  await openCard(page, 'Café in 東京都');

  await expect(page.getByRole('heading', { name: 'Café in 東京都' })).toBeVisible();
});

test('the box takes the focus again on return to the section @both', async ({ page, openApp }) => {
  await openApp({ path: '/search' });
  await getSearchBox(page).fill('otter');

  await openSection(page, 'Feed');
  await openSection(page, 'Search');

  await expect(getSearchBox(page)).toBeFocused();
});

test('tag and date filters narrow the results until removed', async ({ page, openApp }) => {
  const entries = [
    { title: 'Swim A', body: '#health', day: '2020-06-01' },
    { title: 'Swim B', body: '#health', day: '2024-06-01' },
    { title: 'Swim C', day: '2024-06-01' },
  ];
  await openApp({ path: '/search', seed: (services) => addEntries(services, entries) });
  await getSearchBox(page).fill('swim');

  await pressButton(page, 'Filter results');
  await pressButton(page, 'Tag: Any tag');
  await page.getByRole('radio', { name: '#health' }).click();
  await page.getByLabel('From', { exact: true }).fill('2024-01-01');
  await pressButton(page, 'Done');
  await expect(getResults(page)).toHaveText([/Swim B/]);
  await pressButton(page, 'Remove filter: #health');

  await expect(getResults(page)).toHaveCount(2);
});

test('hidden and blurred entries are not found', async ({ page, openApp }) => {
  async function seed(services) {
    await addSensitiveEntries(services, { isHidden: 1 });
    await addSensitiveEntries(services, { isBlurred: 1 });
    await addEntry(services, { title: MARKER });
  }
  await openApp({ path: '/search', seed });

  await getSearchBox(page).fill(MARKER);

  await expect(page.getByText('1 match', { exact: true })).toBeVisible();
  await expect(getResults(page)).toHaveCount(1);
});

test('scrolling reaches the oldest of many matches', async ({ page, openApp }) => {
  const entries = [
    { title: 'Walk one', day: '2017-01-01' },
    ...Array(60).fill({ title: 'Walk on' }),
  ];
  await openApp({ path: '/search', seed: (services) => addEntries(services, entries) });
  await getSearchBox(page).fill('walk');
  await getResults(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    expect(await getCard(page, 'Walk one').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});

test('related entries can be shown ahead of many exact matches', async ({ page, openApp }) => {
  const entries = [{ title: 'Friday', body: RENT_BODY }, ...Array(40).fill({ title: 'Money' })];
  await openApp({ path: '/search', seed: (services) => addEntries(services, entries) });
  await getSearchBox(page).fill('money');

  await pressButton(page, 'Show related');

  await expect(getResults(page)).toHaveText([/overdraft/]);
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('"money worries" finds rent and an overdraft by meaning', async ({
    page,
    context,
    openApp,
  }) => {
    const entries = [
      { title: 'Friday', body: RENT_BODY },
      { title: 'Sunday', body: 'Pruned the roses and planted tulip bulbs.' },
    ];
    await openApp({ seed: (services) => addEntries(services, entries) });
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await context.setOffline(true);
    await page.goto('/search');

    await getSearchBox(page).fill('money worries');

    await expect(getResults(page)).toHaveText([/Related.*overdraft/]);
  });
});
