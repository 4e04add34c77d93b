import AxeBuilder from '@axe-core/playwright';

import { insertDocuments } from '@/core/entries/entryDocument';
import { toInstant } from '@/core/time/days';

import { TEST_DAY } from '../fakes/fakeClock';
import { addBlock, addEntry } from '../support/entries';
import { addRoutine, addTemplate, buildChecklist, buildDocument } from '../support/routines';
import {
  getButton,
  getCard,
  getTextbox,
  getVisibleText,
  openCard,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect, shiftDate, test } from './support/fixtures';
import { enterPasscode, leaveApp, seedPasscode } from './support/lock';
import { getTile } from './support/planner';

/** Closes `page`, and opens the feed in `windowCount` new windows at noon on `day`. */
async function reopenApp(page, day, windowCount = 1) {
  const context = page.context();
  await page.close();
  await context.addInitScript(shiftDate, toInstant(day, '12:00') - Date.now());
  const pages = await Promise.all(Array.from({ length: windowCount }, () => context.newPage()));
  await Promise.all(pages.map((newPage) => newPage.goto('/')));
  return pages;
}

function getPreview(page) {
  return page.getByRole('group', { name: 'Preview' });
}

test('acceptance 7: a daily routine has made 3 entries after the app was closed for 3 days', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/routines' });
  await pressButton(page, 'New routine');
  await pressButton(page, 'Template');
  await pressButton(page.getByRole('dialog'), 'Journal');
  await getTextbox(page, 'Template name').fill('Morning pages');
  await pressButton(page, 'Save template');
  await expect(getPreview(page)).toContainText('Every day at 08:00, add “Morning pages”.');
  await pressButton(page, 'Save');
  await expect(getCard(page, 'Morning pages')).toContainText('Next run tomorrow 08:00');

  const [laterPage] = await reopenApp(page, '2027-01-10');

  await expect(getCard(laterPage, 'Morning pages')).toHaveCount(3);
  await expect(laterPage.getByRole('heading', { level: 2 })).toHaveText([
    /10 Jan/,
    /9 Jan/,
    /8 Jan/,
  ]);
});

test('two windows that open together make each entry once', async ({ page, openApp }) => {
  await openApp({ seed: (services) => addRoutine(services) });

  for (const laterPage of await reopenApp(page, '2027-01-09', 2)) {
    await expect(getCard(laterPage, 'Stretch')).toHaveCount(2);
  }
});

test('a checklist saved as a template starts unticked, with moved due dates @both', async ({
  page,
  openApp,
}) => {
  function seed(services) {
    const checklist = buildChecklist(services, 'Socks', { completedAt: 1, dueDay: '2027-01-08' });
    return services.database.write((writer) => insertDocuments(writer, [checklist]));
  }
  await openApp({ seed });
  await openCard(page, 'Packing');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Save as template');
  await pressButton(page, 'Save template');
  await expect(getVisibleText(page, 'Due 1 day later')).toBeVisible();

  await page.goto('/');
  await startEntry(page, 'From template');
  await page.getByLabel('Day of the new entry').fill('2027-01-20');
  await openCard(page.getByRole('region', { name: 'Templates' }), 'Packing');
  await saveEntry(page);

  await expect(page.getByRole('checkbox', { name: 'Socks' }).last()).not.toBeChecked();
  await expect(getVisibleText(page, 'Due Thu 21 Jan').last()).toBeVisible();
});

test('a template of a blurred entry is blurred, and so is its new entry', async ({
  page,
  openApp,
}) => {
  await openApp({
    seed: (services) => addEntry(services, { title: 'Therapy', isBlurred: 1 }),
    path: ({ id }) => `/entry/${id}`,
  });
  for (const name of [
    'Show entry',
    'More actions',
    'Save as template',
    'Save template',
    'Show template',
    'Use today',
  ]) {
    await pressButton(page, name);
  }
  await saveEntry(page);

  await page.goto('/');

  await expect(getCard(page, 'Blurred entry')).toHaveCount(2);
});

test('the builder reads a schedule back, and is accessible', async ({ page, openApp }) => {
  await openApp({ seed: (services) => addRoutine(services), path: ({ id }) => `/routine/${id}` });

  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await expect(getPreview(page)).toContainText('Every Monday and Thursday at 08:00');
  expect((await new AxeBuilder({ page }).withTags(['wcag2a']).analyze()).violations).toEqual([]);

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Day of the month' }).click();
  await page.getByRole('radio', { name: '31' }).click();
  await expect(getPreview(page)).toContainText(/on the last day.*31 Jan.*28 Feb.*31 Mar/);
});

test('a coming run overlaps a block until its routine is paused @desktop', async ({
  page,
  openApp,
}) => {
  async function seed(services) {
    await addBlock(services, { title: 'Dentist', start: '14:30', end: '15:30' });
    const block = buildDocument(services, { startAt: toInstant(TEST_DAY, '14:00') });
    await addRoutine(services, { time: '14:00' }, block);
  }
  await openApp({ seed, path: `/planner/day/${TEST_DAY}` });
  await expect(getTile(page, 'Dentist')).toContainText('Overlaps with Stretch');

  await getTile(page, 'Stretch').click();
  await pressButton(page, 'Pause');
  await getButton(page, 'Resume').waitFor();
  await pressButton(page, 'Back');

  await expect(getTile(page, 'Dentist')).not.toContainText('Overlaps');
  await expect(getTile(page, 'Stretch')).toHaveCount(0);
});

test('a routine says that its template was deleted', async ({ page, openApp }) => {
  await openApp({ seed: (services) => addRoutine(services), path: '/routines?tab=templates' });
  await openCard(page, 'Stretch');
  await pressButton(page, 'Delete template');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await page.getByRole('tab', { name: 'Routines' }).click();

  await expect(getCard(page, 'Deleted template')).toContainText(
    /Stopped.*Its template was deleted/,
  );
});

test('an unsaved edit of a template survives the lock', async ({ page, openApp }) => {
  async function seed(services) {
    await seedPasscode(services, { isLockOn: 1 });
    return addTemplate(services, buildDocument(services));
  }
  await openApp({ seed, path: (templateId) => `/template/${templateId}/edit` });
  await enterPasscode(page);
  await getTextbox(page, 'Template name').fill('Yoga');

  await leaveApp(page);
  await enterPasscode(page);
  await pressButton(page, 'Save template');

  await expect(page.getByRole('heading', { level: 1, name: 'Yoga' })).toBeVisible();
});

test('reloading asks before it drops an unsaved template', async ({ page, openApp }) => {
  await openApp({ path: '/template/new/edit?kind=note' });
  await getTextbox(page, 'Body').click();
  await page.keyboard.type('Three good things');
  const dialogEvent = page.waitForEvent('dialog');
  void page.evaluate(() => location.reload());
  await (await dialogEvent).dismiss();

  await expect(getTextbox(page, 'Body')).toHaveText('Three good things');
});
