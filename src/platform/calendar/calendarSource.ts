import {
  Availability,
  EntityTypes,
  EventStatus,
  getCalendars,
  listEvents,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';

import type { Calendar, CalendarSource, Occurrence } from '@/core/calendar/calendarSource';
import {
  getLocalDaySpan,
  getUtcDaySpan,
  toUtcDay,
  type EventTime,
} from '@/core/calendar/eventTime';
import type { Database } from '@/core/database/database';
import type { TimeRange } from '@/core/time/clock';
import { addDays, getDayRange, toDay } from '@/core/time/days';
import { runSystemPrompt } from '@/platform/device/systemPrompt';

import { getAccess, requestAccess } from './calendarAccess';

/** Phones read the system's calendars. Only the web implementation uses the database. */
export function createCalendarSource(_database: Database): CalendarSource {
  return {
    kind: 'device',
    getAccess,
    requestAccess: () => runSystemPrompt(requestAccess),
    openSystemSettings: () => Linking.openSettings(),
    listCalendars,
    listOccurrences,
  };
}

async function listCalendars(): Promise<Calendar[]> {
  // Without the entity type, iOS also requires access to reminders.
  const calendars = await getCalendars(EntityTypes.EVENT);
  // Android returns no events for a calendar that is hidden in the system's calendar app.
  return calendars
    .filter((calendar) => calendar.isVisible !== false)
    .map(({ id, title, source }) => ({ id, name: title, accountName: source?.name }));
}

async function listOccurrences(calendarId: string, range: TimeRange): Promise<Occurrence[]> {
  // Android compares all-day events in UTC, so the query needs a day of margin on each side.
  const { firstDay, lastDay } = getLocalDaySpan(range);
  const { startAt, endAt } = getDayRange(addDays(firstDay, -1), addDays(lastDay, 1));
  const events = await listEvents([calendarId], new Date(startAt), new Date(endAt));
  return events.filter((event) => event.status !== EventStatus.CANCELED).map(toOccurrence);
}

function toOccurrence(event: ExpoCalendarEvent): Occurrence {
  return {
    // On Android, an edited occurrence has its own id and names its series in `originalId`.
    externalEventId: event.originalId ?? event.id,
    occurrenceKey: getOccurrenceKey(event),
    title: event.title ?? '',
    location: event.location ?? '',
    notes: event.notes ?? '',
    isBusy: event.availability !== Availability.FREE,
    ...getEventTime(event),
  };
}

/** An all-day event spans UTC days on Android, and days of the device's time zone on iOS. */
function getEventTime({ allDay, startDate, endDate }: ExpoCalendarEvent): EventTime {
  const range = { startAt: new Date(startDate).getTime(), endAt: new Date(endDate).getTime() };
  if (!allDay) return { isAllDay: false, ...range };
  const daySpan = Platform.OS === 'android' ? getUtcDaySpan(range) : getLocalDaySpan(range);
  return { isAllDay: true, ...daySpan };
}

function getOccurrenceKey(event: ExpoCalendarEvent): string | null {
  if (!event.recurrenceRule && !event.originalId && !event.isDetached) return null;
  const originalStartAt = new Date(event.originalStartDate ?? event.startDate).getTime();
  if (!event.allDay) return String(originalStartAt);
  return Platform.OS === 'android' ? toUtcDay(originalStartAt) : toDay(originalStartAt);
}
