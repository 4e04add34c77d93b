import { captureScreen } from './capture';
import { getTextbox, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { getCenter, getTile, selectView, startDrag } from '../e2e/support/planner';
import { addBlock } from '../support/entries';
import { addDueItem } from '../support/planner';

async function captureViews(page, suffix) {
  for (const view of ['Month', 'Week', 'Day']) {
    await selectView(page, view);
    await captureScreen(page, `planner-${view.toLowerCase()}${suffix}`);
  }
}

async function seedCrowdedWeek(services) {
  const titles = [
    'Standup',
    'Design review',
    'Call the bank',
    'Physio',
    'School run',
    'Interview',
    'Tax return',
    'Piano',
  ];
  for (const [index, title] of titles.entries()) {
    await addBlock(services, { title, start: index % 2 ? '10:00' : '10:30', end: '11:30' });
  }
  await addBlock(services, { title: 'Tablets', start: '12:00', end: '12:05' });
  await addBlock(services, { title: 'Stretch', start: '12:05', end: '12:10' });
  await addBlock(services, { title: 'Therapy', start: '13:00', end: '13:30', isHidden: 1 });
  await addBlock(services, { title: 'Letter', start: '13:30', end: '14:15', isBlurred: 1 });
  await addBlock(services, {
    title: 'Conference',
    day: '2027-01-04',
    start: '11:00',
    endDay: '2027-01-06',
    end: '13:00',
  });
  for (const text of ['Return the drill', 'Renew the passport', 'Book the train'])
    await addDueItem(services, text, '2027-01-06');
}

test('empty planner', async ({ page, openApp }) => {
  await openApp({ path: '/planner' });
  await captureViews(page, '-empty');
});

test('crowded planner', async ({ page, openApp }) => {
  await openApp({ path: '/planner', seed: seedCrowdedWeek });
  await captureViews(page, '-crowded');
});

test('planner, drag and quick add', async ({ page, openApp, hasTouch }) => {
  await openApp({ path: '/planner', withSamples: true });
  await captureViews(page, '');

  const origin = await getCenter(getTile(page, 'Lunch walk'));
  const drag = await startDrag(page, origin, { hasTouch });
  await drag.moveBy(0, -100);
  await captureScreen(page, 'planner-drag');
  await drag.moveBy(0, 100);
  await drag.release();

  if (!(await getTextbox(page, 'Quick add').isVisible())) await pressButton(page, 'Add');
  await getTextbox(page, 'Quick add').fill('Lunch tomorrow 14:00 for 45 min');
  await captureScreen(page, 'planner-quick-add');
});
