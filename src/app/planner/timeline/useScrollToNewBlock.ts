import { useEffect, useEffectEvent } from 'react';

import type { Plan } from '@/core/planner/plan';
import type { TimeRange } from '@/core/time/clock';
import { toDay } from '@/core/time/days';
import { getMinuteOfDay, MINUTES_PER_HOUR } from '@/core/time/wallClock';

import { useGridMetrics } from './gridMetrics';
import type { useTimelineScroll } from '../drag/useTimelineScroll';

/** Scrolls to `addedRange` each time it changes, if it starts in `plan` and is out of view. */
export function useScrollToNewBlock(
  addedRange: TimeRange | undefined,
  plan: Plan,
  { scrollRef, scrollOffset, viewportHeight }: ReturnType<typeof useTimelineScroll>,
): void {
  const { minuteHeight } = useGridMetrics();

  const scrollToStart = useEffectEvent((startAt: number) => {
    // The height is 0 on mount, when the range is from before this view was opened.
    if (viewportHeight.get() === 0 || !plan.days.some(({ day }) => day === toDay(startAt))) return;
    const top = getMinuteOfDay(startAt) * minuteHeight;
    const hourHeight = MINUTES_PER_HOUR * minuteHeight;
    const viewportY = top - scrollOffset.get();
    if (viewportY >= 0 && viewportY + hourHeight <= viewportHeight.get()) return;
    scrollRef.current?.scrollTo({ y: Math.max(top - hourHeight / 2, 0) });
  });
  useEffect(() => {
    if (addedRange) scrollToStart(addedRange.startAt);
  }, [addedRange]);
}
