import { compareStrings, getIds, groupByKey } from '@/core/collections/arrays';
import type { ReplyRow } from '@/core/database/schema/replies';

/** `depth` is 0 for a reply to the entry itself. */
export type ThreadReply = ReplyRow & { depth: number };

/**
 * Orders `replies` depth first, oldest first. A reply whose parent is missing, or is part of a
 * cycle, is listed at the top level.
 */
export function buildThread(replies: readonly ReplyRow[]): ThreadReply[] {
  const newestFirst = [...replies].sort(
    (left, right) => right.createdAt - left.createdAt || compareStrings(right.id, left.id),
  );
  const replyIds = new Set<string | null>(getIds(replies));
  const childrenByParent = groupByKey(newestFirst, ({ parentReplyId }) =>
    replyIds.has(parentReplyId) ? parentReplyId : null,
  );

  // All replies lie under the roots in the stack, to reach those that no root leads to.
  const roots = childrenByParent.get(null) ?? [];
  const stack = [...newestFirst, ...roots].map((reply) => ({ ...reply, depth: 0 }));
  const thread = new Map<string, ThreadReply>();
  for (let reply = stack.pop(); reply; reply = stack.pop()) {
    if (thread.has(reply.id)) continue;
    thread.set(reply.id, reply);
    for (const child of childrenByParent.get(reply.id) ?? []) {
      stack.push({ ...child, depth: reply.depth + 1 });
    }
  }
  return [...thread.values()];
}

/** The id `replyId` and the ids of all replies under it. */
export function listSubthreadIds(thread: readonly ThreadReply[], replyId: string): string[] {
  const rootIndex = thread.findIndex((reply) => reply.id === replyId);
  const root = thread[rootIndex];
  if (!root) return [];
  const endIndex = thread.findIndex(({ depth }, index) => index > rootIndex && depth <= root.depth);
  return getIds(thread.slice(rootIndex, endIndex === -1 ? undefined : endIndex));
}
