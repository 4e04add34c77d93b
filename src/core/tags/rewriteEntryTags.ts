import { getIds, groupByKey } from '@/core/collections/arrays';
import { UNRESTRICTED_VIEWER, type Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { parseEdit } from '@/core/drafts/drafts';
import { getDocuments } from '@/core/entries/entryDocument';
import type { EntryEdit } from '@/core/entries/saveEdit';

import { mapDocumentTags, mapMarkdownTags, type LabelMapper } from './documentTags';

/** Applies `mapLabel` to the texts, chips, replies and drafts of `entryIds`, private ones included. */
export async function rewriteEntryTags(writer: Writer, entryIds: string[], mapLabel: LabelMapper) {
  await rewriteDocuments(writer, entryIds, mapLabel);
  await rewriteDrafts(writer, entryIds, mapLabel);
  await rewriteReplies(writer, entryIds, mapLabel);
}

async function rewriteDocuments(writer: Writer, entryIds: string[], mapLabel: LabelMapper) {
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

/** Both revisions change, so that saving a draft neither conflicts nor restores the old tag. */
async function rewriteDrafts({ db }: Writer, entryIds: string[], mapLabel: LabelMapper) {
  const drafts = await db
    .selectFrom('drafts')
    .select(['id', 'edit'])
    .where('entryId', 'in', toValueList(entryIds))
    .execute();
  for (const draft of drafts) {
    const { base, document } = parseEdit(draft.edit);
    const edit = JSON.stringify({
      base: mapDocumentTags(base, mapLabel),
      document: mapDocumentTags(document, mapLabel),
    } satisfies EntryEdit);
    await db.updateTable('drafts').set({ edit }).where('id', '=', draft.id).execute();
  }
}

async function rewriteReplies(writer: Writer, entryIds: string[], mapLabel: LabelMapper) {
  const { db } = writer;
  const idList = toValueList(entryIds);
  const mapText = (text: string) => mapMarkdownTags(text, mapLabel);

  const replies = await db
    .selectFrom('replies')
    .selectAll()
    .where('entryId', 'in', idList)
    .execute();
  for (const { id, body } of replies)
    await writer.updateRows('replies', [id], { body: mapText(body) });

  const drafts = await db
    .selectFrom('replyDrafts')
    .selectAll()
    .where('entryId', 'in', idList)
    .execute();
  for (const { id, body, baseBody } of drafts) {
    const values = { body: mapText(body), baseBody: baseBody && mapText(baseBody) };
    await db.updateTable('replyDrafts').set(values).where('id', '=', id).execute();
  }
}
