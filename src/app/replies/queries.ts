import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import {
  addReply,
  deleteReply,
  editReply,
  listReplies,
  updateReplyTask,
} from '@/core/replies/replies';
import { deleteReplyDrafts, listReplyDrafts, storeReplyDraft } from '@/core/replies/replyDrafts';

export function useReplies(entryId: string) {
  return useRead(['replies', entryId], (reader) => listReplies(reader, entryId));
}

export function useReplyDrafts(entryId: string) {
  return useRead(['replyDrafts', entryId], (reader) => listReplyDrafts(reader, entryId));
}

export function useAddReply() {
  return useWrite(addReply, { inlineErrorFields: ['reply'] });
}

export function useEditReply() {
  return useWrite(editReply, { inlineErrorFields: ['reply'] });
}

export function useDeleteReply() {
  return useWrite(deleteReply, {
    getUndoMessage: (_, replyCount) =>
      replyCount === 1 ? 'Reply deleted' : `${replyCount} replies deleted`,
  });
}

export function useUpdateReplyTask() {
  return useWrite(updateReplyTask);
}

export function useStoreReplyDraft() {
  return useWrite(storeReplyDraft);
}

export function useDeleteReplyDrafts() {
  return useWrite(deleteReplyDrafts);
}
