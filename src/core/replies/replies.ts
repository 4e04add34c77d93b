import type { ReplyRow } from '@/core/database/schema/replies';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { getEntry, selectOpenEntries } from '@/core/entries/entryAccess';
import { UserError } from '@/core/errors/userError';
import { writeTask, type Task } from '@/core/markdown/tasks';
import { formatCount } from '@/core/text/formatCount';
import { mergeTexts } from '@/core/text/mergeTexts';

import { deleteReplyDrafts, getDraftBaseBody } from './replyDrafts';
import { buildThread, listSubthreadIds, type ThreadReply } from './thread';

export const MAX_REPLY_LENGTH = 20_000;

type ReplyKey = Pick<ReplyRow, 'id' | 'entryId'>;

/** Joins each open entry with its replies. */
export function selectReplies(reader: Reader) {
  return selectOpenEntries(reader).innerJoin('replies', 'replies.entryId', 'entry.id');
}

/** The replies of an open entry, in reading order. */
export async function listReplies(reader: Reader, entryId: string): Promise<ThreadReply[]> {
  const query = selectReplies(reader).selectAll('replies').where('entry.id', '=', entryId);
  return buildThread(await query.execute());
}

/** Has no key for an entry that is not open or has no replies. */
export async function countRepliesByEntry(
  reader: Reader,
  entryIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await selectReplies(reader)
    .select(({ fn }) => ['entry.id', fn.countAll<number>().as('replyCount')])
    .where('entry.id', 'in', toValueList(entryIds))
    .groupBy('entry.id')
    .execute();
  return new Map(rows.map(({ id, replyCount }) => [id, replyCount]));
}

export type NewReply = { entryId: string; parentReplyId?: string | null; body: string };

/** Adds a reply, deletes its draft, and returns its id. */
export async function addReply(
  writer: Writer,
  { entryId, parentReplyId = null, body }: NewReply,
): Promise<string> {
  validateBody(body);
  if (!(await getEntry(writer, entryId))) throw new UserError('This entry was deleted.');

  const id = writer.generateId();
  await writer.insertRows('replies', [
    { id, entryId, parentReplyId, createdAt: writer.now, editedAt: null, body },
  ]);
  await deleteReplyDrafts(writer, [entryId]);
  return id;
}

/** If the reply changed elsewhere since its draft began, both texts are kept. */
export async function editReply(writer: Writer, { id, body }: { id: string; body: string }) {
  validateBody(body);
  const storedBody = await getReplyBody(writer, id);
  const baseBody = (await getDraftBaseBody(writer, id)) ?? storedBody;
  if (body !== baseBody) {
    const mergedBody = storedBody === baseBody ? body : mergeTexts(body, storedBody);
    await writer.updateRows('replies', [id], { body: mergedBody, editedAt: writer.now });
  }
  await deleteReplyDrafts(writer, [id]);
}

export async function updateReplyTask(writer: Writer, { id, task }: { id: string; task: Task }) {
  const body = writeTask(await getReplyBody(writer, id), task);
  await writer.updateRows('replies', [id], { body });
}

/** Deletes a reply with the replies to it, and returns how many that is. */
export async function deleteReply(writer: Writer, { id, entryId }: ReplyKey): Promise<number> {
  const replyIds = listSubthreadIds(await listReplies(writer, entryId), id);
  await writer.deleteRows('replies', replyIds);
  await deleteReplyDrafts(writer, replyIds);
  return replyIds.length;
}

async function getReplyBody(reader: Reader, replyId: string): Promise<string> {
  const { body } = await selectReplies(reader)
    .select('replies.body')
    .where('replies.id', '=', replyId)
    .executeTakeFirstOrThrow(() => new UserError('This reply was deleted.'));
  return body;
}

function validateBody(body: string): void {
  if (body.trim() === '') throw new UserError('Write something first.', { field: 'reply' });
  if (body.length > MAX_REPLY_LENGTH) {
    const limit = formatCount(MAX_REPLY_LENGTH, 'character');
    throw new UserError(`A reply can have up to ${limit}.`, { field: 'reply' });
  }
}
