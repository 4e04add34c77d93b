import { getWeekday, listWeekDays, type Day, type Weekday } from '@/core/time/days';
import type { Formatter } from '@/core/time/formatter';

import { hasWeekday, LAST_MONTH_DAY, type Schedule } from './schedule';

type ScheduleLocale = Formatter & { today: Day; firstWeekday: Weekday };

const WEEKDAY_SET_NAMES: Record<string, string> = { '0123456': 'day', '12345': 'weekday' };

const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
};

/** "Every Monday and Thursday at 07:30" */
export function describeSchedule(schedule: Schedule, locale: ScheduleLocale): string {
  return `${describeDays(schedule, locale)} at ${locale.formatLocalTime(schedule.time)}`;
}

function describeDays(schedule: Schedule, locale: ScheduleLocale): string {
  switch (schedule.frequency) {
    case 'daily':
      return 'Every day';
    case 'weekly':
      return `Every ${WEEKDAY_SET_NAMES[schedule.weekdays] ?? joinWeekdayNames(schedule, locale)}`;
    case 'monthly':
      return `Every month on ${formatMonthDay(schedule.monthDay)}`;
  }
}

function joinWeekdayNames(schedule: Schedule, locale: ScheduleLocale): string {
  const names = listWeekDays(locale.today, locale.firstWeekday)
    .filter((day) => hasWeekday(schedule, getWeekday(day)))
    .map((day) => locale.formatDay(day, 'longWeekday'));
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** "the 22nd" or "the last day" */
export function formatMonthDay(monthDay: number): string {
  if (monthDay >= LAST_MONTH_DAY) return 'the last day';
  return `the ${monthDay}${ORDINAL_SUFFIXES[monthDay] ?? 'th'}`;
}
