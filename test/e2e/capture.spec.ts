import { addWeightTable } from '../support/capture';
import { addChecklist } from '../support/checklists';
import {
  getButton,
  getCard,
  getTextbox,
  openSection,
  pressButton,
  saveEntry,
} from './support/actions';
import { shareToApp } from './support/capture';
import { expect, test } from './support/fixtures';
import { enterPasscode, seedPasscode } from './support/lock';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copyLink(page, name) {
  await pressButton(page, name);
  await page.getByText('Link copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a copied checklist link adds its item once, and leaves the address', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/settings/automations',
    seed: (services) => addChecklist(services, { title: 'Groceries', lines: ['Bread'] }),
  });
  await page.goto(`${await copyLink(page, 'Groceries')}Oat milk`);
  await page.getByText('Added 1 item to “Groceries”').waitFor();
  await expect(page).toHaveURL('/');
  await page.reload();

  await expect(getCard(page, 'Groceries').getByText('Oat milk')).toHaveCount(1);
});

test('a copied table link logs a row @desktop', async ({ page, openApp }) => {
  await openApp({ path: '/settings/automations', seed: addWeightTable });
  await page.goto(`${await copyLink(page, 'Weight')}72,5`);

  await expect(page.getByRole('article')).toContainText('72.5 kg');
});

test('a link without the key asks, also after the lock and a restart', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/add/entry?title=Idea&text=Plant+garlic',
    seed: (services) => seedPasscode(services, { isLockOn: 1 }),
  });
  await page.reload();
  await enterPasscode(page);
  const dialog = page.getByRole('dialog', { name: 'Add to the feed?' });
  await expect(dialog).toContainText('Plant garlic');
  await expect(page.getByText('Nothing yet')).toBeAttached();
  await pressButton(dialog, 'Add');

  await expect(getCard(page, 'Idea')).toContainText('Plant garlic');
});

test('a postponed request for a missing checklist can be kept as a note', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/add/items?checklist=Camping&text=Tent+pegs' });
  await pressButton(page.getByRole('dialog'), 'Add');
  await page.getByText('There is no checklist named “Camping”.').waitFor();
  await pressButton(page.getByRole('dialog'), 'Close');
  await openSection(page, 'Settings');
  await pressButton(page, 'Waiting for your answer');
  await pressButton(page, 'Keep as note');
  await openSection(page, 'Feed');

  await expect(page.getByRole('article')).toContainText('Tent pegs');
});

test('a shortcut link opens an empty editor of its kind', async ({ page, openApp }) => {
  await openApp({ path: '/new/journal' });
  await getTextbox(page, 'Title').fill('From the launcher');
  await saveEntry(page);
  await pressButton(page, 'Back');

  await expect(getCard(page, 'From the launcher')).toContainText('Journal');
});

test.describe('sharing into the installed app @desktop', () => {
  test.use({ serviceWorkers: 'allow' });

  test('text and a file become a draft, with no network', async ({ page, context, openApp }) => {
    await openApp();
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    await context.setOffline(true);
    const files = [
      { name: 'ticket.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') },
    ];
    await shareToApp(page, { title: 'Night train', text: 'Coach 4', files });
    await expect(getTextbox(page, 'Body')).toHaveText('Coach 4');
    await saveEntry(page);

    await expect(page.getByText('ticket.pdf').last()).toBeVisible();
  });

  test('a shared link is not fetched, and can go on to the recipe import', async ({
    page,
    openApp,
  }) => {
    await openApp();
    await shareToApp(page, { title: 'Soup', url: 'https://recipes.example/soup' });
    await getButton(page, 'Import as recipe').click();

    await expect(page.getByRole('textbox', { name: /link/i })).toHaveValue(
      'https://recipes.example/soup',
    );
  });
});
