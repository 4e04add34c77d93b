import { useState } from 'react';

import { playHapticTick } from '@/components/common/haptics';
import { areRangesEqual } from '@/core/planner/overlaps';
import { listPlanItems, type Plan } from '@/core/planner/plan';
import { applyDrop, toNewRange, type GridSpan } from '@/core/planner/timeGrid';
import type { TimeRange } from '@/core/time/clock';

import type { Drag } from './hitTest';
import { useRescheduleBlock } from '../queries';

/** The drag to preview, and what lifting and dropping do. */
export function useDragState(plan: Plan, onCreate: (range: TimeRange) => void) {
  const { mutate: rescheduleBlock } = useRescheduleBlock();
  const [state, setState] = useState<{ drag: Drag; planAtDrop?: Plan } | null>(null);
  const endDrag = () => setState(null);

  function liftBlock(drag: Drag) {
    playHapticTick();
    setState({ drag });
  }

  function dropBlock(drag: Drag, span: GridSpan) {
    playHapticTick();
    if (drag.mode === 'create') onCreate(toNewRange(plan.firstDay, span));

    const item = listPlanItems(plan).find(({ id }) => id === drag.itemId);
    const getRange = (range: TimeRange) =>
      applyDrop(range, { mode: drag.mode, firstDay: plan.firstDay, span });
    if (!item || areRangesEqual(getRange(item), item)) return endDrag();

    setState({ drag, planAtDrop: plan });
    rescheduleBlock({ entryId: item.id, getRange }, { onError: endDrag });
  }

  // The preview stays until the changed plan arrives, so that a dropped block never jumps back.
  const isPreviewed = state !== null && (state.planAtDrop ?? plan) === plan;
  return { drag: isPreviewed ? state.drag : null, liftBlock, dropBlock, endDrag };
}
