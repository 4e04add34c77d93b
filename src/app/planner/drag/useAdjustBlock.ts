import { useState } from 'react';
import type { View } from 'react-native';

import { useStableCallback } from '@/components/common/useStableCallback';
import type { Plan } from '@/core/planner/plan';
import type { PlannerItem } from '@/core/planner/plannerItems';
import { toDay, type Day } from '@/core/time/days';

import { useRescheduleBlock } from '../queries';
import type { Adjustment } from '../timeline/adjustments';
import type { FocusRequest } from '../timeline/TileLayer';

/** Applies a keyboard or screen reader step. The view and the focus follow a block that leaves. */
export function useAdjustBlock({ days }: Plan, onShowDay: (day: Day) => void) {
  const { mutate: rescheduleBlock } = useRescheduleBlock();
  const [focusRequest, setFocusRequest] = useState<FocusRequest>();

  function focusTile(tile: View | null) {
    tile?.focus();
    if (tile) setFocusRequest(undefined);
  }

  const adjustBlock = useStableCallback((item: PlannerItem, { getRange }: Adjustment) => {
    const newDay = toDay(getRange(item).startAt);
    const isLeavingView = newDay !== toDay(item.startAt) && !days.some(({ day }) => day === newDay);
    rescheduleBlock({ entryId: item.id, getRange });
    if (!isLeavingView) return;
    onShowDay(newDay);
    setFocusRequest({ itemId: item.id, day: newDay, ref: focusTile });
  });

  return { adjustBlock, focusRequest };
}
