import { use, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { Platform, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { ScreenFocusContext } from '@/components/common/screenFocus';
import { listPlanItems, type Plan } from '@/core/planner/plan';
import { getInitialScrollMinute } from '@/core/planner/scrollPosition';
import { toInstant, type Day } from '@/core/time/days';
import { getMinuteOfDay } from '@/core/time/wallClock';
import { useCurrentMinute, useLocale } from '@/stores/locale';

import { useGridMetrics } from './gridMetrics';

/** Scrolls to what matters in each new period. Returns the scroll view's `onLayout` handler. */
export function useInitialScroll(plan: Plan, scrollRef: RefObject<ScrollView | null>) {
  const { minuteHeight } = useGridMetrics();
  const { today } = useLocale();
  const now = useCurrentMinute();
  const isScreenFocused = use(ScreenFocusContext);
  const viewportHeightRef = useRef(0);
  const scrolledDayRef = useRef<Day>(undefined);

  function scrollOncePerPeriod(viewportHeight: number) {
    viewportHeightRef.current = viewportHeight;
    if (!isScreenFocused || scrolledDayRef.current === plan.firstDay || viewportHeight === 0)
      return;
    scrolledDayRef.current = plan.firstDay;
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
    const isElement = Platform.OS === 'web' && node instanceof HTMLElement;
    scrollOncePerPeriod(isElement ? node.clientHeight : viewportHeightRef.current);
  });
  useLayoutEffect(() => {
    if (isScreenFocused && scrolledDayRef.current !== plan.firstDay) scrollBeforePaint();
  }, [isScreenFocused, plan.firstDay]);

  return (event: LayoutChangeEvent) => scrollOncePerPeriod(event.nativeEvent.layout.height);
}
