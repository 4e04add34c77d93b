import type { ContentKind, EntryRow } from '@/core/database/schema/entries';
import { HOUR_MS, type TimeRange } from '@/core/time/clock';
import { toDay, toInstant, toLocalTime, type Day, type LocalTime } from '@/core/time/days';
import type { Formatter } from '@/core/time/formatter';

/** How an entry is presented. A note or journal entry with a time range is a `block`. */
export type EntryKind = ContentKind | 'block';

/** `blurred` and `private` entries are read without their text. */
export type EntryAccess = 'open' | 'blurred' | 'private';

/** An entry as one viewer may see it. */
export type Entry = EntryRow & { access: EntryAccess };

export const DEFAULT_BLOCK_DURATION_MS = HOUR_MS;

/** An empty note written at `now`, with `values` applied. */
export function createEntryRow(id: string, now: number, values: Partial<EntryRow> = {}): EntryRow {
  return {
    id,
    contentKind: 'note',
    day: toDay(now),
    time: toLocalTime(now),
    startAt: null,
    durationMs: DEFAULT_BLOCK_DURATION_MS,
    mealSlot: null,
    tableId: null,
    isPending: 0,
    isBlurred: 0,
    isHidden: 0,
    createdAt: now,
    updatedAt: now,
    title: '',
    body: '',
    ...values,
  };
}

export function getEntryKind(entry: Pick<EntryRow, 'contentKind' | 'startAt'>): EntryKind {
  const isText = entry.contentKind === 'note' || entry.contentKind === 'journal';
  return isText && entry.startAt !== null ? 'block' : entry.contentKind;
}

export function getTimeRange(entry: Pick<EntryRow, 'startAt' | 'durationMs'>): TimeRange | null {
  const { startAt, durationMs } = entry;
  return startAt === null ? null : { startAt, endAt: startAt + durationMs };
}

/** A block follows the device's time zone; any other entry keeps the day and time it was given. */
export function getLocalDateTime(entry: Pick<EntryRow, 'startAt' | 'day' | 'time'>): {
  day: Day;
  time: LocalTime;
} {
  const { startAt, day, time } = entry;
  return startAt === null ? { day, time } : { day: toDay(startAt), time: toLocalTime(startAt) };
}

/** A block's time range, or the time of any other entry. */
export function formatEntryTime(entry: EntryRow, formatter: Formatter): string {
  const range = getTimeRange(entry);
  return range ? formatter.formatTimeRange(range) : formatter.formatLocalTime(entry.time);
}

/** The next half hour if `day` is today, and otherwise 09:00. */
export function getDefaultBlockStart(day: Day, now: number): number {
  const halfHourMs = HOUR_MS / 2;
  return day === toDay(now) ? Math.ceil(now / halfHourMs) * halfHourMs : toInstant(day, '09:00');
}
