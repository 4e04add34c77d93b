import { listCalendarEvents } from '@/core/calendar/calendarEvents';
import { createFileCalendarSource } from '@/core/calendar/files/fileCalendarSource';
import { refreshCalendarEvents } from '@/core/calendar/refreshEvents';
import { getDayRange } from '@/core/time/days';

import { createTestServices } from '../../fakes/testServices';
import { addCalendarFile } from '../../support/calendars';

export const TEST_RANGE = getDayRange('2026-12-30', '2028-01-02');

export async function createDesktopServices() {
  const services = await createTestServices();
  return { ...services, calendarSource: createFileCalendarSource(services.database) };
}

export function listEvents({ database }, range = TEST_RANGE) {
  return database.read((reader) => listCalendarEvents(reader, range));
}

export async function refreshAndList(services, range = TEST_RANGE) {
  await refreshCalendarEvents(services, range);
  return listEvents(services, range);
}

/** Opens `text` in an empty journal and returns the events of `range`. */
export async function readEvents(text, range = TEST_RANGE) {
  const services = await createDesktopServices();
  await addCalendarFile(services, text);
  return refreshAndList(services, range);
}

export function formatUtc(instant) {
  return new Date(instant).toISOString().slice(0, 16);
}

/** The first day of each all-day event, and the UTC start of each timed one. */
export async function readStarts(text, range = TEST_RANGE) {
  const events = await readEvents(text, range);
  return events.map((event) => (event.isAllDay ? event.firstDay : formatUtc(event.startAt)));
}
