import { sql } from 'kysely';

import { groupByKey } from '@/core/collections/arrays';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectOpenEntries, type EntryQuery } from '@/core/entries/entryAccess';
import type { Day } from '@/core/time/days';

import { findTagMatch, getTagKey, type Tag } from './tagLabel';

/** `day` is the date that an event tag was given. */
export type DatedTag = Tag & { day: Day | null };

const MAX_SUGGESTION_COUNT = 6;

/** A condition on a row of `tags`. */
export const IS_TAG_UNLINKED = sql<boolean>`not exists (select 1 from tagLinks where tagId = tags.id)`;

/** The search for an open entry stops at the first, so the cost follows the tag count. */
function buildIsPublic(reader: Reader) {
  const openEntries = selectOpenEntries(reader)
    .innerJoin('tagLinks', 'tagLinks.entryId', 'entry.id')
    .select('entry.id')
    .where('tagLinks.tagId', '=', sql.ref<string>('tags.id'));
  return sql<boolean>`(exists ${openEntries} or ${IS_TAG_UNLINKED})`;
}

/**
 * The query that every list of tags starts from. It leaves out a tag whose entries are all hidden
 * or blurred, unless it is pinned.
 */
export function selectVisibleTags(reader: Reader) {
  return reader.db
    .selectFrom('tags')
    .leftJoin('savedTags', 'savedTags.id', 'tags.id')
    .leftJoin('pinnedTags', 'pinnedTags.id', 'tags.id')
    .where(sql<boolean>`(pinnedTags.id is not null or ${buildIsPublic(reader)})`);
}

/** The date of a row of `selectVisibleTags`. A pin does not reveal the date of a private tag. */
export function buildVisibleDay(reader: Reader) {
  return sql<Day | null>`case
    when pinnedTags.id is null then savedTags.day
    when ${buildIsPublic(reader)} then savedTags.day
    else pinnedTags.day end`;
}

/** Returns `null` for an unknown and a private tag alike. */
export async function getTag(reader: Reader, tagId: string): Promise<DatedTag | null> {
  const tag = await selectVisibleTags(reader)
    .select(['tags.id', 'tags.label', buildVisibleDay(reader).as('day')])
    .where('tags.id', '=', tagId)
    .executeTakeFirst();
  return tag ?? null;
}

/** Joins each entry of `query` with its own tags. The cross joins keep entries as the outer loop. */
export function joinDirectTags(query: EntryQuery) {
  return query
    .crossJoin('tagLinks')
    .crossJoin('tags')
    .whereRef('tagLinks.entryId', '=', 'entry.id')
    .whereRef('tags.id', '=', 'tagLinks.tagId')
    .where('tagLinks.isDirect', '=', 1);
}

/** The tags of those of `entryIds` that are open to the viewer. */
export async function getTagsByEntry(
  reader: Reader,
  entryIds: readonly string[],
): Promise<Map<string, Tag[]>> {
  const tags = await joinDirectTags(selectOpenEntries(reader))
    .select(['tagLinks.entryId', 'tags.id', 'tags.label'])
    .where('entry.id', 'in', toValueList(entryIds))
    .orderBy(sql`case tags.kind when 'topic' then 0 when 'person' then 1 else 2 end`)
    .orderBy('tags.key')
    .execute();
  return groupByKey(tags, (tag) => tag.entryId);
}

/** Narrows `query` to the open entries that have the tag or one of its descendants. */
export function applyTagFilter(query: EntryQuery, tagId: string): EntryQuery {
  // The unary plus keeps SQLite on the index that orders `query`, instead of sorting all matches.
  return query
    .where(sql<boolean>`+entry.id in (select entryId from tagLinks where tagId = ${tagId})`)
    .where('entry.access', '=', 'open');
}

export type SuggestionRequest = { query: string; excludedLabels?: readonly string[] };

/**
 * The tags that contain `query`, of its kind if it has a prefix. Those that start with it come
 * first, then those of the newest entries.
 */
export async function listTagSuggestions(
  reader: Reader,
  { query, excludedLabels = [] }: SuggestionRequest,
): Promise<Tag[]> {
  const tags = await reader.db.selectFrom('tags').select('label').execute();
  const matches = tags.map(({ label }) => ({ label, index: findTagMatch(label, query) }));
  const listLabels = (isIncluded: (index: number) => boolean) =>
    toValueList(matches.filter(({ index }) => isIncluded(index)).map(({ label }) => label));

  return selectVisibleTags(reader)
    .select(['tags.id', 'tags.label'])
    .where(
      'tags.label',
      'in',
      listLabels((index) => index >= 0),
    )
    .where('tags.key', 'not in', toValueList(excludedLabels.map(getTagKey)))
    .orderBy(sql`tags.label not in ${listLabels((index) => index === 0)}`)
    .orderBy(sql`(select max(entryId) from tagLinks where tagId = tags.id)`, 'desc')
    .orderBy('tags.key')
    .limit(MAX_SUGGESTION_COUNT)
    .execute();
}
