import { sql } from 'kysely';

import type { Reader } from '@/core/database/transaction';
import type { EntryKind } from '@/core/entries/entry';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import { applyFeedFilter } from '@/core/feed/feedFilter';
import { getDayRange, toDay, type Day } from '@/core/time/days';

/** Both days are inclusive. */
export type SearchFilter = { kind?: EntryKind; tagId?: string; firstDay?: Day; lastDay?: Day };

export type SearchRequest = { query: string; filter: SearchFilter };

export function isFilterActive(filter: SearchFilter): boolean {
  return Object.values(filter).some(Boolean);
}

/**
 * A condition on a row of `searchDocuments`: its entry is open to the viewer and passes `filter`.
 * As a subquery, it cannot become the outer loop of the plan.
 */
export function buildDocumentCondition(reader: Reader, filter: SearchFilter) {
  const { firstDay, lastDay } = filter;
  let entries = applyFeedFilter(selectOpenEntries(reader), filter, toDay(reader.now))
    .select('entry.id')
    .where('entry.id', '=', sql.ref<string>('searchDocuments.entryId'));
  if (firstDay) {
    const { startAt } = getDayRange(firstDay);
    entries = entries.where(sql<boolean>`coalesce(startAt >= ${startAt}, day >= ${firstDay})`);
  }
  if (lastDay) {
    const { endAt } = getDayRange(lastDay);
    entries = entries.where(sql<boolean>`coalesce(startAt < ${endAt}, day <= ${lastDay})`);
  }
  return sql<boolean>`exists ${entries}`;
}
