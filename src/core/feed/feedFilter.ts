import { toValueList } from '@/core/database/valueList';
import type { EntryKind } from '@/core/entries/entry';
import type { EntryQuery } from '@/core/entries/entryAccess';
import { applyTagFilter } from '@/core/tags/tagQueries';
import type { Day } from '@/core/time/days';

export type KindFilter = EntryKind | 'openChecklist' | 'onThisDay';

export type FeedFilter = { kind?: KindFilter; tagId?: string };

const MAX_YEARS_BACK = 80;

export function applyFeedFilter(
  query: EntryQuery,
  { kind, tagId }: FeedFilter,
  today: Day,
): EntryQuery {
  const taggedQuery = tagId ? applyTagFilter(query, tagId) : query;
  return kind ? applyKindFilter(taggedQuery, kind, today) : taggedQuery;
}

/** False if no entry of `kind` has a time range. */
export function canKindBeTimed(kind: KindFilter | undefined): boolean {
  return kind !== 'note' && kind !== 'journal' && kind !== 'onThisDay';
}

function listAnniversaries(day: Day): Day[] {
  const year = Number(day.slice(0, 4));
  return Array.from({ length: MAX_YEARS_BACK }, (_, index) => `${year - index - 1}${day.slice(4)}`);
}

function applyKindFilter(query: EntryQuery, kind: KindFilter, today: Day): EntryQuery {
  switch (kind) {
    case 'onThisDay':
      return query
        .where('entry.day', 'in', toValueList(listAnniversaries(today)))
        .where('entry.contentKind', 'in', ['note', 'journal', 'checklist']);
    case 'block':
      return query.where('entry.startAt', 'is not', null);
    case 'note':
    case 'journal':
      return query.where('entry.contentKind', '=', kind).where('entry.startAt', 'is', null);
    case 'openChecklist':
      return applyKindFilter(query, 'checklist', today).where((builder) =>
        builder.exists(
          builder
            .selectFrom('checklistItems')
            .select('entryId')
            .whereRef('entryId', '=', 'entry.id')
            .where('completedAt', 'is', null),
        ),
      );
    default:
      return query.where('entry.contentKind', '=', kind);
  }
}
