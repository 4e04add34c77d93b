import { WeekStrip, type WeekStripDay } from '@/components/ui/WeekStrip';
import { isInPeriod, type Period } from '@/core/planner/periods';
import { countAgendaItems, findBlockToMove, type DayPlan, type Plan } from '@/core/planner/plan';
import type { Day } from '@/core/time/days';
import { useCurrentMinute } from '@/stores/locale';

import { getItemName } from './itemLabels';
import { describeDayPlan } from './planLabels';
import { SavedOverlapNotice } from './SavedOverlapNotice';

type PlannerFooterProps = { period: Period; plan: Plan; onSelectDay: (day: Day) => void };

function getDayMarker(dayPlan: DayPlan): WeekStripDay['marker'] {
  if (dayPlan.overlaps.length > 0) return 'red';
  return dayPlan.items.length > 0 || countAgendaItems(dayPlan) > 0 ? 'filled' : 'empty';
}

function toStripDay(dayPlan: DayPlan): WeekStripDay {
  return { day: dayPlan.day, marker: getDayMarker(dayPlan), description: describeDayPlan(dayPlan) };
}

export function PlannerFooter({ period, plan, onSelectDay }: PlannerFooterProps) {
  const now = useCurrentMinute();
  if (period.view === 'month') return null;

  const shownDays = plan.days.filter(({ day }) => isInPeriod(period, day));
  const block = findBlockToMove(shownDays, now);
  return (
    <>
      {block && (
        <SavedOverlapNotice
          key={block.id}
          entryId={block.id}
          range={block}
          subjectName={getItemName(block)}
        />
      )}
      {period.view === 'day' && (
        <WeekStrip
          days={plan.days.map(toStripDay)}
          selectedDay={period.day}
          onSelect={onSelectDay}
        />
      )}
    </>
  );
}
