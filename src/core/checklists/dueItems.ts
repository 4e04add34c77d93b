import { compareStrings } from '@/core/collections/arrays';
import { compareBySortKey } from '@/core/collections/sortKeys';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import type { Reader } from '@/core/database/transaction';
import { toDay, toInstant, type Day, type DaySpan } from '@/core/time/days';

import { selectItems } from './checklistItems';
import { isItemCompleted } from './itemTree';

export type DueItem = ChecklistItemRow & {
  dueDay: Day;
  /** The day to list the item under: `dueDay`, or today if it is overdue. */
  day: Day;
  entryTitle: string;
};

export type DueItems = {
  /** Ordered by `day`. Completing an item does not change its index. */
  items: DueItem[];
  /** Whether items beyond the limits were left out. */
  isTruncated: boolean;
};

export const MAX_OVERDUE_ITEM_COUNT = 100;
const MAX_SCHEDULED_ITEM_COUNT = 2_000;

export function isItemOverdue(item: ChecklistItemRow, today: Day): boolean {
  return item.dueDay !== null && item.dueDay < today && !isItemCompleted(item);
}

/**
 * The items due from `firstDay` to `lastDay`, each once. If the range includes today, overdue items
 * are listed under today, where they stay for the rest of the day once completed.
 */
export async function listDueItems(
  reader: Reader,
  { firstDay, lastDay }: DaySpan,
): Promise<DueItems> {
  const today = toDay(reader.now);
  const hasToday = firstDay <= today && today <= lastDay;
  const overdueRows = hasToday ? await listOverdueRows(reader, today) : [];
  const scheduledRows = await selectDueItems(reader)
    .where('item.dueDay', '>=', firstDay)
    .where('item.dueDay', '<=', lastDay)
    .orderBy('item.dueDay')
    .limit(MAX_SCHEDULED_ITEM_COUNT + 1)
    .execute();

  const itemsById = new Map<string, DueItem>();
  for (const row of scheduledRows.slice(0, MAX_SCHEDULED_ITEM_COUNT)) {
    itemsById.set(row.id, { ...row, day: row.dueDay });
  }
  for (const row of overdueRows.slice(0, MAX_OVERDUE_ITEM_COUNT)) {
    itemsById.set(row.id, { ...row, day: today });
  }
  return {
    items: [...itemsById.values()].sort(compareDueItems),
    isTruncated:
      overdueRows.length > MAX_OVERDUE_ITEM_COUNT ||
      scheduledRows.length > MAX_SCHEDULED_ITEM_COUNT,
  };
}

function selectDueItems(reader: Reader) {
  return selectItems(reader)
    .selectAll('item')
    .select('entry.title as entryTitle')
    .where('item.dueDay', 'is not', null)
    .$narrowType<{ dueDay: Day }>();
}

/** The items that were overdue when `today` began, the most recently due first. */
async function listOverdueRows(reader: Reader, today: Day) {
  const openRows = await selectDueItems(reader)
    .where('item.completedAt', 'is', null)
    .where('item.dueDay', '<', today)
    .orderBy('item.dueDay', 'desc')
    .orderBy('item.id', 'desc')
    .limit(MAX_OVERDUE_ITEM_COUNT + 1)
    .execute();
  // A condition on `dueDay` here would let SQLite choose the index that spans every past day.
  const completedRows = await selectDueItems(reader)
    .where('item.completedAt', '>=', toInstant(today))
    .orderBy('item.completedAt', 'desc')
    .limit(MAX_SCHEDULED_ITEM_COUNT)
    .execute();
  return [...openRows, ...completedRows.filter((row) => row.dueDay < today)].sort(
    (left, right) => compareStrings(right.dueDay, left.dueDay) || compareStrings(right.id, left.id),
  );
}

function compareDueItems(left: DueItem, right: DueItem): number {
  return (
    compareStrings(left.day, right.day) ||
    compareStrings(left.dueDay, right.dueDay) ||
    compareStrings(left.entryId, right.entryId) ||
    compareBySortKey(left, right)
  );
}
