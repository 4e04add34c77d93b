import { HOUR_MS } from '@/core/time/clock';
import { getDayRange, toInstant } from '@/core/time/days';

import { readEvents, readStarts } from './support';
import { createIcs, parseIcs } from '../../support/calendars';

function createTimeZoneLines(tzid) {
  return [
    'BEGIN:VTIMEZONE',
    `TZID:${tzid}`,
    'BEGIN:STANDARD',
    'DTSTART:16010101T030000',
    'TZOFFSETFROM:+0200',
    'TZOFFSETTO:+0100',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
    'END:STANDARD',
    'BEGIN:DAYLIGHT',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:+0100',
    'TZOFFSETTO:+0200',
    'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3',
    'END:DAYLIGHT',
    'END:VTIMEZONE',
  ];
}

test.each([
  ['America/Los_Angeles', '20:00', '19:00'],
  ['America/St_Johns', '15:30', '14:30'],
  ['Asia/Kolkata', '06:30', '06:30'],
  ['Australia/Lord_Howe', '01:00', '01:30'],
  ['/mozilla.org/20050126_1/Europe/London', '12:00', '11:00'],
  ['America/Argentina/Buenos_Aires', '15:00', '15:00'],
  ['Pacific Standard Time', '20:00', '19:00'],
  ['India Standard Time', '06:30', '06:30'],
  ['GMT Standard Time', '12:00', '11:00'],
  ['"W. Europe Standard Time"', '11:00', '10:00'],
  ['UTC', '12:00', '12:00'],
])('noon in %s needs no VTIMEZONE', async (tzid, januaryTime, julyTime) => {
  const text = createIcs([
    [`DTSTART;TZID=${tzid}:20270107T120000`, 'RRULE:FREQ=MONTHLY;INTERVAL=6;COUNT=2'],
  ]);

  expect(await readStarts(text)).toEqual([`2027-01-07T${januaryTime}`, `2027-07-07T${julyTime}`]);
});

test.each(['Moon Base', 'BST'])('the zone %s is reported instead of guessed', async (tzid) => {
  const text = createIcs([['SUMMARY:Call', `DTSTART;TZID=${tzid}:20270107T120000`]]);

  await expect(parseIcs(text)).rejects.toThrow(`“Call” is in the unknown time zone “${tzid}”.`);
});

describe.each([
  ['an IANA zone', 'Europe/Berlin', []],
  ['a VTIMEZONE', '"(UTC+01:00) Bern, Rome"', createTimeZoneLines('(UTC+01:00) Bern\\, Rome')],
])('in %s', (_, tzid, headerLines) => {
  const createEventIcs = (start, ...lines) =>
    createIcs([[`DTSTART;TZID=${tzid}:${start}`, ...lines]], headerLines);

  test('a series keeps its wall time across the 23-hour day', async () => {
    const starts = await readStarts(createEventIcs('20270327T090000', 'RRULE:FREQ=DAILY;COUNT=2'));

    expect(starts).toEqual(['2027-03-27T08:00', '2027-03-28T07:00']);
  });

  test('a series keeps its wall time across the 25-hour day', async () => {
    const starts = await readStarts(createEventIcs('20271030T090000', 'RRULE:FREQ=DAILY;COUNT=2'));

    expect(starts).toEqual(['2027-10-30T07:00', '2027-10-31T08:00']);
  });

  test('a skipped wall time moves forward', async () => {
    expect(await readStarts(createEventIcs('20270328T023000'))).toEqual(['2027-03-28T01:30']);
  });

  test('a repeated wall time means its first instant', async () => {
    expect(await readStarts(createEventIcs('20271031T023000'))).toEqual(['2027-10-31T00:30']);
  });

  test.each([
    ['P1D', 23],
    ['PT24H', 24],
  ])('a duration of %s lasts %i hours on the short day', async (duration, expectedHours) => {
    const [event] = await readEvents(createEventIcs('20270327T120000', `DURATION:${duration}`));

    expect(event.endAt - event.startAt).toBe(expectedHours * HOUR_MS);
  });
});

test("a floating time follows the device's clock", async () => {
  const [event] = await readEvents(createIcs([['DTSTART:20270707T090000']]));

  expect(event.startAt).toBe(toInstant('2027-07-07', '09:00'));
});

test.each([
  ['2027-03-27', 0],
  ['2027-03-28', 1],
  ['2027-03-29', 0],
])('an all-day event of 28 March is listed on %s %i times', async (day, expectedCount) => {
  const text = createIcs([['DTSTART;VALUE=DATE:20270328', 'DTEND;VALUE=DATE:20270329']]);

  expect(await readEvents(text, getDayRange(day))).toHaveLength(expectedCount);
});

test("Outlook's midnight-to-midnight event is all-day", async () => {
  const text = createIcs([
    [
      'DTSTART;TZID=Tokyo Standard Time:20270107T000000',
      'DTEND;TZID=Tokyo Standard Time:20270109T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    ],
  ]);

  expect(await readEvents(text)).toMatchObject([{ firstDay: '2027-01-07', lastDay: '2027-01-08' }]);
});
