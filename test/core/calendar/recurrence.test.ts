import fc from 'fast-check';
import ICAL from 'ical.js';

import { expandRule } from '@/core/calendar/ics/expandRule';
import { getDayRange } from '@/core/time/days';

import { formatUtc, readEvents, readStarts } from './support';
import { createIcs, parseIcs } from '../../support/calendars';
import { PROPERTY_OPTIONS } from '../../support/properties';

const WEEKLY_CALL = [
  'UID:call',
  'SUMMARY:Call',
  'DTSTART;TZID=Europe/Berlin:20270107T100000',
  'DURATION:PT1H',
  'RRULE:FREQ=WEEKLY;COUNT=3',
];

async function parseRule(ruleText, start = '20270107T090000') {
  const { definitions } = await parseIcs(createIcs([[`DTSTART:${start}`, `RRULE:${ruleText}`]]));
  return definitions[0].recurrence.rules[0];
}

describe('rules', () => {
  test.each([
    ['FREQ=DAILY;INTERVAL=10;COUNT=3', ['2027-01-25', '2027-02-04', '2027-02-14']],
    ['FREQ=DAILY;UNTIL=20270109', ['2027-01-07', '2027-01-08', '2027-01-09']],
    ['FREQ=DAILY;COUNT=1', ['2027-01-07']],
    ['FREQ=WEEKLY;BYDAY=MO,TH;COUNT=3', ['2027-01-07', '2027-01-11', '2027-01-14']],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=3', ['2027-01-05', '2027-01-10', '2027-01-19']],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU;COUNT=2', ['2027-01-05', '2027-01-17']],
    ['FREQ=MONTHLY;COUNT=3', ['2027-01-31', '2027-03-31', '2027-05-31']],
    ['FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=3', ['2027-01-31', '2027-02-28', '2027-03-31']],
    ['FREQ=MONTHLY;BYDAY=2TU;COUNT=3', ['2027-01-12', '2027-02-09', '2027-03-09']],
    ['FREQ=MONTHLY;BYDAY=-1FR;COUNT=3', ['2027-01-29', '2027-02-26', '2027-03-26']],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=2', ['2027-02-26', '2027-03-31']],
    ['FREQ=YEARLY;COUNT=2', ['2028-02-29', '2032-02-29']],
    ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH;COUNT=2', ['2027-11-25', '2028-11-23']],
    ['FREQ=YEARLY;BYWEEKNO=1;BYDAY=MO;COUNT=3', ['2028-01-03', '2029-01-01', '2029-12-31']],
    ['FREQ=YEARLY;BYYEARDAY=100;COUNT=2', ['2027-04-10', '2028-04-09']],
  ])('%s', async (ruleText, expectedDays) => {
    const start = `DTSTART;VALUE=DATE:${expectedDays[0].replaceAll('-', '')}`;
    const text = createIcs([[start, `RRULE:${ruleText}`]]);

    expect(await readStarts(text, getDayRange('2026-01-01', '2040-01-01'))).toEqual(expectedDays);
  });

  test('an hourly rule continues past midnight', async () => {
    const text = createIcs([['DTSTART:20270107T141500Z', 'RRULE:FREQ=HOURLY;INTERVAL=8;COUNT=3']]);

    expect(await readStarts(text)).toEqual([
      '2027-01-07T14:15',
      '2027-01-07T22:15',
      '2027-01-08T06:15',
    ]);
  });

  test('an UNTIL in UTC includes the occurrence at that instant', async () => {
    const text = createIcs([
      ['DTSTART;TZID=Asia/Tokyo:20270107T080000', 'RRULE:FREQ=DAILY;UNTIL=20270107T230000Z'],
    ]);

    expect(await readStarts(text)).toEqual(['2027-01-06T23:00', '2027-01-07T23:00']);
  });

  test.each(['FREQ=DAILY', 'FREQ=DAILY;COUNT=999999999'])(
    '%s reaches a distant year',
    async (rule) => {
      const text = createIcs([['DTSTART;VALUE=DATE:19500101', `RRULE:${rule}`]]);

      expect(await readStarts(text, getDayRange('2900-06-01'))).toEqual(['2900-06-01']);
    },
  );

  test.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5',
    'FREQ=YEARLY;INTERVAL=999999999',
  ])('%s has only its start', async (rule) => {
    const text = createIcs([['DTSTART;VALUE=DATE:20270107', `RRULE:${rule}`]]);

    expect(await readStarts(text)).toEqual(['2027-01-07']);
  });
});

describe('properties', () => {
  const weekdays = fc.subarray(['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'], { minLength: 1 });
  const patterns = fc.oneof(
    fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
    weekdays.map((codes) => `WEEKLY;BYDAY=${codes}`),
    fc
      .tuple(fc.constantFrom(-1, 2, 3), weekdays)
      .map(([ordinal, [code]]) => `MONTHLY;BYDAY=${ordinal}${code}`),
  );
  const ruleTexts = fc
    .tuple(patterns, fc.integer({ min: 1, max: 4 }))
    .map(([pattern, interval]) => `FREQ=${pattern};INTERVAL=${interval};UNTIL=20300101T000000`);
  const range = { startAt: Date.UTC(2027, 0), endAt: Date.UTC(2030, 0) };

  test('common rules agree with the iterator of ical.js', async () => {
    await fc.assert(
      fc.asyncProperty(ruleTexts, async (ruleText) => {
        const start = ICAL.Time.fromDateTimeString('2027-01-07T09:00:00');
        const iterator = ICAL.Recur.fromString(ruleText).iterator(start);
        const expectedStarts = [];
        for (let time = iterator.next(); time; time = iterator.next()) {
          expectedStarts.push(Date.parse(`${time}Z`));
        }

        expect([...expandRule(await parseRule(ruleText), range)]).toEqual(expectedStarts);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('splitting a range neither drops nor doubles an occurrence', async () => {
    const instants = fc.integer({ min: range.startAt, max: range.endAt });
    await fc.assert(
      fc.asyncProperty(ruleTexts, instants, async (ruleText, splitAt) => {
        const rule = await parseRule(ruleText);

        expect([
          ...expandRule(rule, { ...range, endAt: splitAt }),
          ...expandRule(rule, { ...range, startAt: splitAt }),
        ]).toEqual([...expandRule(rule, range)]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('exceptions', () => {
  test.each([
    'EXDATE;TZID=Europe/Berlin:20270114T100000',
    'EXDATE:20270114T090000Z',
    'EXDATE;VALUE=DATE:20270114',
    'EXDATE;TZID=America/New_York:20270113T040000,20270114T040000',
  ])('%s removes its occurrence', async (line) => {
    const starts = await readStarts(createIcs([[...WEEKLY_CALL, line]]));

    expect(starts).toEqual(['2027-01-07T09:00', '2027-01-21T09:00']);
  });

  test('an RDATE adds an occurrence after the rule has ended', async () => {
    const starts = await readStarts(createIcs([[...WEEKLY_CALL, 'RDATE:20270601T120000Z']]));

    expect(starts.slice(3)).toEqual(['2027-06-01T12:00']);
  });

  test.each(['PT3H', '20270601T150000Z'])('an RDATE period ends at %s', async (end) => {
    const period = `RDATE;VALUE=PERIOD:20270601T120000Z/${end}`;
    const events = await readEvents(createIcs([[...WEEKLY_CALL, period]]));

    expect(events.slice(3).map((event) => formatUtc(event.endAt))).toEqual(['2027-06-01T15:00']);
  });

  test('a moved occurrence appears only at its new time', async () => {
    const moved = ['UID:call', 'RECURRENCE-ID:20270114T090000Z', 'DTSTART:20270415T150000Z'];

    expect(await readStarts(createIcs([moved, WEEKLY_CALL]))).toEqual([
      '2027-01-07T09:00',
      '2027-01-21T09:00',
      '2027-04-15T15:00',
    ]);
  });

  test('a cancelled occurrence is left out', async () => {
    const cancelled = ['UID:call', 'RECURRENCE-ID:20270114T090000Z', 'STATUS:CANCELLED'];
    const starts = await readStarts(createIcs([WEEKLY_CALL, cancelled]));

    expect(starts).toEqual(['2027-01-07T09:00', '2027-01-21T09:00']);
  });

  test('an edit of all following occurrences moves each of them', async () => {
    const recurrenceId = 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270114T090000Z';
    const text = createIcs([WEEKLY_CALL, ['UID:call', recurrenceId, 'DTSTART:20270115T130000Z']]);

    expect(await readStarts(text)).toEqual([
      '2027-01-07T09:00',
      '2027-01-15T13:00',
      '2027-01-22T13:00',
    ]);
  });

  test('an invitation to one occurrence is shown without its series', async () => {
    const invitation = ['UID:call', 'RECURRENCE-ID:20270114T090000Z', 'DTSTART:20270114T100000Z'];

    expect(await readStarts(createIcs([invitation]))).toEqual(['2027-01-14T10:00']);
  });

  test('only the latest revision of an event is shown', async () => {
    const text = createIcs([
      ['UID:call', 'SEQUENCE:2', 'DTSTART:20270108T100000Z'],
      ['UID:call', 'SEQUENCE:1', 'DTSTART:20270107T100000Z'],
    ]);

    expect(await readStarts(text)).toEqual(['2027-01-08T10:00']);
  });

  test('unrelated events that share a UID get different ids', async () => {
    const events = await readEvents(
      createIcs([
        ['UID:bins', 'SUMMARY:Glass', 'DTSTART:20270107'],
        ['UID:bins', 'SUMMARY:Paper', 'DTSTART:20270114'],
      ]),
    );

    expect(new Set(events.map((event) => event.externalEventId)).size).toBe(2);
  });
});
