import type { ReplyDraftRow } from '@/core/database/schema/replies';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectOpenEntries } from '@/core/entries/entryAccess';

export type ReplyDraftUpdate = Pick<ReplyDraftRow, 'id' | 'entryId'> & Partial<ReplyDraftRow>;

/** The unsent reply and the unsaved edits of an open entry. */
export function listReplyDrafts(reader: Reader, entryId: string): Promise<ReplyDraftRow[]> {
  return selectOpenEntries(reader)
    .innerJoin('replyDrafts', 'replyDrafts.entryId', 'entry.id')
    .selectAll('replyDrafts')
    .where('entry.id', '=', entryId)
    .execute();
}

/** Creates the draft, or sets the columns that `update` has. */
export async function storeReplyDraft(writer: Writer, update: ReplyDraftUpdate): Promise<void> {
  await writer.db
    .insertInto('replyDrafts')
    .values({ parentReplyId: null, body: '', ...update })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(update))
    .execute();
}

export async function getDraftBaseBody({ db }: Reader, replyId: string): Promise<string | null> {
  const query = db.selectFrom('replyDrafts').select('baseBody').where('id', '=', replyId);
  return (await query.executeTakeFirst())?.baseBody ?? null;
}

export async function deleteReplyDrafts(writer: Writer, ids: readonly string[]): Promise<void> {
  await writer.db.deleteFrom('replyDrafts').where('id', 'in', toValueList(ids)).execute();
}
