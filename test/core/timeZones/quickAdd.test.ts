import { parseQuickAdd } from '@/core/planner/quickAdd/parseQuickAdd';
import { MINUTE_MS } from '@/core/time/clock';
import { toInstant } from '@/core/time/days';

import { TEST_DAY, TEST_TIME } from '../../fakes/fakeClock';
import { toLocalRange } from '../../support/planner';

/** Parses `text` on Thursday 7 January 2027 at 12:45. */
function parseText(text, options = {}) {
  const now = toInstant(TEST_DAY, TEST_TIME);
  return parseQuickAdd(text, { now, defaultDay: TEST_DAY, languageTag: 'en-GB', ...options });
}

test.each([
  ['Lunch tomorrow 12:30 for 45 min', 'Lunch', '01-08 12:30', '01-08 13:15'],
  ['Dentist fri 9-10am', 'Dentist', '01-08 09:00', '01-08 10:00'],
  ['  DENTIST,\u00A0FRIDAY  9 – 10 AM ', 'DENTIST', '01-08 09:00', '01-08 10:00'],
  ['Dentist on Friday from 9 to 10', 'Dentist', '01-08 09:00', '01-08 10:00'],
  ['Dentist jan 15 9-10am', 'Dentist', '01-15 09:00', '01-15 10:00'],
  ['Dentist 15 Jan 9-10am', 'Dentist', '01-15 09:00', '01-15 10:00'],
  ['Dentist 15 jan 9:30', 'Dentist', '01-15 09:30', '01-15 10:30'],
  ['Dentist 15 jan 9 am', 'Dentist', '01-15 09:00', '01-15 10:00'],
  ['Dentist 15 jan 9-10', 'Dentist', '01-15 09:00', '01-15 10:00'],
  ['Dentist 15.01.2027 9:00', 'Dentist', '01-15 09:00', '01-15 10:00'],
  ['Dentist 2027-02-03 09:00–10:00', 'Dentist', '02-03 09:00', '02-03 10:00'],
  ['Dentist on the 15th at 9am', 'Dentist', '01-15 09:00', '01-15 10:00'],
  ['Rent on the 1st', 'Rent', '02-01 09:00', '02-01 10:00'],
  ['Meeting on the 4th floor at 3pm', 'Meeting on the 4th floor', '01-07 15:00', '01-07 16:00'],
  ['Dentist 3.4. 9am', 'Dentist', '04-03 09:00', '04-03 10:00'],
  ['Study for two hours at 3pm', 'Study', '01-07 15:00', '01-07 17:00'],
  ['Run for two and a half hours at 3pm', 'Run', '01-07 15:00', '01-07 17:30'],
  ['Run for 1 1/2 hours at 3pm', 'Run', '01-07 15:00', '01-07 16:30'],
  ['Run for 1½ hours at 3pm', 'Run', '01-07 15:00', '01-07 16:30'],
  ['Run for 3/4 hour at 3pm', 'Run', '01-07 15:00', '01-07 15:45'],
  ['Meeting tomorrow 14h30', 'Meeting', '01-08 14:30', '01-08 15:30'],
  ['Meeting tomorrow at 9h', 'Meeting', '01-08 09:00', '01-08 10:00'],
  ['Meeting tomorrow 9h-10h30', 'Meeting', '01-08 09:00', '01-08 10:30'],
  ['Flight fri 7am for 14h30', 'Flight', '01-08 07:00', '01-08 21:30'],
  ['Flight 6:15-14:30', 'Flight', '01-07 06:15', '01-07 14:30'],
  ['Call tomorrow at 8 in the evening', 'Call', '01-08 20:00', '01-08 21:00'],
  ['Movie night friday 8pm', 'Movie night', '01-08 20:00', '01-08 21:00'],
  ['Movie night friday at 8', 'Movie night', '01-08 20:00', '01-08 21:00'],
  ['Movie night at 8', 'Movie night', '01-07 20:00', '01-07 21:00'],
  ['Parents evening 15 Jan 6pm', 'Parents evening', '01-15 18:00', '01-15 19:00'],
  ['Coffee morning wed 10am', 'Coffee morning', '01-13 10:00', '01-13 11:00'],
  ['Date night sat', 'Date night', '01-09 09:00', '01-09 10:00'],
  ['Pub friday night 8pm', 'Pub', '01-08 20:00', '01-08 21:00'],
  ['Dinner at 7:30', 'Dinner', '01-07 19:30', '01-07 20:30'],
  ['Call thursday at 5', 'Call', '01-07 17:00', '01-07 18:00'],
  ['Call thursday at 9am', 'Call', '01-14 09:00', '01-14 10:00'],
  ['Call next thursday at 5', 'Call', '01-14 17:00', '01-14 18:00'],
  ['Call at midnight', 'Call', '01-08 00:00', '01-08 01:00'],
  ['Launch tomorrow at midnight', 'Launch', '01-09 00:00', '01-09 01:00'],
  ['Buy sun cream 4pm', 'Buy sun cream', '01-07 16:00', '01-07 17:00'],
  ['Brunch sun with Sam at 11', 'Brunch with Sam', '01-10 11:00', '01-10 12:00'],
  ['Holiday all day friday', 'Holiday', '01-08 00:00', '01-09 00:00'],
  ['Standup 9.30', 'Standup', '01-07 09:30', '01-07 10:30'],
  ['Pay 12.50 tomorrow', 'Pay 12.50', '01-08 09:00', '01-08 10:00'],
  ['Pay 12.50 at 3', 'Pay 12.50', '01-07 15:00', '01-07 16:00'],
  ['Run 5.25 km tomorrow', 'Run 5.25 km', '01-08 09:00', '01-08 10:00'],
  ['Call at 3', 'Call', '01-07 15:00', '01-07 16:00'],
  ['Call 3-4', 'Call', '01-07 15:00', '01-07 16:00'],
  ['Flight sat 06:15', 'Flight', '01-09 06:15', '01-09 07:15'],
  ['Run sat 5-6am', 'Run', '01-09 05:00', '01-09 06:00'],
  ['Run tomorrow morning at 6', 'Run', '01-08 06:00', '01-08 07:00'],
  ['Gym 6-7pm', 'Gym', '01-07 18:00', '01-07 19:00'],
  ['Workshop 11-1pm', 'Workshop', '01-07 11:00', '01-07 13:00'],
  ['Work 9-5 monday', 'Work', '01-11 09:00', '01-11 17:00'],
  ['Work monday 9 to 5', 'Work', '01-11 09:00', '01-11 17:00'],
  ['Party sat 10pm-2am', 'Party', '01-09 22:00', '01-10 02:00'],
  ['Shift sat 23:00-03:00', 'Shift', '01-09 23:00', '01-10 03:00'],
  ['Film 10pm to midnight', 'Film', '01-07 22:00', '01-08 00:00'],
  ['Trip fri 9am to sun 6pm', 'Trip', '01-08 09:00', '01-10 18:00'],
  ['Trip 12-14 February', 'Trip', '02-12 00:00', '02-15 00:00'],
  ['Dinner tonight', 'Dinner', '01-07 19:00', '01-07 20:00'],
  ['Dinner tonight at 8', 'Dinner', '01-07 20:00', '01-07 21:00'],
  ['Call in 2 hours for 20 min', 'Call', '01-07 14:45', '01-07 15:05'],
  ['Call in half an hour', 'Call', '01-07 13:15', '01-07 14:15'],
  ['Haircut tomorrow', 'Haircut', '01-08 09:00', '01-08 10:00'],
  ['Nap for 20 min', 'Nap', '01-07 13:00', '01-07 13:20'],
  ['Morning run tomorrow 7am', 'Morning run', '01-08 07:00', '01-08 08:00'],
  ['Sun salutation tomorrow 7am', 'Sun salutation', '01-08 07:00', '01-08 08:00'],
  ['Tomorrow lunch with May at 1pm', 'lunch with May', '01-08 13:00', '01-08 14:00'],
  ['1:1 with @sam fri 2pm #work', '1:1 with @sam #work', '01-08 14:00', '01-08 15:00'],
  ['Swim 400m fri 7am', 'Swim 400m', '01-08 07:00', '01-08 08:00'],
  ['24h race briefing fri 7pm for 30 min', '24h race briefing', '01-08 19:00', '01-08 19:30'],
])('"%s" is understood', (text, title, start, end) => {
  const { block } = parseText(text);

  expect([block.title, ...toLocalRange(block.range)]).toEqual([
    title,
    `2027-${start}`,
    `2027-${end}`,
  ]);
});

test.each([
  'for 90 min',
  'for 90m',
  'for 1.5 hours',
  'for 1,5 h',
  '1h30',
  'for 1 hour and 30 minutes',
  'for an hour and a half',
])('"%s" is 90 minutes', (duration) => {
  const { title, range } = parseText(`Study fri 14:00 ${duration}`).block;

  expect([title, range.endAt - range.startAt]).toEqual(['Study', 90 * MINUTE_MS]);
});

test.each([
  ['en-GB', '2027-02-03 14:00'],
  ['en-US', '2027-03-02 14:00'],
])('3/2 follows the date order of %s', (languageTag, expectedStart) => {
  expect(toLocalRange(parseText('Dentist 3/2 14:00', { languageTag }).block.range)[0]).toBe(
    expectedStart,
  );
});

test('a time without a day is on the day that is shown', () => {
  const { block } = parseText('Gym 9am', { defaultDay: '2027-01-20' });

  expect(toLocalRange(block.range)[0]).toBe('2027-01-20 09:00');
});

test.each([
  ['Read chapter 3', 'Add a day or a time'],
  ['Call tomorrow 25:00', '25:00'],
  ['Call 31 feb 9am', 'Check the date and time'],
  ['Call 31/2 9am', '31/2'],
  ['Call fri 9am for 0 min', 'The end must be after the start.'],
  ['Call fri 9am for 99999999999 hours', 'up to a year'],
])('"%s" is refused with its cause', (text, message) => {
  expect(parseText(text).error).toContain(message);
});

test('a very long text is refused', () => {
  expect(parseText('may '.repeat(5_000)).error).toContain('up to 1,000 characters');
});

test.each([
  ['Team sync every monday 10am', 'make a routine'],
  ['Study until 5pm', 'Add the start'],
])('"%s" is refused with a way forward', (text, message) => {
  expect(parseText(text).error).toContain(message);
});
