import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/app/data/services';
import { Section } from '@/components/common/Section';
import { indexById } from '@/core/collections/arrays';
import { formatCount } from '@/core/text/formatCount';

import { useReplies, useReplyDrafts } from './queries';
import { ReplyItem } from './ReplyItem';

export function ReplyThread({ entryId }: { entryId: string }) {
  const [mountedAt] = useState(useServices().clock.now);
  const { data: replies = [] } = useReplies(entryId);
  const { data: drafts = [] } = useReplyDrafts(entryId);
  if (replies.length === 0) return null;

  const draftsById = indexById(drafts);
  return (
    <Section title={formatCount(replies.length, 'reply', 'replies')}>
      <View role="list" aria-label="Replies">
        {replies.map((reply) => (
          <ReplyItem
            key={reply.id}
            reply={reply}
            isNew={reply.createdAt > mountedAt}
            draftBody={draftsById.get(reply.id)?.body}
            isReplyTarget={draftsById.get(entryId)?.parentReplyId === reply.id}
          />
        ))}
      </View>
    </Section>
  );
}
