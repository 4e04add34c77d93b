import { sql } from 'kysely';

import type { CalendarEventRow, OverrideMode } from '@/core/database/schema/calendar';
import { toFlag } from '@/core/database/schema/columns';
import type { Reader } from '@/core/database/transaction';
import type { TimeRange } from '@/core/time/clock';

import type { Occurrence } from './calendarSource';
import { getLocalDaySpan, getUtcDaySpan, toUtcRange } from './eventTime';

/** An occurrence as screens see it: `isBusy` includes its override. */
export type CalendarEvent = Occurrence & { id: string; calendarName: string };

// The override of an occurrence takes precedence over that of its series.
const OVERRIDE_MODE = sql<OverrideMode | null>`(
  select mode from calendarOverrides
  where externalEventId = event.externalEventId
    and (occurrenceKey is null or occurrenceKey = event.occurrenceKey)
  order by occurrenceKey desc limit 1)`;

/** The events that touch any of `ranges`, except hidden ones: all-day first, then by start. */
export async function listCalendarEvents(
  reader: Reader,
  ...ranges: TimeRange[]
): Promise<CalendarEvent[]> {
  const rows = await selectEventRows(reader, ranges)
    .select(OVERRIDE_MODE.as('overrideMode'))
    .orderBy('isAllDay', 'desc')
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  return rows
    .filter((row) => row.overrideMode !== 'hide')
    .map((row) => toCalendarEvent(row, row.overrideMode));
}

/** The cached rows that touch any of `ranges`. `isRowInRange` is the same test in TypeScript. */
export function selectEventRows({ db }: Reader, ranges: readonly TimeRange[]) {
  const conditions = ranges.flatMap((range) =>
    [false, true].map((isAllDay) => {
      const { startAt, endAt } = toStoredRange(range, isAllDay);
      return sql<boolean>`(
        isAllDay = ${toFlag(isAllDay)} and endAt >= ${startAt} and startAt < ${endAt}
        and (endAt > ${startAt} or startAt = ${startAt}))`;
    }),
  );
  return db
    .selectFrom('calendarEvents as event')
    .selectAll('event')
    .where((eb) => eb.or(conditions));
}

/** An event without duration belongs to the range that contains its start. */
export function isRowInRange(row: CalendarEventRow, range: TimeRange): boolean {
  const { startAt, endAt } = toStoredRange(range, row.isAllDay === 1);
  return row.startAt < endAt && (row.endAt > startAt || row.startAt === startAt);
}

function toStoredRange(range: TimeRange, isAllDay: boolean): TimeRange {
  return isAllDay ? toUtcRange(getLocalDaySpan(range)) : range;
}

function toCalendarEvent(row: CalendarEventRow, overrideMode: OverrideMode | null): CalendarEvent {
  const { id, calendarName, externalEventId, occurrenceKey, title, location, notes } = row;
  const details = { id, calendarName, externalEventId, occurrenceKey, title, location, notes };
  const isBusy = overrideMode ? overrideMode === 'busy' : row.isBusy === 1;
  return row.isAllDay
    ? { ...details, isBusy, isAllDay: true, ...getUtcDaySpan(row) }
    : { ...details, isBusy, isAllDay: false, startAt: row.startAt, endAt: row.endAt };
}
