import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { Platform, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { listPlanItems, type Plan } from '@/core/planner/plan';
import { getInitialScrollMinute } from '@/core/planner/scrollPosition';
import { toInstant } from '@/core/time/days';
import { getMinuteOfDay } from '@/core/time/wallClock';
import { useCurrentMinute, useLocale } from '@/stores/locale';

import { useGridMetrics } from './gridMetrics';

/** Scrolls a new timeline to what matters. Returns the `onLayout` handler of its scroll view. */
export function useInitialScroll(plan: Plan, scrollRef: RefObject<ScrollView | null>) {
  const { minuteHeight } = useGridMetrics();
  const { today } = useLocale();
  const now = useCurrentMinute();
  const hasScrolledRef = useRef(false);

  function scrollOnce(viewportHeight: number) {
    if (hasScrolledRef.current || viewportHeight === 0) return;
    hasScrolledRef.current = true;
    const planStartAt = toInstant(plan.firstDay);
    const minute = getInitialScrollMinute({
      startMinutes: listPlanItems(plan)
        .filter((item) => !item.isAllDay)
        .map((item) => getMinuteOfDay(Math.max(item.startAt, planStartAt))),
      currentMinute: plan.days.some(({ day }) => day === today) ? getMinuteOfDay(now) : null,
      visibleMinutes: viewportHeight / minuteHeight,
    });
    scrollRef.current?.scrollTo({ y: minute * minuteHeight, animated: false });
  }

  // A browser calls `onLayout` only after painting, which would show midnight for a frame.
  const scrollBeforePaint = useEffectEvent(() => {
    const node: unknown = scrollRef.current?.getScrollableNode();
    if (node instanceof HTMLElement) scrollOnce(node.clientHeight);
  });
  useLayoutEffect(() => {
    if (Platform.OS === 'web') scrollBeforePaint();
  }, []);

  return (event: LayoutChangeEvent) => scrollOnce(event.nativeEvent.layout.height);
}
