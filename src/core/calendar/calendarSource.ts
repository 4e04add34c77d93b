import type { TimeRange } from '@/core/time/clock';

import type { EventTime } from './eventTime';

/** The system asks the user only while access is `requestable`. */
export type CalendarAccess = 'granted' | 'requestable' | 'denied';

export type Calendar = { id: string; name: string; accountName?: string };

export type EventDetails = {
  /** Shared by every occurrence of a series. */
  externalEventId: string;
  /** Identifies an occurrence within its series. `null` if the event does not repeat. */
  occurrenceKey: string | null;
  title: string;
  location: string;
  notes: string;
  isBusy: boolean;
};

export type Occurrence = EventDetails & EventTime;

type CalendarReader = {
  getAccess: () => Promise<CalendarAccess>;
  listCalendars: () => Promise<Calendar[]>;
  /** Returns at least the occurrences that touch `range`, without cancelled ones. */
  listOccurrences: (calendarId: string, range: TimeRange) => Promise<Occurrence[]>;
};

/** The operating system's calendars. Their event ids are unique on this device only. */
export type DeviceCalendarSource = CalendarReader & {
  kind: 'device';
  requestAccess: () => Promise<CalendarAccess>;
  openSystemSettings: () => Promise<void>;
};

/** The .ics files that the user has opened. */
export type FileCalendarSource = CalendarReader & { kind: 'files' };

export type CalendarSource = DeviceCalendarSource | FileCalendarSource;
