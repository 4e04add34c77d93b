import { useWindowLayout } from '@/components/common/useWindowLayout';
import { WeekStrip, type WeekStripDay } from '@/components/ui/WeekStrip';
import type { PeriodPlan } from '@/core/planner/periodPlan';
import { countAgendaItems, type DayPlan } from '@/core/planner/plan';
import type { Day } from '@/core/time/days';

import { getItemName } from './itemLabels';
import { OverlapReportNotice } from './OverlapNotice';
import { describeDayPlan } from './planLabels';
import { useRescheduleBlock } from './queries';

type PlannerFooterProps = PeriodPlan & { onSelectDay: (day: Day) => void };

function getDayMarker(dayPlan: DayPlan): WeekStripDay['marker'] {
  if (dayPlan.overlaps.length > 0) return 'red';
  return dayPlan.items.length > 0 || countAgendaItems(dayPlan) > 0 ? 'filled' : 'empty';
}

function toStripDay(dayPlan: DayPlan): WeekStripDay {
  return { day: dayPlan.day, marker: getDayMarker(dayPlan), description: describeDayPlan(dayPlan) };
}

export function PlannerFooter({ period, plan, suggestion, onSelectDay }: PlannerFooterProps) {
  const { mutate: rescheduleBlock } = useRescheduleBlock();
  const { isShort } = useWindowLayout();
  return (
    <>
      {suggestion && (
        <OverlapReportNotice
          report={suggestion}
          range={suggestion.item}
          subjectName={getItemName(suggestion.item)}
          onMove={(range) =>
            rescheduleBlock({ entryId: suggestion.item.id, getRange: () => range })
          }
        />
      )}
      {period.view === 'day' && !isShort && (
        <WeekStrip
          days={plan.days.map(toStripDay)}
          selectedDay={period.day}
          onSelect={onSelectDay}
        />
      )}
    </>
  );
}
