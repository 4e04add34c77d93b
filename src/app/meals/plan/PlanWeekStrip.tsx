import { WeekStrip, type WeekStripDay } from '@/components/ui/WeekStrip';
import { describeProgress } from '@/core/meals/bands';
import type { PersonDay } from '@/core/meals/mealPlan';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

type PlanWeekStripProps = {
  days: readonly PersonDay[];
  selectedDay: Day;
  onSelect: (day: Day) => void;
};

/** Marks each day with the band of its calories. */
export function PlanWeekStrip({ days, ...props }: PlanWeekStripProps) {
  const { today, formatNumber } = useLocale();
  const stripDays = days.map(({ day, totals }): WeekStripDay => {
    if (!totals) return { day, marker: 'empty', description: 'no meals' };
    const description = describeProgress(totals.kcal, { isToday: day === today, formatNumber });
    return { day, marker: totals.kcal.band ?? 'filled', description };
  });
  return <WeekStrip {...props} days={stripDays} />;
}
