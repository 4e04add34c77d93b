import { useCalendarRange } from '@/app/calendar/useCalendarRange';
import { useRead } from '@/app/data/useRead';
import { getPlan } from '@/core/planner/plan';
import { getDayRange } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

export function useTodayPlan() {
  const { today } = useLocale();
  useCalendarRange(getDayRange(today));
  return useRead(['todayPlan', today], (reader) =>
    getPlan(reader, { firstDay: today, lastDay: today }),
  );
}
