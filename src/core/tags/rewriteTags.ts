import { getIds, groupByKey } from '@/core/collections/arrays';
import { UNRESTRICTED_VIEWER, type Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { getDocuments } from '@/core/entries/entryDocument';
import type { EntryEdit } from '@/core/entries/saveEdit';
import { UserError } from '@/core/errors/userError';

import { mapDocumentTags, mapMarkdownTags, type LabelMapper } from './documentTags';
import { saveTag } from './savedTags';
import { getTagId, isInTagTree, isSameTag, parseTagLabel } from './tagLabel';

/**
 * Gives a tag and its descendants a new label wherever they are used. A label under another parent
 * moves the tag, and the label of an existing tag merges the two.
 */
export async function renameTag(
  writer: Writer,
  { label: oldRoot, newLabel }: { label: string; newLabel: string },
): Promise<void> {
  const newRoot = parseTagLabel(newLabel);
  if (isInTagTree(newRoot, oldRoot) && !isSameTag(newRoot, oldRoot)) {
    throw new UserError('A tag cannot be moved inside itself.', { field: 'tag' });
  }
  const rootDepth = oldRoot.split('/').length;
  await rewriteTagTree(writer, oldRoot, (label) =>
    parseTagLabel([newRoot, ...label.split('/').slice(rootDepth)].join('/')),
  );
  // The index keeps the spelling that it has, unless a saved tag gives another.
  if (isSameTag(newRoot, oldRoot)) await saveTag(writer, { label: newRoot });
}

/** Unlinks a tag and its descendants from all entries. */
export function deleteTag(writer: Writer, label: string): Promise<void> {
  return rewriteTagTree(writer, label, () => null);
}

async function rewriteTagTree(writer: Writer, rootLabel: string, mapTreeLabel: LabelMapper) {
  const mapLabel: LabelMapper = (label) =>
    isInTagTree(label, rootLabel) ? mapTreeLabel(label) : label;
  const links = await writer.db
    .selectFrom('tagLinks')
    .select('entryId')
    .where('tagId', '=', getTagId(rootLabel))
    .execute();
  const entryIds = links.map((link) => link.entryId);

  await rewriteEntries(writer, entryIds, mapLabel);
  await rewriteReplies(writer, entryIds, mapLabel);
  await rewriteDrafts(writer, mapLabel);
  await rewriteSavedTags(writer, mapLabel);
}

async function rewriteEntries(writer: Writer, entryIds: string[], mapLabel: LabelMapper) {
  const documents = await getDocuments({ ...writer, viewer: UNRESTRICTED_VIEWER }, entryIds);
  for (const document of documents) {
    const { id, title, body } = mapDocumentTags(document, mapLabel).entry;
    if (title !== document.entry.title || body !== document.entry.body) {
      await writer.updateRows('entries', [id], { title, body });
    }
  }

  const chips = documents.flatMap((document) => document.entryTags);
  for (const [oldLabel, group] of groupByKey(chips, (chip) => chip.label)) {
    const label = mapLabel(oldLabel);
    if (label === null) await writer.deleteRows('entryTags', getIds(group));
    else if (label !== oldLabel) await writer.updateRows('entryTags', getIds(group), { label });
  }
}

async function rewriteReplies(writer: Writer, entryIds: string[], mapLabel: LabelMapper) {
  const replies = await writer.db
    .selectFrom('replies')
    .select(['id', 'body'])
    .where('entryId', 'in', toValueList(entryIds))
    .execute();
  for (const reply of replies) {
    const body = mapMarkdownTags(reply.body, mapLabel);
    if (body !== reply.body) await writer.updateRows('replies', [reply.id], { body });
  }
}

/** Both revisions change, so that saving a draft neither conflicts nor restores the old tag. */
async function rewriteDrafts({ db }: Writer, mapLabel: LabelMapper) {
  for (const draft of await db.selectFrom('drafts').select(['id', 'edit']).execute()) {
    const { base, document } = JSON.parse(draft.edit) as EntryEdit;
    const edit = JSON.stringify({
      base: mapDocumentTags(base, mapLabel),
      document: mapDocumentTags(document, mapLabel),
    } satisfies EntryEdit);
    await db.updateTable('drafts').set({ edit }).where('id', '=', draft.id).execute();
  }
}

async function rewriteSavedTags(writer: Writer, mapLabel: LabelMapper) {
  const savedTags = await writer.db.selectFrom('savedTags').selectAll().execute();
  const changedTags = savedTags.filter(({ label }) => mapLabel(label) !== label);
  const keptTags = savedTags.filter(({ label }) => mapLabel(label) === label);
  await writer.deleteRows('savedTags', getIds(changedTags));

  for (const { label: oldLabel, day } of changedTags) {
    const label = mapLabel(oldLabel);
    if (label === null) continue;
    const targetDay = keptTags.find((target) => isSameTag(target.label, label))?.day;
    await saveTag(writer, { label, day: targetDay ?? day });
  }
}
