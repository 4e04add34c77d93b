import { indexById } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import type { Entry } from '@/core/entries/entry';
import { parseDocument } from '@/core/entries/parseDocument';
import { canInstantiate, resolveDocument } from '@/core/templates/resolveTemplate';
import { selectTemplatesIncludingPrivate } from '@/core/templates/templates';
import { DAY_MS, type TimeRange } from '@/core/time/clock';

import { listActiveRoutines } from './routines';
import { filterPendingRuns, listRuns } from './runs';

type BlockTemplate = Pick<Entry, 'access' | 'title' | 'contentKind' | 'durationMs'>;

/** A time block that a routine has yet to make. `id` is the id that its entry will have. */
export type PlannedRun = BlockTemplate & { id: string; routineId: string; startAt: number };

// Bounds the work for a range that is a block lasting for years.
const MAX_RANGE_MS = 366 * DAY_MS;

/** The future runs that overlap any of `ranges`, including private ones, which have no title. */
export async function listPlannedRuns(
  reader: Reader,
  ranges: readonly TimeRange[],
): Promise<PlannedRun[]> {
  const futureRanges = ranges.filter(({ endAt }) => endAt > reader.now);
  const routines = futureRanges.length > 0 ? await listActiveRoutines(reader) : [];
  if (routines.length === 0) return [];
  const templateIds = routines.map((routine) => routine.templateId);
  const blockTemplates = await getBlockTemplates(reader, templateIds);

  const runs = routines.flatMap((routine) => {
    const template = blockTemplates.get(routine.templateId);
    if (!template) return [];
    return futureRanges
      .flatMap((range) => listRuns(routine, getStartRange(range, template.durationMs, reader.now)))
      .map((run) => ({ ...run, template, routineId: routine.id }));
  });
  const plannedRuns = (await filterPendingRuns(reader, runs)).map(
    ({ template, routineId, entryId, runAt }) => ({
      ...template,
      routineId,
      id: entryId,
      startAt: runAt,
    }),
  );
  return [...indexById(plannedRuns).values()];
}

/** The start times after `now` at which a block of `durationMs` overlaps `range`. */
function getStartRange(range: TimeRange, durationMs: number, now: number): TimeRange {
  const startAt = Math.max(range.startAt - durationMs, now) + 1;
  return { startAt, endAt: Math.min(range.endAt, startAt + MAX_RANGE_MS) };
}

async function getBlockTemplates(reader: Reader, templateIds: readonly string[]) {
  const rows = await selectTemplatesIncludingPrivate(reader)
    .where('id', 'in', toValueList(templateIds))
    .execute();

  const blockTemplates = new Map<string, BlockTemplate>();
  for (const { id, access, document: json } of rows) {
    const document = parseDocument(json);
    if (!document || document.entry.startAt === null) continue;
    if (!canInstantiate(await resolveDocument(reader, document))) continue;
    const { contentKind, durationMs } = document.entry;
    const title = access === 'open' ? document.entry.title : '';
    blockTemplates.set(id, { access, title, contentKind, durationMs });
  }
  return blockTemplates;
}
