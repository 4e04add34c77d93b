import AxeBuilder from '@axe-core/playwright';

import { addCalendarFile, createIcs } from '../support/calendars';
import { addBlock } from '../support/entries';
import { getButton, getVisibleText, openSection, pressButton } from './support/actions';
import { getPlannerItem, openCalendarFile, overrideEvent } from './support/calendar';
import { expect, test } from './support/fixtures';

const DAY_PATH = '/planner/day/2027-01-07';
const WEEK_PATH = '/planner/week/2027-01-07';

const TEAM_CALL = [
  'UID:team-call',
  'SUMMARY:Team call',
  'DTSTART;TZID=GMT Standard Time:20270107T110000',
  'DURATION:PT45M',
  'RRULE:FREQ=DAILY',
];

async function seedOverlap(services) {
  await addCalendarFile(services, createIcs([TEAM_CALL]));
  await addBlock(services, { title: 'Deep work', start: '11:30', end: '13:00' });
}

test('an opened file shows its events in the planner @desktop', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await pressButton(page, 'Calendars');
  await openCalendarFile(page, 'work.ics', createIcs([TEAM_CALL]));

  await expect(page.getByRole('switch', { name: 'work' })).toContainText('Opened today 12:4');
  await openSection(page, 'Planner');
  await expect(getPlannerItem(page, 'Team call').first()).toHaveAccessibleName(/11:00 – 11:45/);
});

test('a file that is no calendar is refused by name', async ({ page, openApp }) => {
  await openApp({ path: '/settings/calendars' });
  await openCalendarFile(page, 'budget.ics', 'rent,900');

  await expect(page.getByRole('alert')).toContainText('“budget.ics” is not a calendar');
});

test('marking an event free by keyboard clears the overlap @desktop', async ({ page, openApp }) => {
  await openApp({ path: DAY_PATH, seed: seedOverlap });
  const block = getPlannerItem(page, 'Deep work').first();
  await expect(block).toHaveAccessibleName(/Overlaps with Team call/);

  await getPlannerItem(page, 'Team call').first().press('Enter');
  await page.getByRole('radio', { name: 'Free' }).press('Space');
  await getButton(page, 'Save').press('Enter');

  await expect(block).not.toHaveAccessibleName(/Overlaps/);
});

test('hiding one occurrence keeps the next', async ({ page, openApp }) => {
  await openApp({ path: DAY_PATH, seed: seedOverlap });
  await overrideEvent(page, 'Team call', 'Hidden');
  await expect(getPlannerItem(page, 'Team call')).toHaveCount(0);

  await page.goto('/planner/day/2027-01-08');
  await expect(getPlannerItem(page, 'Team call')).toHaveCount(1);
});

test('a hidden series can be brought back in Settings', async ({ page, openApp }) => {
  await openApp({ path: DAY_PATH, seed: seedOverlap });
  await overrideEvent(page, 'Team call', 'Hidden', 'Whole series');
  await openSection(page, 'Settings');
  await pressButton(page, 'Calendar overrides');
  await pressButton(page, 'Remove override: Team call, Whole series');
  await getVisibleText(page, 'No overrides').waitFor();

  await page.goto(DAY_PATH);
  await expect(getPlannerItem(page, 'Team call')).toHaveCount(1);
});

test('a newer copy replaces the old and keeps the overrides @desktop', async ({
  page,
  openApp,
}) => {
  await openApp({ path: WEEK_PATH, seed: seedOverlap });
  await overrideEvent(page, 'Team call', 'Hidden');
  await page.goto('/settings/calendars');
  const newerText = createIcs([TEAM_CALL]).replace('Team call', 'Stand-up');
  await openCalendarFile(page, 'work (1).ics', newerText);
  await getVisibleText(page, 'Updated work').waitFor();

  await page.goto(WEEK_PATH);
  await expect(getPlannerItem(page, 'Stand-up')).toHaveCount(3);
  await expect(getPlannerItem(page, 'Team call')).toHaveCount(0);
});

test('a different calendar with the same name can be kept too', async ({ page, openApp }) => {
  await openApp({ path: '/settings/calendars', seed: seedOverlap });
  await openCalendarFile(page, 'work.ics', createIcs([['SUMMARY:Shift', 'DTSTART:20270109']]));
  await pressButton(page, 'Keep both');

  await expect(page.getByRole('switch', { name: 'work' })).toHaveCount(2);
});

test('the event dialog has no accessibility violations', async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp({ path: DAY_PATH, seed: seedOverlap });
  await getPlannerItem(page, 'Team call').tap();
  await page.getByRole('dialog').waitFor();

  const { violations } = await new AxeBuilder({ page }).include('[role="dialog"]').analyze();
  expect(violations).toEqual([]);
});

const ZONE_CASES = [
  { timezoneId: 'America/Los_Angeles', day: '2027-11-07', expectedTime: '03:00 – 03:45' },
  { timezoneId: 'Australia/Adelaide', day: '2027-10-03', expectedTime: '20:30 – 21:15' },
  { timezoneId: 'Pacific/Auckland', day: '2027-04-04', expectedTime: '22:00 – 22:45' },
];

for (const { timezoneId, day, expectedTime } of ZONE_CASES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('events appear once, at local time, on the day the clocks change', async ({
      page,
      openApp,
    }) => {
      const dailyAllDay = ['SUMMARY:On call', 'DTSTART;VALUE=DATE:20270101', 'RRULE:FREQ=DAILY'];
      const seed = (services) => addCalendarFile(services, createIcs([TEAM_CALL, dailyAllDay]));
      await openApp({ path: `/planner/day/${day}`, seed });

      await expect(getPlannerItem(page, 'Team call')).toHaveAccessibleName(
        new RegExp(expectedTime),
      );
      await page.getByRole('button', { name: 'On call' }).tap();
      const dayOfMonth = Number(day.slice(-2));
      await expect(page.getByRole('dialog')).toContainText(
        new RegExp(`Sun ${dayOfMonth} \\w+ \\| All day`),
      );
    });
  });
}
