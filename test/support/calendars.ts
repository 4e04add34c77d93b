import { saveCalendarFile } from '@/core/calendar/files/calendarFiles';
import { parseCalendarFile } from '@/core/calendar/ics/parseCalendarFile';
import { toInstant } from '@/core/time/days';

import { TEST_DAY } from '../fakes/fakeClock';
import { createMemoryFile } from '../fakes/fakeFiles';

/** The text of an .ics file. Each of `events` is an array of content lines. */
export function createIcs(events, headerLines = []) {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...headerLines,
    ...eventLines,
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

export function parseIcs(text, fileName = 'work.ics') {
  return parseCalendarFile(createMemoryFile(fileName, text));
}

export async function addCalendarFile({ database }, text, { fileName, replacedFileId } = {}) {
  const calendar = await parseIcs(text, fileName);
  return database.write((writer) => saveCalendarFile(writer, { calendar, replacedFileId }));
}

/** A timed occurrence, as a `CalendarSource` returns it. */
export function createOccurrence({
  day = TEST_DAY,
  start = '11:00',
  end = '11:45',
  ...values
} = {}) {
  return {
    externalEventId: 'team-call',
    occurrenceKey: null,
    title: 'Team call',
    location: '',
    notes: '',
    isBusy: true,
    isAllDay: false,
    startAt: toInstant(day, start),
    endAt: toInstant(day, end),
    ...values,
  };
}

/** Grants access to one device calendar that contains `occurrences`. */
export function setDeviceEvents({ calendarSource }, occurrences) {
  calendarSource.state.access = 'granted';
  calendarSource.state.calendars = [
    { id: 'work', name: 'Work', accountName: 'Office', occurrences },
  ];
}
