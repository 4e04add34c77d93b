import { sql } from 'kysely';

import type { TagRow } from '@/core/database/schema/tags';
import type { Reader } from '@/core/database/transaction';
import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';
import { getTagKey } from '@/core/tags/tagLabel';
import { buildVisibleDay, selectVisibleTags, type DatedTag } from '@/core/tags/tagQueries';
import { formatCount } from '@/core/text/formatCount';

/** `entryCount` is the number of open entries that have the tag or one of its descendants. */
export type TagUsage = TagRow & DatedTag & { entryCount: number };

export function describeTagUsage({ label, entryCount }: TagUsage): string {
  return `${label}, ${formatCount(entryCount, 'entry', 'entries')}`;
}

export function findTagByLabel(tags: readonly TagUsage[], label: string): TagUsage | undefined {
  const key = getTagKey(label);
  return tags.find((tag) => tag.key === key);
}

/** Every tag that the viewer may see. */
export async function listTagUsage(reader: Reader): Promise<TagUsage[]> {
  const tags = await selectVisibleTags(reader)
    .selectAll('tags')
    .select(buildVisibleDay(reader).as('day'))
    .select(sql<number>`(select count(*) from tagLinks where tagId = tags.id)`.as('linkCount'))
    .execute();
  // Subtracting the few restricted entries avoids reading the row of every tagged entry.
  const restrictedCounts = await countRestrictedEntries(reader);
  return tags.map(({ linkCount, ...tag }) => ({
    ...tag,
    entryCount: linkCount - (restrictedCounts.get(tag.id) ?? 0),
  }));
}

/** The number of entries that are not open to the viewer, by tag id. */
async function countRestrictedEntries(reader: Reader): Promise<Map<string, number>> {
  const rows = await selectEntriesIncludingPrivate(reader)
    .crossJoin('tagLinks')
    .select(['tagLinks.tagId', sql<number>`count(*)`.as('entryCount')])
    .whereRef('tagLinks.entryId', '=', 'entry.id')
    // Matches the condition of the partial index `sensitiveEntries`.
    .where(sql<boolean>`(entry.isHidden = 1 or entry.isBlurred = 1)`)
    .where('entry.access', '!=', 'open')
    .groupBy('tagLinks.tagId')
    .execute();
  return new Map(rows.map(({ tagId, entryCount }) => [tagId, entryCount]));
}
