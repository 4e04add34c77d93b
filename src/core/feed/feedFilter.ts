import type { EntryKind } from '@/core/entries/entry';
import type { EntryQuery } from '@/core/entries/entryAccess';

export type KindFilter = EntryKind | 'openChecklist';

export type FeedFilter = { kind?: KindFilter };

export function applyFeedFilter(query: EntryQuery, { kind }: FeedFilter): EntryQuery {
  return kind ? applyKindFilter(query, kind) : query;
}

function applyKindFilter(query: EntryQuery, kind: KindFilter): EntryQuery {
  switch (kind) {
    case 'block':
      return query.where('entry.startAt', 'is not', null);
    case 'note':
    case 'journal':
      return query.where('entry.contentKind', '=', kind).where('entry.startAt', 'is', null);
    case 'openChecklist':
      return applyKindFilter(query, 'checklist').where((builder) =>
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
