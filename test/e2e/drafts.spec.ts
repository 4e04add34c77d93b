import { addEntry } from '../support/entries';
import {
  getCard,
  getTextbox,
  getVisibleText,
  openCard,
  pressButton,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('text typed just before going back is kept as a draft @both', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill('Half a thought');
  await pressButton(page, 'Back');
  await expect(getCard(page, 'Half a thought')).toContainText('Draft');

  await openCard(page, 'Half a thought');

  await expect(getTextbox(page, 'Title')).toHaveValue('Half a thought');
});

test('text typed just before closing the window is kept as a draft', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill('Last words');
  await page.close({ runBeforeUnload: true });

  const nextPage = await context.newPage();
  await nextPage.goto('/');

  await expect(getCard(nextPage, 'Last words')).toContainText('Draft');
});

test('text survives the change between the wide and narrow layouts @desktop', async ({
  page,
  openApp,
}) => {
  await openApp();
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill('Still here');
  await page.setViewportSize({ width: 400, height: 800 });
  await expect(page.getByRole('navigation')).toHaveCount(0);

  await expect(getTextbox(page, 'Title')).toHaveValue('Still here');
});

test('an emptied draft leaves nothing', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Note');
  await getTextbox(page, 'Title').fill('Never mind');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await getTextbox(page, 'Title').clear();
  await pressButton(page, 'Back');

  await expect(page.getByText(/^Nothing yet/)).toBeVisible();
});

test('discarding changes restores the saved entry', async ({ page, openApp }) => {
  await openApp({
    seed: (services) => addEntry(services, { title: 'As saved' }),
    path: (entry) => `/entry/${entry.id}`,
  });
  await pressButton(page, 'Edit');
  await getTextbox(page, 'Title').fill('A worse title');
  await pressButton(page, 'Discard changes');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Edit');

  await expect(getTextbox(page, 'Title')).toHaveValue('As saved');
});

test('a block that ends before it starts is not saved', async ({ page, openApp }) => {
  await openApp();
  await startEntry(page, 'Time block');
  await page.getByLabel('Start time').fill('10:00');
  await page.getByLabel('End time').fill('09:00');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'The end must be after the start.')).toBeVisible();
  await expect(page).toHaveURL(/edit/);
});
