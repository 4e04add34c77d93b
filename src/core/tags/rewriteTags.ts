import { sql } from 'kysely';

import { getIds } from '@/core/collections/arrays';
import type { Database } from '@/core/database/database';
import type { Flag } from '@/core/database/schema/columns';
import type { Reader, Writer } from '@/core/database/transaction';
import { writeInBatches, type ProgressListener } from '@/core/database/writeInBatches';
import { parseDocument } from '@/core/entries/parseDocument';
import { UserError } from '@/core/errors/userError';

import { mapDocumentTags, type LabelMapper } from './documentTags';
import { rewriteEntryTags } from './rewriteEntryTags';
import { pinTag, saveTag } from './savedTags';
import { getTagId, getTagKind, isInTagTree, isSameTag, parseTagLabel } from './tagLabel';
import { IS_TAG_UNLINKED } from './tagQueries';

export type TagRename = { label: string; newLabel: string };

/** Why `label` cannot become the normalised `newLabel`, or `null` if it can. */
export function findRenameError({ label, newLabel }: TagRename): string | null {
  if (isInTagTree(newLabel, label) && !isSameTag(newLabel, label)) {
    return 'A tag cannot be moved inside itself.';
  }
  if (getTagKind(newLabel) === 'plain' && getTagKind(label) !== 'plain') {
    return 'Start the name with #, @ or !, so that it stays a tag in the text of your entries.';
  }
  return null;
}

/**
 * Gives a tag and its descendants a new label wherever they are used. A label under another parent
 * moves the tag, and the label of an existing tag merges the two.
 */
export async function renameTag(
  database: Database,
  { label: oldRoot, newLabel }: TagRename,
  onProgress?: ProgressListener,
): Promise<void> {
  const newRoot = parseTagLabel(newLabel);
  const message = findRenameError({ label: oldRoot, newLabel: newRoot });
  if (message) throw new UserError(message, { field: 'tag' });

  const rootDepth = oldRoot.split('/').length;
  const mapLabel: LabelMapper = (label) =>
    parseTagLabel([newRoot, ...label.split('/').slice(rootDepth)].join('/'));
  await rewriteTagTree(database, oldRoot, mapLabel, onProgress);

  // The index keeps the spelling that it has, unless a saved tag gives another.
  if (isSameTag(newRoot, oldRoot)) {
    await database.write((writer) => saveTag(writer, { label: newRoot }));
  }
}

/** Unlinks a tag and its descendants from all entries. */
export function deleteTag(
  database: Database,
  label: string,
  onProgress?: ProgressListener,
): Promise<void> {
  return rewriteTagTree(database, label, () => null, onProgress);
}

async function rewriteTagTree(
  database: Database,
  rootLabel: string,
  mapTreeLabel: LabelMapper,
  onProgress?: ProgressListener,
): Promise<void> {
  const mapLabel: LabelMapper = (label) =>
    isInTagTree(label, rootLabel) ? mapTreeLabel(label) : label;

  // Mapping every label first rejects a descendant that would be too long, before any write.
  const tags = await database.read(listTagsWithPins);
  for (const { label } of tags) mapLabel(label);

  // Templates go first, so that a routine creates no further entry with the old tag.
  await database.write((writer) => rewriteTemplates(writer, mapLabel));
  const entryIds = await database.read((reader) => listAffectedEntryIds(reader, rootLabel));
  await writeInBatches(
    database,
    entryIds,
    (writer, batch) => rewriteEntryTags(writer, batch, mapLabel),
    onProgress,
  );
  await database.write(async (writer) => {
    await rewriteSavedTags(writer, mapLabel);
    for (const tag of tags.filter(
      ({ label, isPinned }) => isPinned && isInTagTree(label, rootLabel),
    )) {
      const label = mapLabel(tag.label);
      if (label !== null) await pinTag(writer, { label, day: tag.day });
    }
  });
}

/** A tag without entries counts as pinned, so that it does not vanish under a private tag's name. */
function listTagsWithPins({ db }: Reader) {
  return db
    .selectFrom('tags')
    .leftJoin('pinnedTags', 'pinnedTags.id', 'tags.id')
    .select(['tags.label', 'pinnedTags.day'])
    .select(sql<Flag>`pinnedTags.id is not null or ${IS_TAG_UNLINKED}`.as('isPinned'))
    .execute();
}

/** The entries that have the tag, and those with a draft, since drafts are not indexed. */
async function listAffectedEntryIds({ db }: Reader, rootLabel: string): Promise<string[]> {
  const rows = await db
    .selectFrom('tagLinks')
    .select('entryId')
    .where('tagId', '=', getTagId(rootLabel))
    .union(db.selectFrom('drafts').select('entryId'))
    .union(db.selectFrom('replyDrafts').select('entryId'))
    .execute();
  return rows.map((row) => row.entryId);
}

async function rewriteTemplates(writer: Writer, mapLabel: LabelMapper): Promise<void> {
  const templates = await writer.db.selectFrom('templates').select(['id', 'document']).execute();
  for (const template of templates) {
    const stored = parseDocument(template.document);
    if (!stored) continue;
    const document = JSON.stringify(mapDocumentTags(stored, mapLabel));
    if (document === JSON.stringify(stored)) continue;
    await writer.updateRows('templates', [template.id], { document });
  }
}

async function rewriteSavedTags(writer: Writer, mapLabel: LabelMapper): Promise<void> {
  const savedTags = await writer.db.selectFrom('savedTags').selectAll().execute();
  const changedTags = savedTags.filter(({ label }) => mapLabel(label) !== label);
  const keptTags = savedTags.filter(({ label }) => mapLabel(label) === label);
  await writer.deleteRows('savedTags', getIds(changedTags));

  for (const { label: oldLabel, day } of changedTags) {
    const label = mapLabel(oldLabel);
    if (label === null) continue;
    const targetDay = keptTags.find((target) => isSameTag(target.label, label))?.day;
    const isEvent = getTagKind(label) === 'event';
    await saveTag(writer, { label, day: isEvent ? (targetDay ?? day) : null });
  }
}
