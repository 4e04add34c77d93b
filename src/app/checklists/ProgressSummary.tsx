import { Caption } from '@/components/common/Caption';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Row } from '@/components/common/Stack';
import type { Progress } from '@/core/checklists/checklistSummaries';
import { useLocale } from '@/stores/locale';

type ProgressSummaryProps = { progress: Progress; ringSize?: number };

/** "3 of 8" beside a ring, which turns green when every item is completed. */
export function ProgressSummary({ progress, ringSize }: ProgressSummaryProps) {
  const { formatNumber } = useLocale();
  const { completedCount, totalCount } = progress;
  if (totalCount === 0) return null;
  return (
    <Row gap="medium">
      <Caption>{`${formatNumber(completedCount)} of ${formatNumber(totalCount)}`}</Caption>
      <ProgressRing
        progress={completedCount / totalCount}
        size={ringSize}
        tone={completedCount === totalCount ? 'green' : undefined}
      />
    </Row>
  );
}
