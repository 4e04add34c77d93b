import { invalidateCalendar, setCalendarEnabled } from '@/core/calendar/calendarSelection';
import { getDefinitionBounds, type EventDefinition } from '@/core/calendar/ics/eventDefinition';
import type { ParsedCalendar } from '@/core/calendar/ics/parseCalendarFile';
import { trimTimeZone } from '@/core/calendar/ics/timeZone';
import { chunkArray } from '@/core/collections/arrays';
import type { CalendarFileEventRow, CalendarFileRow } from '@/core/database/schema/calendar';
import type { Reader, Writer } from '@/core/database/transaction';

export type CalendarFile = CalendarFileRow;

const ROWS_PER_INSERT = 500;
const LISTED_PROBLEM_COUNT = 3;

export function listCalendarFiles({ db }: Reader): Promise<CalendarFile[]> {
  return db
    .selectFrom('calendarFiles')
    .selectAll()
    .orderBy('name', (order) => order.collate('nocase'))
    .orderBy('id')
    .execute();
}

/** Stores `calendar`, in place of the file `replacedFileId` if given. Overrides are unaffected. */
export async function saveCalendarFile(
  writer: Writer,
  { calendar, replacedFileId }: { calendar: ParsedCalendar; replacedFileId?: string },
): Promise<CalendarFile> {
  const { name, fileName, definitions, problems } = calendar;
  const file: CalendarFile = {
    id: writer.generateId(),
    name,
    fileName,
    openedAt: writer.now,
    eventCount: new Set(definitions.map(({ details }) => details.externalEventId)).size,
    problemCount: problems.length,
    problemSummary: problems.slice(0, LISTED_PROBLEM_COUNT).join('\n'),
  };

  if (replacedFileId) await removeCalendarFile(writer, replacedFileId);
  await writer.db.insertInto('calendarFiles').values(file).execute();
  for (const chunk of chunkArray(definitions, ROWS_PER_INSERT)) {
    const rows = chunk.map((definition) => toFileEventRow(file.id, definition));
    await writer.db.insertInto('calendarFileEvents').values(rows).execute();
  }
  await invalidateCalendar(writer, file.id);
  return file;
}

/** Keeps the overrides of the file's events, which apply again if it is reopened. */
export async function removeCalendarFile(writer: Writer, fileId: string): Promise<void> {
  await writer.db.deleteFrom('calendarFileEvents').where('fileId', '=', fileId).execute();
  await writer.db.deleteFrom('calendarFiles').where('id', '=', fileId).execute();
  // Enabled is the default, so this deletes the stored choice along with the cached events.
  await setCalendarEnabled(writer, { calendarId: fileId, isEnabled: true });
}

function toFileEventRow(fileId: string, definition: EventDefinition): CalendarFileEventRow {
  const bounds = getDefinitionBounds(definition);
  const start = { ...definition.start, timeZone: trimTimeZone(definition.start.timeZone, bounds) };
  return { fileId, ...bounds, definition: JSON.stringify({ ...definition, start }) };
}
