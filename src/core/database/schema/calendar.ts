import type { Flag } from './columns';

export type OverrideMode = 'hide' | 'busy' | 'free';

export type CalendarOverrideRow = {
  id: string;
  externalEventId: string;
  /** `null` applies the override to the whole series, or to an event that does not repeat. */
  occurrenceKey: string | null;
  mode: OverrideMode;
  /** Copied from the event, so that the override can be listed without its calendar. */
  title: string;
  /** Copied from the event. `null` for a whole series. */
  day: string | null;
};

/** One cached occurrence. An all-day one runs between UTC midnights, so no time zone moves it. */
export type CalendarEventRow = {
  id: string;
  calendarId: string;
  calendarName: string;
  externalEventId: string;
  occurrenceKey: string | null;
  isAllDay: Flag;
  startAt: number;
  endAt: number;
  /** The availability before overrides. */
  isBusy: Flag;
  title: string;
  location: string;
  notes: string;
};

export type CalendarFileRow = {
  id: string;
  name: string;
  fileName: string;
  openedAt: number;
  eventCount: number;
  /** A JSON array of the file's UIDs, by which a newer copy is recognised. */
  externalEventIds: string;
  content: string;
};

export type CalendarTables = { calendarOverrides: CalendarOverrideRow };

export type CalendarDeviceTables = {
  calendarEvents: CalendarEventRow;
  calendarFiles: CalendarFileRow;
  disabledCalendars: { calendarId: string };
  /** `revision` increases whenever a calendar is added, replaced, removed, enabled or disabled. */
  calendarState: { revision: number };
};

export const CALENDAR_SCHEMA = [
  `create table calendarOverrides (
    id text primary key,
    externalEventId text not null,
    occurrenceKey text,
    mode text not null,
    title text not null,
    day text
  ) strict`,
  `create index calendarOverridesByEvent on calendarOverrides (externalEventId, occurrenceKey)`,
  `create table calendarEvents (
    id text primary key,
    calendarId text not null,
    calendarName text not null,
    externalEventId text not null,
    occurrenceKey text,
    isAllDay integer not null,
    startAt integer not null,
    endAt integer not null,
    isBusy integer not null,
    title text not null,
    location text not null,
    notes text not null
  ) strict`,
  `create index calendarEventsByTime on calendarEvents (isAllDay, endAt, startAt)`,
  `create table calendarFiles (
    id text primary key,
    name text not null,
    fileName text not null,
    openedAt integer not null,
    eventCount integer not null,
    externalEventIds text not null,
    content text not null
  ) strict`,
  `create table disabledCalendars (calendarId text primary key) strict, without rowid`,
  `create table calendarState (revision integer not null) strict`,
  `insert into calendarState values (0)`,
];
