import type { Day, LocalTime } from '@/core/time/days';

import type { Flag } from './columns';
import type { MealSlot } from './meals';

export type ContentKind = 'note' | 'journal' | 'checklist' | 'meal' | 'row';

export type EntryRow = {
  id: string;
  contentKind: ContentKind;
  /** With `time`, the entry's position in the feed unless `startAt` is set. */
  day: Day;
  time: LocalTime;
  /** Set on time blocks. */
  startAt: number | null;
  /** Stored instead of an end, so that merging columns cannot put the end before the start. */
  durationMs: number;
  mealSlot: MealSlot | null;
  /** Set on table rows. */
  tableId: string | null;
  /** Set on a table row that waits to be filled in. */
  isPending: Flag;
  isBlurred: Flag;
  isHidden: Flag;
  createdAt: number;
  updatedAt: number;
  title: string;
  body: string;
};

export type DraftRow = {
  id: string;
  entryId: string;
  isBlurred: Flag;
  isHidden: Flag;
  updatedAt: number;
  /** The JSON of an `EntryEdit`. */
  edit: string;
};

export const ENTRIES_SCHEMA = [
  // `body` is last so that reading the other columns skips its overflow pages.
  `create table entries (
    id text primary key,
    contentKind text not null,
    day text not null,
    time text not null,
    startAt integer,
    durationMs integer not null check (durationMs > 0),
    mealSlot text,
    tableId text,
    isPending integer not null,
    isBlurred integer not null,
    isHidden integer not null,
    createdAt integer not null,
    updatedAt integer not null,
    title text not null,
    body text not null
  ) strict`,
  `create index entriesByDay on entries (day, time, id) where startAt is null`,
  `create index entriesByKind on entries (contentKind, day, time, id) where startAt is null`,
  `create index blocksByStart on entries (startAt, id, durationMs) where startAt is not null`,
  `create index blocksByKind on entries (contentKind, startAt, id) where startAt is not null`,
  `create index blocksByDuration on entries (durationMs) where startAt is not null`,
  `create table drafts (
    id text primary key,
    entryId text not null,
    isBlurred integer not null,
    isHidden integer not null,
    updatedAt integer not null,
    edit text not null
  ) strict`,
];
