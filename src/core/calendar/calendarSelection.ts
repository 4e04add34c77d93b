import type { Reader, Writer } from '@/core/database/transaction';

export async function getCalendarRevision({ db }: Reader): Promise<number> {
  const state = await db.selectFrom('calendarState').select('revision').executeTakeFirstOrThrow();
  return state.revision;
}

/** Deletes the cached events of `calendarId`, and marks every refreshed range as stale. */
export async function invalidateCalendar({ db }: Writer, calendarId: string): Promise<void> {
  await db.deleteFrom('calendarEvents').where('calendarId', '=', calendarId).execute();
  await db
    .updateTable('calendarState')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .execute();
}

/** A calendar is enabled until the user disables it. */
export async function listDisabledCalendarIds({ db }: Reader): Promise<string[]> {
  const rows = await db.selectFrom('disabledCalendars').select('calendarId').execute();
  return rows.map((row) => row.calendarId);
}

export async function setCalendarEnabled(
  writer: Writer,
  { calendarId, isEnabled }: { calendarId: string; isEnabled: boolean },
): Promise<void> {
  await writer.db.deleteFrom('disabledCalendars').where('calendarId', '=', calendarId).execute();
  if (!isEnabled) await writer.db.insertInto('disabledCalendars').values({ calendarId }).execute();
  await invalidateCalendar(writer, calendarId);
}
