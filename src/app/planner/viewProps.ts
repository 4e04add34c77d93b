import type { Period } from '@/core/planner/periods';
import type { Plan } from '@/core/planner/plan';
import type { TimeRange } from '@/core/time/clock';
import type { Day } from '@/core/time/days';

import type { Size } from './useMeasuredSize';

export type PeriodViewProps = {
  period: Period;
  plan: Plan;
  size: Size;
  /** The time of the block that quick add made last. */
  addedRange: TimeRange | undefined;
  onCreate: (range: TimeRange) => void;
  /** Goes to `day` in the current view. */
  onShowDay: (day: Day) => void;
  /** Goes to `day` in the Day view. */
  onOpenDay: (day: Day) => void;
};
