import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { PlannerItem } from '@/core/planner/plannerItems';

import { formatOverlaps } from './itemLabels';

/** Names what a block overlaps. Renders nothing if `overlaps` is empty. */
export function OverlapLine({ overlaps }: { overlaps: readonly PlannerItem[] }) {
  if (overlaps.length === 0) return null;
  return (
    <Row>
      <Icon icon={TriangleAlert} size={14} color="red" />
      <Text variant="small" color="red" isFlexible numberOfLines={2}>
        {formatOverlaps(overlaps)}
      </Text>
    </Row>
  );
}
