import { formatCount } from '@/core/text/formatCount';
import { addDays, DAYS_PER_WEEK, getWeekStart, type Day } from '@/core/time/days';
import type { Locale } from '@/stores/locale';

/** "4 – 10 Jan" */
export function formatWeek(day: Day, locale: Locale): string {
  const firstDay = getWeekStart(day, locale.firstWeekday);
  return formatDayRange(firstDay, addDays(firstDay, DAYS_PER_WEEK - 1), locale);
}

export function formatDayRange(firstDay: Day, lastDay: Day, { formatDay }: Locale): string {
  if (firstDay === lastDay) return formatDay(firstDay);
  const start = formatDay(firstDay, 'dayAndMonth');
  const end = formatDay(lastDay, 'dayAndMonth');
  if (formatDay(firstDay, 'monthAndYear') !== formatDay(lastDay, 'monthAndYear'))
    return `${start} – ${end}`;

  // The month is named once, on the side where the locale puts it.
  const startNumber = formatDay(firstDay, 'dayOfMonth');
  return start.startsWith(startNumber)
    ? `${startNumber} – ${end}`
    : `${start} – ${formatDay(lastDay, 'dayOfMonth')}`;
}

export function formatCopyLabel(dayCount: number): string {
  return dayCount === 0 ? 'Choose days' : `Copy to ${formatCount(dayCount, 'day')}`;
}
