import { referenceTable, type Flag } from './columns';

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
  /** The number of events that could not be read. */
  problemCount: number;
  /** A line for each of the first few of those events. */
  problemSummary: string;
};

/** An event or series of a file. All its occurrences lie between `startAt` and `endAt`. */
export type CalendarFileEventRow = {
  fileId: string;
  startAt: number;
  endAt: number;
  /** An `EventDefinition` as JSON. */
  definition: string;
};

export type CalendarTables = { calendarOverrides: CalendarOverrideRow };

export type CalendarDeviceTables = {
  calendarEvents: CalendarEventRow;
  calendarFiles: CalendarFileRow;
  calendarFileEvents: CalendarFileEventRow;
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
    problemCount integer not null,
    problemSummary text not null
  ) strict`,
  `create table calendarFileEvents (
    fileId text not null ${referenceTable('calendarFiles')},
    startAt integer not null,
    endAt integer not null,
    definition text not null
  ) strict`,
  `create index calendarFileEventsByTime on calendarFileEvents (fileId, endAt, startAt)`,
  `create table disabledCalendars (calendarId text primary key) strict, without rowid`,
  `create table calendarState (revision integer not null) strict`,
  `insert into calendarState values (0)`,
];
