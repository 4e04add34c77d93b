import { generateKeyBetween } from 'fractional-indexing';

import { groupByKey } from '@/core/collections/arrays';
import { compareBySortKey } from '@/core/collections/sortKeys';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectOpenEntries } from '@/core/entries/entryAccess';
import type { EntryDocument } from '@/core/entries/entryDocument';

/** The columns of an attachment that describe its file. */
export type AttachmentFile = Omit<AttachmentRow, 'id' | 'entryId' | 'sortKey'>;

export function sortAttachments(attachments: readonly AttachmentRow[]): AttachmentRow[] {
  return [...attachments].sort(compareBySortKey);
}

/** The attachments, in order, of those of `entryIds` that are open to the viewer. */
export async function getAttachmentsByEntry(
  reader: Reader,
  entryIds: readonly string[],
): Promise<Map<string, AttachmentRow[]>> {
  const attachments = await selectOpenEntries(reader)
    .innerJoin('attachments', 'attachments.entryId', 'entry.id')
    .selectAll('attachments')
    .where('entry.id', 'in', toValueList(entryIds))
    .execute();
  return groupByKey(sortAttachments(attachments), (attachment) => attachment.entryId);
}

export async function listAttachments(reader: Reader, entryId: string): Promise<AttachmentRow[]> {
  return (await getAttachmentsByEntry(reader, [entryId])).get(entryId) ?? [];
}

export function appendAttachment(
  document: EntryDocument,
  attachmentId: string,
  file: AttachmentFile,
): EntryDocument {
  const lastSortKey = sortAttachments(document.attachments).at(-1)?.sortKey;
  const sortKey = generateKeyBetween(lastSortKey, null);
  const attachment = { ...file, id: attachmentId, entryId: document.entry.id, sortKey };
  return insertAttachment(document, attachment);
}

export function insertAttachment(document: EntryDocument, row: AttachmentRow): EntryDocument {
  return { ...document, attachments: [...document.attachments, row] };
}

export function removeAttachment(document: EntryDocument, attachmentId: string): EntryDocument {
  return { ...document, attachments: document.attachments.filter(({ id }) => id !== attachmentId) };
}
