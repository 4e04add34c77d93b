import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useCalendarRange } from '@/app/calendar/useCalendarRange';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { PlannerItem } from '@/core/planner/plannerItems';
import { getDayRange, toDay } from '@/core/time/days';

import { formatOverlaps } from './itemLabels';

type OverlapLineProps = { startAt: number; overlaps: readonly PlannerItem[] };

/** Names what the block that begins at `startAt` overlaps. Renders nothing if it is free. */
export function OverlapLine({ startAt, overlaps }: OverlapLineProps) {
  useCalendarRange(getDayRange(toDay(startAt)));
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
