import AxeBuilder from '@axe-core/playwright';

import { getButton, getCard, getTextbox } from './support/actions';
import { getItemCheckbox, getItemList } from './support/checklists';
import { expect, test } from './support/fixtures';
import { activateByKeyboard, expectFocusInScreen, tabTo } from './support/keyboard';
import { fillPathPattern, getPathParameters, listRoutes, navigateInPage } from './support/routes';
import { addChecklist } from '../support/checklists';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The default mode opens a second page for each run, which only frames need.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

async function startEntryByKeyboard(page, kindLabel) {
  await page.keyboard.press('n');
  await activateByKeyboard(getButton(page.getByRole('dialog'), kindLabel));
  await getButton(page, 'Save').waitFor();
  await expectFocusInScreen(page);
}

async function saveEntryByKeyboard(page) {
  await activateByKeyboard(getButton(page, 'Save'));
  await getButton(page, 'More actions').waitFor();
  await expectFocusInScreen(page);
}

test('no route has a serious accessibility violation @both', async ({
  page,
  openApp,
  hasTouch,
}) => {
  test.slow();
  // The phone's run covers the dark theme too.
  if (hasTouch) await page.emulateMedia({ colorScheme: 'dark' });
  const parameters = await openApp({ withSamples: true, seed: getPathParameters });

  for (const { pattern, title } of listRoutes()) {
    await navigateInPage(page, fillPathPattern(pattern, parameters));

    await expect(page).toHaveTitle(`${title} | Daystrand`);
    expect.soft(await listSeriousViolations(page), `/${pattern}`).toEqual([]);
  }
});

test('a block, a checklist and a meal are made by keyboard alone @desktop', async ({
  page,
  openApp,
}) => {
  await openApp();

  await startEntryByKeyboard(page, 'Time block');
  await page.keyboard.type('Dentist');
  await saveEntryByKeyboard(page);

  await startEntryByKeyboard(page, 'Checklist');
  await page.keyboard.type('Trip');
  await tabTo(getTextbox(page, 'New items'));
  await page.keyboard.type('Pack\nLeave\n');
  await saveEntryByKeyboard(page);
  await tabTo(getItemCheckbox(getItemList(page), 'Pack'));
  await page.keyboard.press('Space');

  await startEntryByKeyboard(page, 'Meal');
  await activateByKeyboard(getButton(page, 'Quick meal'));
  await tabTo(getTextbox(page, 'Name'));
  await page.keyboard.type('Pizza, 800 kcal\n');
  await expect(getButton(page, 'Quick meal')).toBeFocused();
  await saveEntryByKeyboard(page);

  await expect(getCard(page, 'Dentist')).toContainText('Time block');
  await expect(getCard(page, 'Trip')).toContainText('1 of 2');
  await expect(getCard(page, 'Pizza')).toContainText('800 kcal');
});

test('closing an entry returns focus to its card @both', async ({ page, openApp }) => {
  await openApp({ seed: (services) => addChecklist(services, { title: 'Trip', lines: ['Pack'] }) });
  const cardButton = getCard(page, 'Trip').getByRole('button');
  await activateByKeyboard(cardButton);
  await tabTo(getButton(page, 'More actions'));

  await page.keyboard.press('Escape');

  await expect(cardButton).toBeFocused();
});
