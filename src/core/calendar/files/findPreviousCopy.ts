import { sql } from 'kysely';

import type { ParsedCalendar } from '@/core/calendar/ics/parseCalendarFile';
import type { Reader } from '@/core/database/transaction';

import { listCalendarFiles, type CalendarFile } from './calendarFiles';

/** `isCertain` is false if only the name or only the events match, so the user must decide. */
export type PreviousCopy = { file: CalendarFile; isCertain: boolean };

const MIN_SHARED_EVENT_RATIO = 0.5;

/** Finds the stored file that `calendar` seems to be a newer copy of. Files have no id to compare. */
export async function findPreviousCopy(
  reader: Reader,
  calendar: ParsedCalendar,
): Promise<PreviousCopy | null> {
  const candidates: (PreviousCopy & { sharedRatio: number })[] = [];
  for (const file of await listCalendarFiles(reader)) {
    const sharedRatio = await getSharedEventRatio(reader, file.id, calendar);
    const hasSameEvents = sharedRatio >= MIN_SHARED_EVENT_RATIO;
    const hasSameName = file.name.toLowerCase() === calendar.name.toLowerCase();
    if (hasSameEvents || hasSameName) {
      candidates.push({ file, isCertain: hasSameEvents && hasSameName, sharedRatio });
    }
  }
  candidates.sort((left, right) => right.sharedRatio - left.sharedRatio);
  return candidates.find((candidate) => candidate.isCertain) ?? candidates[0] ?? null;
}

/** The fraction of the stored file's events that are also in `calendar`. */
async function getSharedEventRatio({ db }: Reader, fileId: string, calendar: ParsedCalendar) {
  const storedEvents = await db
    .selectFrom('calendarFileEvents')
    .select([
      sql<string>`definition ->> '$.details.externalEventId'`.as('externalEventId'),
      sql<string>`definition ->> '$.details.title'`.as('title'),
      sql<number>`definition ->> '$.start.wallTime'`.as('wallTime'),
    ])
    .where('fileId', '=', fileId)
    .execute();

  const eventIds = new Set(calendar.definitions.map(({ details }) => details.externalEventId));
  // Some programs generate new UIDs for every export.
  const contentKeys = new Set(
    calendar.definitions.map(({ details, start }) => `${start.wallTime}|${details.title}`),
  );
  const sharedEvents = storedEvents.filter(
    ({ externalEventId, title, wallTime }) =>
      eventIds.has(externalEventId) || contentKeys.has(`${wallTime}|${title}`),
  );
  return sharedEvents.length / storedEvents.length;
}
