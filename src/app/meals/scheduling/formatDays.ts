import { formatCount } from '@/core/text/formatCount';
import type { Day } from '@/core/time/days';
import { getPeriod } from '@/core/time/periods';
import type { Locale } from '@/stores/locale';

/** "4 – 10 Jan" */
export function formatWeek(day: Day, { formatDaySpan, firstWeekday }: Locale): string {
  return formatDaySpan(getPeriod(day, 'week', firstWeekday));
}

export function formatCopyLabel(dayCount: number): string {
  return dayCount === 0 ? 'Choose days' : `Copy to ${formatCount(dayCount, 'day')}`;
}
