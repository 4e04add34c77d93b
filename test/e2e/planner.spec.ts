import {
  getButton,
  getCard,
  getTextbox,
  getVisibleText,
  openSection,
  pressButton,
  saveEntry,
  startEntry,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  flickTouch,
  getCenter,
  getDragLabel,
  getTile,
  getTimeline,
  HOUR_HEIGHT,
  selectView,
  startDrag,
} from './support/planner';
import { addBlock } from '../support/entries';
import { addDueItem, addOverlappingBlocks } from '../support/planner';

const DAY_PATH = '/planner/day/2027-01-07';
const WEEK_PATH = '/planner/week/2027-01-07';

const getTitle = (page) => page.getByRole('heading', { level: 1 });

async function addAfternoon(services) {
  await addBlock(services, { title: 'Proposal', start: '15:00', end: '16:00' });
  return addBlock(services, { title: 'Walk', start: '13:00', end: '14:00' });
}

async function getColumnWidth(page) {
  return (await page.getByTestId('timeGrid').boundingBox()).width / 7;
}

test('acceptance 2: two overlapping blocks both show the overlap marker in the Day view @both', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: addOverlappingBlocks });
  await openSection(page, 'Planner');
  await selectView(page, 'Day');

  await expect(getTile(page, 'Deep work').getByText('Overlaps with Dentist')).toBeInViewport();
  await expect(getTile(page, 'Dentist').getByText('Overlaps with Deep work')).toBeInViewport();
  for (const title of ['Deep work', 'Dentist']) {
    await expect(getTile(page, title)).toHaveCSS('border-left-color', 'rgb(204, 10, 34)');
  }
});

test('an overlap is named in the editor, in the detail and on the card', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: addAfternoon });
  await startEntry(page, 'Time block');
  await getTextbox(page, 'Title').fill('Call');
  await expect(page.getByRole('alert')).toHaveText('Overlaps with Walk');

  await saveEntry(page);
  await expect(page.getByRole('alert')).toHaveText('Overlaps with Walk');

  await pressButton(page, 'Back');
  await expect(getCard(page, 'Call')).toContainText('Overlaps with Walk');
});

test('the notice moves a block to the next free slot', async ({ page, openApp }) => {
  await openApp({ path: DAY_PATH, seed: addOverlappingBlocks });
  await expect(page.getByText('1 h 30 min planned | 1 overlap')).toBeVisible();
  await pressButton(page, 'Move to 10:00');

  await expect(getTile(page, 'Dentist')).toHaveAccessibleName('Dentist, 10:00 – 11:00');
  await expect(page.getByText('2 h planned', { exact: true })).toBeVisible();
});

test('a drag shows the new time and its overlap, moves the block and can be undone @both', async ({
  page,
  openApp,
  hasTouch,
}) => {
  await openApp({ path: DAY_PATH, seed: addAfternoon });
  const drag = await startDrag(page, await getCenter(getTile(page, 'Walk')), { hasTouch });
  await drag.moveBy(0, 1.3 * HOUR_HEIGHT);
  await expect(getDragLabel(page)).toHaveText(/14:15 – 15:15.*Overlaps with Proposal/);
  await drag.release();
  await expect(getTile(page, 'Walk')).toHaveAccessibleName(/14:15 – 15:15/);

  await pressButton(page, 'Undo');
  await expect(getTile(page, 'Walk')).toHaveAccessibleName('Walk, 13:00 – 14:00');
});

test('dragging the bottom edge resizes a block @both', async ({ page, openApp, hasTouch }) => {
  await openApp({ path: DAY_PATH, seed: addAfternoon });
  const { x, y } = await getCenter(getTile(page, 'Walk'));
  const drag = await startDrag(page, { x, y: y + HOUR_HEIGHT / 2 - 4 }, { hasTouch });
  await drag.moveBy(0, HOUR_HEIGHT / 2);
  await drag.release();

  await expect(getTile(page, 'Walk')).toHaveAccessibleName('Walk, 13:00 – 14:30');
});

test('a tap on empty time makes a block', async ({ page, openApp }) => {
  await openApp({ path: DAY_PATH, seed: addAfternoon });
  const { x, y } = await getCenter(getTile(page, 'Proposal'));
  await page.touchscreen.tap(x, y + HOUR_HEIGHT + 5);
  await getTextbox(page, 'Title').fill('Plan for Friday');
  await pressButton(page, 'Save');

  await expect(getTile(page, 'Plan for Friday')).toHaveAccessibleName(/16:30 – 17:30/);
});

test('a drag over empty time makes a block of that length @both', async ({
  page,
  openApp,
  hasTouch,
}) => {
  await openApp({ path: WEEK_PATH, seed: addAfternoon });
  const { x, y } = await getCenter(getTile(page, 'Walk'));
  const drag = await startDrag(page, { x: x + (await getColumnWidth(page)), y }, { hasTouch });
  await drag.moveBy(0, 2 * HOUR_HEIGHT);
  await drag.release();
  await expect(getTextbox(page, 'Title')).toBeFocused();
  await page.keyboard.type('Museum\n');

  await expect(page.getByText('Added for tomorrow, 13:30 – 15:30')).toBeVisible();
});

test('a drag to the edge scrolls, and Escape cancels it @desktop', async ({ page, openApp }) => {
  await openApp({ path: WEEK_PATH, seed: addAfternoon });
  const origin = await getCenter(getTile(page, 'Proposal'));
  const drag = await startDrag(page, origin);
  await drag.moveBy(0, (await getTimeline(page).boundingBox()).y - origin.y);
  await expect(getTimeline(page).getByText('06:00', { exact: true })).toBeInViewport();

  await page.keyboard.press('Escape');
  await drag.release();
  await expect(getDragLabel(page)).toBeHidden();
  await expect(getTile(page, 'Proposal')).toHaveAccessibleName('Proposal, 15:00 – 16:00');
});

test('a touch that moves at once scrolls or swipes, and never moves a block', async ({
  page,
  openApp,
}) => {
  await openApp({ path: DAY_PATH, seed: addAfternoon });
  await flickTouch(page, await getCenter(getTile(page, 'Walk')), { x: 0, y: 2 * HOUR_HEIGHT });
  await expect(getTimeline(page).getByText('11:00', { exact: true })).toBeInViewport();

  await flickTouch(page, await getCenter(getTile(page, 'Walk')), { x: -150, y: 0 });
  await expect(getTitle(page)).toHaveText('Tomorrow | Fri 8 Jan');

  await pressButton(page, 'Today');
  await expect(getTile(page, 'Walk')).toHaveAccessibleName('Walk, 13:00 – 14:00');
});

test('a keyboard moves, resizes and opens a block @desktop', async ({ page, openApp }) => {
  await openApp({ path: WEEK_PATH, seed: addAfternoon });
  await getTile(page, 'Walk').focus();
  for (const key of ['Alt+ArrowRight', 'Alt+ArrowDown', 'Alt+ArrowDown', 'Shift+ArrowDown']) {
    await page.keyboard.press(key);
  }
  await expect(page.getByText('Changed to tomorrow, 13:30 – 14:45')).toBeVisible();

  await page.keyboard.press('Enter');
  await expect(getTitle(page)).toHaveText('Walk');
});

test('the focus follows a block that a keyboard moves to another day @desktop', async ({
  page,
  openApp,
}) => {
  await openApp({ path: DAY_PATH, seed: addAfternoon });
  await getTile(page, 'Walk').focus();
  await page.keyboard.press('Alt+ArrowRight');

  await expect(getTitle(page)).toHaveText('Tomorrow | Fri 8 Jan');
  await expect(getTile(page, 'Walk')).toBeFocused();
});

test('stepping to another day scrolls to its blocks', async ({ page, openApp }) => {
  await openApp({
    path: DAY_PATH,
    seed: (services) =>
      addBlock(services, { title: 'Film', day: '2027-01-08', start: '21:00', end: '22:00' }),
  });
  await pressButton(page, 'Next day');

  await expect(getTile(page, 'Film')).toBeInViewport();
});

test('"Add details" keeps a title that was typed without a time', async ({ page, openApp }) => {
  await openApp({ path: DAY_PATH });
  await pressButton(page, 'Add');
  await getTextbox(page, 'Quick add').fill('Dentist');
  await pressButton(page, 'Add details');

  await expect(getTextbox(page, 'Title')).toHaveValue('Dentist');
});

/** On a phone, the field is behind the Add button. */
async function fillQuickAdd(page, text, { hasTouch }) {
  if (hasTouch) await pressButton(page, 'Add');
  await getTextbox(page, 'Quick add').fill(text);
}

test('quick add shows what it understood and the overlap before saving @both', async ({
  page,
  openApp,
  hasTouch,
}) => {
  await openApp({ path: DAY_PATH, seed: addAfternoon });
  await fillQuickAdd(page, 'Lunch today 13:30 for 45 min', { hasTouch });
  await expect(page.getByText('Thu 7 Jan | 13:30 – 14:15 | 45 min')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Overlaps with Walk');

  await pressButton(page, 'Move to 14:00');
  await pressButton(page, 'Save');
  await expect(getTile(page, 'Lunch')).toHaveAccessibleName('Lunch, 14:00 – 14:45');
});

test('quick add scrolls to a block that is out of view @both', async ({
  page,
  openApp,
  hasTouch,
}) => {
  await openApp({ path: DAY_PATH, seed: addAfternoon });
  await fillQuickAdd(page, 'Flight today 01:00', { hasTouch });
  await pressButton(page, 'Save');

  await expect(getTile(page, 'Flight')).toBeInViewport({ ratio: 1 });
});

test('the month shows load and overlaps and leads to the day', async ({ page, openApp }) => {
  await openApp({ path: '/planner/month/2026-12-20', seed: addOverlappingBlocks });
  await pressButton(page, 'Next month');
  await page
    .getByRole('button', { name: / 7 January 2027, 1 h 30 min planned, 1 overlap/ })
    .click();
  await expect(page).toHaveURL(DAY_PATH);
  await expect(getTile(page, 'Dentist')).toBeVisible();
});

test('the Today pane shows blocks, and an overdue item can be ticked there @desktop', async ({
  page,
  openApp,
}) => {
  await openApp({
    async seed(services) {
      await addAfternoon(services);
      await addDueItem(services, 'Return the drill', '2027-01-02');
    },
  });
  const pane = page.getByRole('complementary', { name: 'Today' });
  await expect(getButton(pane, 'Walk, 13:00 – 14:00')).toBeVisible();

  await pane.getByRole('checkbox', { name: 'Return the drill' }).click();
  await expect(pane.getByRole('checkbox', { name: 'Return the drill' })).toBeChecked();
});

test('a copied link opens its block until the block is deleted', async ({
  page,
  context,
  openApp,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp({ path: DAY_PATH, seed: addAfternoon });
  await getTile(page, 'Walk').tap();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Copy link');
  await page.getByText('Link copied').waitFor();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  await page.goto(link);
  await expect(getTitle(page)).toHaveText('Walk');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete this entry?' }), 'Delete');
  await getCard(page, 'Proposal').waitFor();
  await page.goto(link);
  await expect(getVisibleText(page, 'This entry was deleted')).toBeVisible();
});

for (const [timezoneId, saturday] of [
  ['America/New_York', '2027-03-13'],
  ['Australia/Adelaide', '2027-04-03'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a block dragged onto the day the clocks change keeps its time and length @desktop', async ({
      page,
      openApp,
    }) => {
      await openApp({
        path: `/planner/week/${saturday}`,
        seed: (services) =>
          addBlock(services, { title: 'Swim', day: saturday, start: '09:00', end: '10:00' }),
      });
      const drag = await startDrag(page, await getCenter(getTile(page, 'Swim')));
      await drag.moveBy(await getColumnWidth(page), 0);
      await drag.release();

      await expect(page.getByRole('button', { name: /^Sunday.*, 1 h planned/ })).toBeVisible();
      await expect(getTile(page, 'Swim')).toHaveAccessibleName('Swim, 09:00 – 10:00');
    });
  });
}
