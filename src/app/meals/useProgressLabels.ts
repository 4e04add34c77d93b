import { describeProgress, formatTotal, type TargetProgress } from '@/core/meals/bands';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

/** The texts of one nutrient's total on `day`. `target` is empty if there is none. */
export function useProgressLabels(progress: TargetProgress, day: Day) {
  const { formatNumber, today } = useLocale();
  return {
    total: formatTotal(progress, formatNumber),
    target: progress.target === 0 ? '' : formatNumber(progress.target, 1),
    status: describeProgress(progress, { isToday: day === today, formatNumber }),
  };
}
