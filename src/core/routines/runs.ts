import type { RoutineRow } from '@/core/database/schema/routines';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { deriveUuid } from '@/core/text/deriveUuid';
import type { TimeRange } from '@/core/time/clock';

import { listOccurrences, skipOccurrences, type Occurrence, type Schedule } from './schedule';

type ScheduledRoutine = Schedule & Pick<RoutineRow, 'id' | 'activeSince'>;

/** An occurrence of a routine, and the id of the entry that it makes. */
export type Run = Occurrence & { entryId: string };

const RUN_NAMESPACE = 'c4d1a7e2-6f39-4b58-8a0d-92e5b37c1f64';

/** The same routine and day give the same id in every window, time zone and device. */
function toRun(routineId: string, occurrence: Occurrence): Run {
  return { ...occurrence, entryId: deriveUuid(`${routineId}/${occurrence.day}`, RUN_NAMESPACE) };
}

export function listRuns(routine: ScheduledRoutine, range: TimeRange): Run[] {
  const startAt = Math.max(range.startAt, routine.activeSince);
  return listOccurrences(routine, { ...range, startAt }).map((item) => toRun(routine.id, item));
}

/** The last `runCount` runs up to and including `now`, oldest first. */
export function listLatestRuns(routine: ScheduledRoutine, now: number, runCount: number): Run[] {
  const startAt = skipOccurrences(routine, now, -runCount);
  return listRuns(routine, { startAt, endAt: now + 1 }).slice(-runCount);
}

/** Those of `runs` whose entry was never made. A deleted entry keeps its row version. */
export async function filterPendingRuns<Item extends Run>(
  { db }: Reader,
  runs: readonly Item[],
): Promise<Item[]> {
  if (runs.length === 0) return [];
  const versions = await db
    .selectFrom('rowVersions')
    .select('rowId')
    .where('rowId', 'in', toValueList(runs.map((run) => run.entryId)))
    .where('tableName', '=', 'entries')
    .execute();
  const existingIds = new Set(versions.map((version) => version.rowId));
  return runs.filter((run) => !existingIds.has(run.entryId));
}

/** The next `runCount` runs that will make an entry. */
export async function listNextRuns(
  reader: Reader,
  routine: ScheduledRoutine,
  runCount: number,
): Promise<Run[]> {
  // Today's run may have been made already, at the time that the routine had before.
  const endAt = skipOccurrences(routine, reader.now, runCount + 1);
  const runs = listRuns(routine, { startAt: reader.now + 1, endAt });
  return (await filterPendingRuns(reader, runs)).slice(0, runCount);
}
