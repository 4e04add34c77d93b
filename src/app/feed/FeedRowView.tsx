import { FeedCard } from '@/app/cards/FeedCard';
import { Text } from '@/components/common/Text';
import { StrandRow } from '@/components/ui/StrandRow';

import { DraftCard } from './DraftCard';
import type { FeedRow } from './feedRows';

export function FeedRowView({ row }: { row: FeedRow }) {
  if (row.type === 'heading') {
    return (
      <StrandRow marker="heading">
        <Text variant="heading" role="heading" aria-level={2}>
          {row.title}
        </Text>
      </StrandRow>
    );
  }
  return (
    <StrandRow marker="entry">
      {row.type === 'draft' ? <DraftCard draft={row.draft} /> : <FeedCard item={row.item} />}
    </StrandRow>
  );
}
