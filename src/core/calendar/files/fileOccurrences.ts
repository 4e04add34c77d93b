import type { Occurrence } from '@/core/calendar/calendarSource';
import { expandDefinition, type EventDefinition } from '@/core/calendar/ics/eventDefinition';
import type { Reader } from '@/core/database/transaction';
import { UserError } from '@/core/errors/userError';
import { formatCount } from '@/core/text/formatCount';
import type { TimeRange } from '@/core/time/clock';

const MAX_OCCURRENCES_PER_MONTH = 10_000;

/** Expands the stored events of `fileId` for `range`, which is at most a month long. */
export async function listFileOccurrences(
  { db }: Reader,
  fileId: string,
  range: TimeRange,
): Promise<Occurrence[]> {
  const rows = await db
    .selectFrom('calendarFileEvents')
    .innerJoin('calendarFiles', 'calendarFiles.id', 'fileId')
    .select(['definition', 'name'])
    .where('fileId', '=', fileId)
    .where('endAt', '>', range.startAt)
    .where('startAt', '<', range.endAt)
    .execute();

  const occurrences: Occurrence[] = [];
  for (const { definition, name } of rows) {
    occurrences.push(...expandDefinition(JSON.parse(definition) as EventDefinition, range));
    if (occurrences.length > MAX_OCCURRENCES_PER_MONTH) {
      const limit = formatCount(MAX_OCCURRENCES_PER_MONTH, 'event');
      throw new UserError(`“${name}” has over ${limit} in one month. Turn it off in Settings.`);
    }
  }
  return occurrences;
}
