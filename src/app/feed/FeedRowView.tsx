import { FeedCard } from '@/app/cards/FeedCard';
import { Text } from '@/components/common/Text';

import { DraftCard } from './DraftCard';
import { FeedCell } from './FeedCell';
import type { FeedRow } from './feedRows';

export function FeedRowView({ row }: { row: FeedRow }) {
  if (row.type === 'heading') {
    return (
      <FeedCell marker="heading">
        <Text variant="heading" role="heading" aria-level={2}>
          {row.title}
        </Text>
      </FeedCell>
    );
  }
  return (
    <FeedCell marker="entry">
      {row.type === 'draft' ? <DraftCard draft={row.draft} /> : <FeedCard item={row.item} />}
    </FeedCell>
  );
}
