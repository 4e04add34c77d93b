import { chunkArray, getIds, indexById } from '@/core/collections/arrays';
import type { Database } from '@/core/database/database';
import { pickChangedValues } from '@/core/database/rowChange';
import type { CalendarEventRow } from '@/core/database/schema/calendar';
import { toFlag } from '@/core/database/schema/columns';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import type { TimeRange } from '@/core/time/clock';

import { isRowInRange, selectEventRows } from './calendarEvents';
import { getCalendarRevision, listDisabledCalendarIds } from './calendarSelection';
import type { Calendar, CalendarSource, Occurrence } from './calendarSource';
import { toUtcRange } from './eventTime';

const ROWS_PER_INSERT = 250;

/** Makes the cached events of `range` match `calendarSource`. Writes only rows that differ. */
export async function refreshCalendarEvents(
  { database, calendarSource }: { database: Database; calendarSource: CalendarSource },
  range: TimeRange,
): Promise<void> {
  const state = await database.read(getCacheState);
  const hasAccess = (await calendarSource.getAccess()) === 'granted';
  const calendars = hasAccess ? await calendarSource.listCalendars() : [];
  const enabledCalendars = calendars.filter(({ id }) => !state.disabledCalendarIds.includes(id));
  if (enabledCalendars.length === 0 && state.isEmpty) return;

  // Overrides are synced, and another device may use the same id for a different event.
  const idPrefix = calendarSource.kind === 'device' ? `${state.deviceId}/` : '';
  const rowsByCalendar = await Promise.all(
    enabledCalendars.map(async (calendar) => {
      const occurrences = await calendarSource.listOccurrences(calendar.id, range);
      return occurrences.map((occurrence) => toEventRow(occurrence, calendar, idPrefix));
    }),
  );
  const rows = rowsByCalendar.flat().filter((row) => isRowInRange(row, range));

  await database.write(async (writer) => {
    // The calendars changed during the read, which starts another refresh.
    if ((await getCalendarRevision(writer)) !== state.revision) return;
    await deleteEventsOfOtherCalendars(writer, getIds(enabledCalendars));
    await replaceEventRows(writer, range, rows);
  });
}

async function getCacheState(reader: Reader) {
  const { db } = reader;
  const device = await db.selectFrom('deviceState').select('deviceId').executeTakeFirstOrThrow();
  const anyEvent = await db.selectFrom('calendarEvents').select('id').limit(1).executeTakeFirst();
  return {
    deviceId: device.deviceId,
    isEmpty: anyEvent === undefined,
    revision: await getCalendarRevision(reader),
    disabledCalendarIds: await listDisabledCalendarIds(reader),
  };
}

function toEventRow(
  occurrence: Occurrence,
  calendar: Calendar,
  idPrefix: string,
): CalendarEventRow {
  const { startAt, endAt } = occurrence.isAllDay ? toUtcRange(occurrence) : occurrence;
  const externalEventId = idPrefix + occurrence.externalEventId;
  const title = occurrence.title.trim() || 'Untitled event';
  return {
    // The id omits the calendar, so an event that is in two calendars is stored once.
    id: [externalEventId, occurrence.occurrenceKey, startAt, title].join('|'),
    calendarId: calendar.id,
    calendarName: calendar.name,
    externalEventId,
    occurrenceKey: occurrence.occurrenceKey,
    isAllDay: toFlag(occurrence.isAllDay),
    startAt,
    endAt: Math.max(startAt, endAt),
    isBusy: toFlag(occurrence.isBusy && !occurrence.isAllDay && endAt > startAt),
    title,
    location: occurrence.location.trim(),
    notes: occurrence.notes.trim(),
  };
}

async function deleteEventsOfOtherCalendars(writer: Writer, calendarIds: string[]): Promise<void> {
  const rows = await writer.db
    .selectFrom('calendarEvents')
    .select('id')
    .where('calendarId', 'not in', toValueList(calendarIds))
    .execute();
  await deleteEventRows(writer, getIds(rows));
}

async function replaceEventRows(writer: Writer, range: TimeRange, rows: CalendarEventRow[]) {
  const changedRows = indexById(rows);
  const obsoleteIds: string[] = [];
  for (const storedRow of await selectEventRows(writer, [range]).execute()) {
    const row = changedRows.get(storedRow.id);
    if (!row) obsoleteIds.push(storedRow.id);
    else if (Object.keys(pickChangedValues(storedRow, row)).length === 0)
      changedRows.delete(row.id);
  }

  await deleteEventRows(writer, obsoleteIds);
  for (const chunk of chunkArray([...changedRows.values()], ROWS_PER_INSERT)) {
    await writer.db.replaceInto('calendarEvents').values(chunk).execute();
  }
}

async function deleteEventRows({ db }: Writer, rowIds: string[]): Promise<void> {
  // Even a statement that deletes nothing would rerun every query of the table.
  if (rowIds.length === 0) return;
  await db.deleteFrom('calendarEvents').where('id', 'in', toValueList(rowIds)).execute();
}
