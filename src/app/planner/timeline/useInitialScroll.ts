import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { listPlanItems, type Plan } from '@/core/planner/plan';
import { getInitialScrollMinute } from '@/core/planner/scrollPosition';
import { toInstant } from '@/core/time/days';
import { getMinuteOfDay } from '@/core/time/wallClock';
import { useCurrentMinute, useLocale } from '@/stores/locale';

import { GRID_PADDING, useGridMetrics } from './gridMetrics';

/**
 * Scrolls a timeline to what matters at its first layout. Returns props for the scroll view, which
 * stays transparent until then so that it never shows midnight for a frame.
 */
export function useInitialScroll(plan: Plan, scrollToOffset: (offset: number) => void) {
  const { minuteHeight } = useGridMetrics();
  const { today } = useLocale();
  const now = useCurrentMinute();
  const [isPositioned, setIsPositioned] = useState(false);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (isPositioned || layout.height === 0) return;
    const planStartAt = toInstant(plan.firstDay);
    const minute = getInitialScrollMinute({
      startMinutes: listPlanItems(plan)
        .filter((item) => !item.isAllDay)
        .map((item) => getMinuteOfDay(Math.max(item.startAt, planStartAt))),
      currentMinute: plan.days.some(({ day }) => day === today) ? getMinuteOfDay(now) : null,
      visibleMinutes: layout.height / minuteHeight,
    });
    scrollToOffset(minute > 0 ? GRID_PADDING + minute * minuteHeight : 0);
    setIsPositioned(true);
  }

  return { onLayout, style: { opacity: isPositioned ? 1 : 0 } };
}
