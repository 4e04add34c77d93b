import { addEntry } from '../support/entries';
import { getButton, getCard, getTextbox, openSection, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function seedEntries(services) {
  await addEntry(services, { title: 'Leak', body: 'The #house/roof and the #household' });
  await addEntry(services, { title: 'Paint', body: 'For the #house' });
  await addEntry(services, { title: 'Walk', body: 'A good #life' });
}

const getTree = (page) => page.getByRole('region', { name: 'Tag tree' });

async function chooseAction(page, label, actionLabel) {
  await pressButton(page, `Actions for ${label}`);
  await pressButton(page, actionLabel);
}

test.beforeEach(({ openApp }) => openApp({ path: '/tags', seed: seedEntries }));

test('a moved tag takes its children and its entries along', async ({ page }) => {
  await chooseAction(page, '#house', 'Move');
  await pressButton(page.getByRole('dialog'), '#life');
  await pressButton(getTree(page), '#life/house/roof, 1 entry');

  await expect(getCard(page, 'Leak')).toContainText('The #life/house/roof and the #household');
});

test('a rename to an existing tag merges after asking', async ({ page }) => {
  await chooseAction(page, '#house', 'Rename');
  await getTextbox(page, 'Tag name').fill('#LIFE');
  await pressButton(page, 'Rename');
  await pressButton(page, 'Merge');

  await expect(getButton(getTree(page), '#life, 3 entries')).toBeVisible();
});

test('the chart is drawn again after visiting another section @desktop', async ({ page }) => {
  await page.locator('canvas').waitFor();
  await openSection(page, 'Feed');
  await expect(page.locator('canvas')).toHaveCount(0);
  await openSection(page, 'Tags');

  await expect(page.locator('canvas')).toBeVisible();
});

test('a bubble opens its entries from the keyboard @desktop', async ({ page }) => {
  const chart = page.getByRole('region', { name: 'Tag chart' });
  await expect(chart.locator('canvas')).toBeVisible();
  await getButton(chart, '#house, 2 entries').press('Enter');

  await expect(page.getByRole('article')).toHaveText([/Paint/, /Leak/]);
});
