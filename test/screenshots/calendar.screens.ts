import { captureScreen } from './capture';
import { seedCalendar } from '../../dev/samples/calendar';
import { pressButton } from '../e2e/support/actions';
import { getPlannerItem, openCalendarFile, overrideEvent } from '../e2e/support/calendar';
import { test } from '../e2e/support/fixtures';
import { createIcs } from '../support/calendars';

const SCHOOL_ICS = createIcs(
  [
    ['SUMMARY:Sports day', 'DTSTART:20270611'],
    ['SUMMARY:Spring concert', 'DTSTART:20270230'],
  ],
  ['X-WR-CALNAME:Hillside Primary School term dates and clubs'],
);

test('calendar files', async ({ page, openApp }) => {
  await openApp({ path: '/settings/calendars' });
  await page.getByText('Export an .ics file').waitFor();
  await captureScreen(page, 'calendars-empty');
  await openCalendarFile(page, 'school.ics', SCHOOL_ICS);
  await openCalendarFile(page, 'Bins.ics', createIcs([['SUMMARY:Glass', 'DTSTART:20270111']]));
  await openCalendarFile(page, 'budget.ics', 'rent,900');
  await captureScreen(page, 'calendars');
  await openCalendarFile(page, 'Bins.ics', createIcs([['SUMMARY:Paper', 'DTSTART:20270118']]));
  await captureScreen(page, 'calendar-replace');
  await page.goto('/settings/calendar-overrides');
  await page.getByText('No overrides').waitFor();
  await captureScreen(page, 'calendar-overrides-empty');
});

test('calendar event and overrides', async ({ page, openApp }) => {
  await openApp({
    path: '/planner/day/2027-01-12',
    seed: ({ database }) => database.write(seedCalendar),
  });
  await overrideEvent(page, 'Team call', 'Free', 'Whole series');
  await getPlannerItem(page, 'Team call').first().click();
  await captureScreen(page, 'calendar-event');
  await pressButton(page.getByRole('dialog'), 'Close');
  await overrideEvent(page, 'Team call', 'Hidden');
  await page.getByText('Hidden: Team call').waitFor();
  await page.goto('/settings/calendar-overrides');
  await page.getByText('Whole series').waitFor();
  await captureScreen(page, 'calendar-overrides');
});
