import { refreshCalendarEvents } from '@/core/calendar/refreshEvents';
import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import { getPlan } from '@/core/planner/plan';
import { toDay, toInstant, toLocalTime } from '@/core/time/days';

import { addBlock, addEntry } from './entries';
import { TEST_DAY } from '../fakes/fakeClock';

export function createRange(start, end, day = TEST_DAY) {
  return { startAt: toInstant(day, start), endAt: toInstant(day, end) };
}

/** "2027-01-07 09:00" for each end of `range`, in the device's time zone. */
export function toLocalRange({ startAt, endAt }) {
  return [startAt, endAt].map((instant) => `${toDay(instant)} ${toLocalTime(instant)}`);
}

export function readPlan({ database }, firstDay = TEST_DAY, lastDay = firstDay) {
  return database.read((reader) => getPlan(reader, { firstDay, lastDay }));
}

/** Deep work 09:00–10:00 and Dentist 09:30–10:30. */
export async function addOverlappingBlocks(services) {
  return {
    deepWork: await addBlock(services, { title: 'Deep work', start: '09:00', end: '10:00' }),
    dentist: await addBlock(services, { title: 'Dentist', start: '09:30', end: '10:30' }),
  };
}

export async function addDueItem(services, text, dueDay) {
  const entry = await addEntry(services, { contentKind: 'checklist', title: 'Errands' });
  await services.database.write((writer) => {
    const [row] = createItemRowsFromText(writer, entry.id, text);
    return writer.insertRows('checklistItems', [{ ...row, dueDay }]);
  });
}

/** Puts `events`, which are busy and timed by default, in a device calendar, and loads `range`. */
export function addEvents(services, range, events) {
  const defaults = { occurrenceKey: null, location: '', notes: '', isBusy: true, isAllDay: false };
  const occurrences = events.map((event) => ({
    ...defaults,
    externalEventId: event.title,
    ...event,
  }));
  services.calendarSource.state.access = 'granted';
  services.calendarSource.state.calendars = [{ id: 'work', name: 'Work', occurrences }];
  return refreshCalendarEvents(services, range);
}
