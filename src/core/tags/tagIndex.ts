import { sql } from 'kysely';

import { chunkArray } from '@/core/collections/arrays';
import type { RowChange } from '@/core/database/rowChange';
import type { Flag } from '@/core/database/schema/columns';
import type { TagRow } from '@/core/database/schema/tags';
import { UNRESTRICTED_VIEWER, type Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import { findMarkdownTags } from '@/core/markdown/textTags';

import { listTextLabels } from './documentTags';
import { getTagId, getTagKey, getTagKind, listAncestorLabels } from './tagLabel';
import { IS_TAG_UNLINKED } from './tagQueries';

type TagUse = { entryId: string; label: string };

const TAGS_PER_INSERT = 1_000;

/** A commit hook that derives `tags` and `tagLinks` from texts, chips and saved tags. */
export async function updateTagIndex(writer: Writer): Promise<void> {
  const entryIds = [...new Set(writer.changes.flatMap(listRetaggedEntryIds))];
  const savedTagChanges = writer.changes.filter(({ tableName }) => tableName === 'savedTags');
  if (entryIds.length === 0 && savedTagChanges.length === 0) return;

  const unlinkedTagIds = await deleteLinks(writer, entryIds);
  const changedTags = buildTagRows(savedTagChanges.map(({ row }) => String(row.label)));
  const candidateIds = [...unlinkedTagIds, ...[...changedTags.values()].map((tag) => tag.id)];
  // Deleting before inserting lets a tag take the new spelling of its only use.
  const deletedCount = await deleteUnlinkedTags(writer, candidateIds);

  const uses = await listTagUses(writer, entryIds);
  const savedTags =
    deletedCount + savedTagChanges.length > 0
      ? await writer.db.selectFrom('savedTags').select('label').execute()
      : [];
  const tagsByLabel = buildTagRows([...savedTags, ...uses].map(({ label }) => label));
  for (const tags of chunkArray([...tagsByLabel.values()], TAGS_PER_INSERT)) {
    await writer.db.insertInto('tags').orIgnore().values(tags).execute();
  }
  await insertLinks(writer, uses, tagsByLabel);
  if (savedTagChanges.length > 0) await applySavedSpellings(writer);
  if (uses.length + deletedCount > 0) await unpinTags(writer, entryIds);
}

/** A tag that one of `entryIds` has is listed, or not, by the privacy of its entries from now on. */
async function unpinTags({ db }: Writer, entryIds: readonly string[]): Promise<void> {
  // Deleting from an empty table would still rerun every query of tags.
  if (!(await db.selectFrom('pinnedTags').select('id').executeTakeFirst())) return;
  const linkedIds = db
    .selectFrom('tagLinks')
    .select('tagId')
    .where('entryId', 'in', toValueList(entryIds));
  await db
    .deleteFrom('pinnedTags')
    .where((builder) =>
      builder('id', 'in', linkedIds).or('id', 'not in', db.selectFrom('tags').select('id')),
    )
    .execute();
}

async function applySavedSpellings({ db }: Writer): Promise<void> {
  await db
    .updateTable('tags')
    .from('savedTags')
    .set((builder) => ({ label: builder.ref('savedTags.label') }))
    .whereRef('savedTags.id', '=', 'tags.id')
    .execute();
}

function listRetaggedEntryIds(change: RowChange): string[] {
  const { tableName, row } = change;
  if (tableName === 'entryTags' || tableName === 'replies') return [String(row.entryId)];
  if (tableName !== 'entries') return [];
  const isTextChanged =
    change.type !== 'update' || 'title' in change.values || 'body' in change.values;
  return isTextChanged ? [row.id] : [];
}

/** Returns the ids of the tags that `entryIds` were linked to. */
async function deleteLinks({ db }: Writer, entryIds: readonly string[]): Promise<Set<string>> {
  const links = await db
    .deleteFrom('tagLinks')
    .where('entryId', 'in', toValueList(entryIds))
    .returning('tagId')
    .execute();
  return new Set(links.map((link) => link.tagId));
}

async function deleteUnlinkedTags({ db }: Writer, tagIds: readonly string[]): Promise<number> {
  if (tagIds.length === 0) return 0;
  const deletedTags = await db
    .deleteFrom('tags')
    .where('id', 'in', toValueList(tagIds))
    .where(IS_TAG_UNLINKED)
    .returning('id')
    .execute();
  return deletedTags.length;
}

async function listTagUses(writer: Writer, entryIds: readonly string[]): Promise<TagUse[]> {
  const idList = toValueList(entryIds);
  const entries = await selectOpenEntries({ ...writer, viewer: UNRESTRICTED_VIEWER })
    .select(['entry.id as entryId', 'entry.title', 'entry.body'])
    .where('entry.id', 'in', idList)
    .execute();
  const chips = await writer.db
    .selectFrom('entryTags')
    .select(['entryId', 'label'])
    .where('entryId', 'in', idList)
    .execute();
  const replies = await writer.db
    .selectFrom('replies')
    .select(['entryId', 'body'])
    .where('entryId', 'in', idList)
    .execute();

  return [
    ...entries.flatMap(({ entryId, ...text }) =>
      listTextLabels(text).map((label) => ({ entryId, label })),
    ),
    ...chips,
    ...replies.flatMap(({ entryId, body }) =>
      findMarkdownTags(body).map(({ label }) => ({ entryId, label })),
    ),
  ];
}

/** The rows of `labels` and of their ancestors, by label. */
function buildTagRows(labels: readonly string[]): Map<string, TagRow> {
  const tagsByLabel = new Map<string, TagRow>();
  for (const leafLabel of new Set(labels)) {
    let parentId: string | null = null;
    for (const label of [...listAncestorLabels(leafLabel), leafLabel]) {
      const id = getTagId(label);
      const kind = getTagKind(label);
      tagsByLabel.set(label, { id, parentId, kind, label, key: getTagKey(label) });
      parentId = id;
    }
  }
  return tagsByLabel;
}

async function insertLinks(
  { db }: Writer,
  uses: readonly TagUse[],
  tagsByLabel: ReadonlyMap<string, TagRow>,
): Promise<void> {
  if (uses.length === 0) return;
  const links = uses.flatMap(({ entryId, label }) => {
    const createLink = (linkedLabel: string, isDirect: Flag) => [
      tagsByLabel.get(linkedLabel)?.id,
      entryId,
      isDirect,
    ];
    const ancestorLinks = listAncestorLabels(label).map((ancestor) => createLink(ancestor, 0));
    return [createLink(label, 1), ...ancestorLinks];
  });
  await sql`
    insert into tagLinks (tagId, entryId, isDirect)
    select value ->> 0, value ->> 1, max(value ->> 2)
    from json_each(${JSON.stringify(links)})
    group by 1, 2`.execute(db);
}
