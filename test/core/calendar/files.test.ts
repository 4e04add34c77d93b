import { listCalendarFiles, removeCalendarFile } from '@/core/calendar/files/calendarFiles';
import { findPreviousCopy } from '@/core/calendar/files/findPreviousCopy';
import { parseCalendarFile } from '@/core/calendar/ics/parseCalendarFile';
import { setOverride } from '@/core/calendar/overrides';
import { getDayRange } from '@/core/time/days';

import { createDesktopServices, listEvents, readEvents, refreshAndList } from './support';
import { addCalendarFile, createIcs, parseIcs } from '../../support/calendars';

const CALL = [
  'UID:call',
  'SUMMARY:Team call',
  'DTSTART:20270107T110000Z',
  'DURATION:PT45M',
  'RRULE:FREQ=WEEKLY;BYDAY=TH;COUNT=2',
];
const REVIEW = ['UID:review', 'SUMMARY:Review', 'DTSTART:20270108T140000Z', 'DURATION:PT1H'];

describe('reading', () => {
  test.each([
    ['LF line ends', (text) => text.replaceAll('\r\n', '\n')],
    ['CR line ends', (text) => text.replaceAll('\r\n', '\r')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['empty lines', (text) => text.replaceAll('\r\n', '\r\n\r\n')],
    ['trailing spaces', (text) => text.replaceAll('\r\n', '  \r\n')],
    ['surrounding text', (text) => `My calendar\r\n\r\n${text}Exported on Thursday`],
    ['a folded line', (text) => text.replace('Team call', 'Team \r\n call')],
    ['lower case', (text) => text.toLowerCase().replace('team', 'Team')],
    ['a trailing semicolon', (text) => text.replace('COUNT=2', 'COUNT=2;')],
    ['no seconds', (text) => text.replace('T110000Z', 'T1100Z')],
    ['an alarm', (text) => text.replace('UID', 'BEGIN:VALARM\nSUMMARY:Ring\nEND:VALARM\nUID')],
  ])('a file with %s gives the same events', async (_, transformText) => {
    const text = createIcs([CALL]);

    expect(await readEvents(transformText(text))).toEqual(await readEvents(text));
  });

  test.each([
    ['name,date\nTea,2027-01-07', 'is not a calendar'],
    ['', 'is not a calendar'],
    ['BEGIN:VCARD\nFN:Plumber\nEND:VCARD', 'is not a calendar'],
    [createIcs([CALL, REVIEW]).slice(0, -40), 'is cut short'],
    [createIcs([]), 'has no events'],
  ])('file %# is refused by name', async (text, expectedReason) => {
    await expect(parseIcs(text, 'mine.ics')).rejects.toThrow(`“mine.ics” ${expectedReason}`);
  });

  test('an oversized file is refused without being read', async () => {
    const file = { name: 'huge.ics', byteCount: 51 * 1024 * 1024, readRange: jest.fn() };

    await expect(parseCalendarFile(file)).rejects.toThrow('“huge.ics” is larger than 50 MB');
    expect(file.readRange).not.toHaveBeenCalled();
  });

  test.each([
    [['DTSTART:20270230T100000Z'], 'has a date that is not valid'],
    [['DTSTART:next week'], 'has a date that is not valid'],
    [[], 'has no start date'],
    [['DTSTART:20270107T100000Z', 'RRULE:FREQ=SOMETIMES'], 'is damaged'],
    [['DTSTART:20270107T100000Z', 'RRULE:FREQ=MINUTELY'], 'repeats more than 96 times a day'],
    [['DTSTART:20270107T100000Z', 'RRULE:FREQ=SECONDLY'], 'repeats in a way'],
    [['DTSTART:20270107', 'RRULE:RSCALE=CHINESE;FREQ=YEARLY'], 'repeats in a way'],
    [['DTSTART:20270107T100000Z', 'DURATION:P99999999W'], 'lasts too long'],
  ])('an event with %j is reported, and the others are kept', async (lines, expectedReason) => {
    const calendar = await parseIcs(createIcs([['SUMMARY:Odd', ...lines], REVIEW]));

    expect(calendar).toMatchObject({
      definitions: [{ details: { title: 'Review' } }],
      problems: [expect.stringContaining(`“Odd” ${expectedReason}`)],
    });
  });

  test.each([
    ['TRANSP:OPAQUE', true],
    ['TRANSP:TRANSPARENT', false],
    ['X-MICROSOFT-CDO-BUSYSTATUS:FREE', false],
  ])('%s sets isBusy to %s', async (line, isBusy) => {
    expect(await readEvents(createIcs([[...REVIEW, line]]))).toMatchObject([{ isBusy }]);
  });

  test('HTML in a description becomes plain text', async () => {
    const description = 'DESCRIPTION:<b>Agenda</b><br>Costs &amp\\; dates';
    const [event] = await readEvents(createIcs([[...REVIEW, description]]));

    expect(event.notes).toBe('Agenda\nCosts & dates');
  });

  test('a calendar is named by its header', async () => {
    const calendar = await parseIcs(createIcs([CALL], ['X-WR-CALNAME:Clubs\\, school']));

    expect(calendar.name).toBe('Clubs, school');
  });

  test('a month with too many occurrences names its calendar', async () => {
    const rule = 'RRULE:FREQ=MINUTELY;INTERVAL=15';
    const events = ['a', 'b', 'c', 'd'].map((uid) => [
      `UID:${uid}`,
      'DTSTART:20260101T000000Z',
      rule,
    ]);

    await expect(
      readEvents(createIcs(events), getDayRange('2027-01-01', '2027-01-31')),
    ).rejects.toThrow(/“work” has over .* in one month/);
  });
});

describe('stored files', () => {
  let services;
  let file;
  beforeEach(async () => {
    services = await createDesktopServices();
    file = await addCalendarFile(services, createIcs([CALL]));
  });

  async function findCopy(events, fileName) {
    const calendar = await parseIcs(createIcs(events), fileName);
    return services.database.read((reader) => findPreviousCopy(reader, calendar));
  }

  test('a repeated download is a newer copy', async () => {
    expect(await findCopy([CALL, REVIEW], 'work (2).ics')).toMatchObject({ file, isCertain: true });
  });

  test('an export with regenerated UIDs is a newer copy', async () => {
    const events = [['UID:regenerated', ...CALL.slice(1)]];

    expect(await findCopy(events, 'work.ics')).toMatchObject({ isCertain: true });
  });

  test('a match of the name alone is uncertain', async () => {
    expect(await findCopy([REVIEW], 'work.ics')).toMatchObject({ isCertain: false });
  });

  test('a match of the events alone is uncertain', async () => {
    expect(await findCopy([CALL, REVIEW], 'home.ics')).toMatchObject({ isCertain: false });
  });

  test('an unrelated file has no previous copy', async () => {
    expect(await findCopy([REVIEW], 'home.ics')).toBeNull();
  });

  test('a newer copy replaces the events', async () => {
    await refreshAndList(services);
    await addCalendarFile(services, createIcs([REVIEW]), { replacedFileId: file.id });

    expect(await refreshAndList(services)).toMatchObject([{ title: 'Review' }]);
  });

  test('a newer copy has its own opening time', async () => {
    services.clock.advanceTime(60_000);
    await addCalendarFile(services, createIcs([CALL]), { replacedFileId: file.id });

    const files = await services.database.read(listCalendarFiles);
    expect(files).toMatchObject([{ openedAt: services.clock.now() }]);
  });

  test('an override follows an occurrence that a newer copy moves', async () => {
    const [, event] = await refreshAndList(services);
    await services.database.write((writer) =>
      setOverride(writer, { event, scope: 'occurrence', mode: 'free' }),
    );
    const moved = [
      'UID:call',
      'RECURRENCE-ID:20270114T110000Z',
      'DTSTART:20270115T090000Z',
      'DURATION:PT1H',
    ];
    await addCalendarFile(services, createIcs([CALL, moved]), { replacedFileId: file.id });

    expect(await refreshAndList(services)).toMatchObject([
      { isBusy: true },
      { isBusy: false, startAt: Date.parse('2027-01-15T09:00Z') },
    ]);
  });

  test('an event that is in two files is listed once', async () => {
    await addCalendarFile(services, createIcs([CALL]), { fileName: 'invite.ics' });

    expect(await refreshAndList(services)).toHaveLength(2);
  });

  test('removing a file removes its events at once', async () => {
    await refreshAndList(services);
    await services.database.write((writer) => removeCalendarFile(writer, file.id));

    expect(await listEvents(services)).toEqual([]);
  });
});
