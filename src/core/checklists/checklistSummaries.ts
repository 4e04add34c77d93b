import { sql } from 'kysely';

import { groupByKey } from '@/core/collections/arrays';
import { compareBySortKey } from '@/core/collections/sortKeys';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { MINUTE_MS } from '@/core/time/clock';

import { selectItems } from './checklistItems';

export type Progress = { completedCount: number; totalCount: number };

export type ChecklistSummary = Progress & {
  /** The first open top-level items and those just completed, in display order. */
  previewItems: ChecklistItemRow[];
};

/** Applies to open items and to recently completed items separately. */
const PREVIEW_ITEM_COUNT = 3;

/** A completed item stays in the preview this long, so that it does not vanish when pressed. */
export const RECENT_COMPLETION_MS = 5 * MINUTE_MS;

/** Summarises checklists in two queries. Entries with no readable items are left out of the map. */
export async function getChecklistSummaries(
  reader: Reader,
  entryIds: readonly string[],
): Promise<Map<string, ChecklistSummary>> {
  if (entryIds.length === 0) return new Map();
  const counts = await selectItems(reader)
    .select(({ fn }) => [
      'entry.id as entryId',
      fn.countAll<number>().as('totalCount'),
      fn.count<number>('item.completedAt').as('completedCount'),
    ])
    .where('entry.id', 'in', toValueList(entryIds))
    .groupBy('entry.id')
    .execute();
  const itemsByEntryId = groupByKey(
    await listPreviewItems(reader, entryIds),
    (item) => item.entryId,
  );

  return new Map(
    counts.map(({ entryId, ...progress }) => [
      entryId,
      { ...progress, previewItems: itemsByEntryId.get(entryId) ?? [] },
    ]),
  );
}

async function listPreviewItems(reader: Reader, entryIds: readonly string[]) {
  const rowNumber = sql<number>`row_number() over (
    partition by item.entryId, item.completedAt is null
    order by item.completedAt desc, item.sortKey, item.id)`;
  const candidates = selectItems(reader)
    .leftJoin('checklistItems as parent', 'parent.id', 'item.parentItemId')
    .selectAll('item')
    .select(rowNumber.as('rowNumber'))
    .where('entry.id', 'in', toValueList(entryIds))
    .where('parent.id', 'is', null)
    .where((builder) =>
      builder.or([
        builder('item.completedAt', 'is', null),
        builder('item.completedAt', '>', reader.now - RECENT_COMPLETION_MS),
      ]),
    );
  const rows = await reader.db
    .selectFrom(candidates.as('candidate'))
    .selectAll()
    .where('rowNumber', '<=', PREVIEW_ITEM_COUNT)
    .execute();
  return rows.map(({ rowNumber, ...item }) => item).sort(compareBySortKey);
}
