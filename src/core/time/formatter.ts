import { joinLabels } from '@/core/text/joinLabels';

import { MINUTE_MS, type TimeRange } from './clock';
import {
  countDaysBetween,
  getMonthStart,
  toDate,
  toDay,
  toInstant,
  type Day,
  type DaySpan,
  type LocalTime,
} from './days';

export type FormatterOptions = { languageTag: string; uses24HourClock: boolean; today: Day };

const DAY_STYLES = {
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dayOfMonth: { day: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  dayMonthAndYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  month: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

// No time zone changes its offset on this day, so every `LocalTime` exists on it.
const REFERENCE_DAY = '2021-01-15';

export type Formatter = ReturnType<typeof createFormatter>;

/** Formats days, times and numbers for display in the device's locale and time zone. */
export function createFormatter({ languageTag, uses24HourClock, today }: FormatterOptions) {
  // Constructing an Intl formatter costs far more than calling it, so each is built once.
  const dayFormats: Partial<Record<DayStyle, Intl.DateTimeFormat>> = {};
  const numberFormats: Record<number, Intl.NumberFormat> = {};
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  function isInCurrentYear(day: Day): boolean {
    return day.startsWith(today.slice(0, 'YYYY'.length));
  }

  /** Without `style`: "Thu 7 Jan", with the year if it is not the current one. */
  function formatDay(day: Day, style?: DayStyle): string {
    const resolvedStyle = style ?? (isInCurrentYear(day) ? 'short' : 'shortWithYear');
    dayFormats[resolvedStyle] ??= new Intl.DateTimeFormat(languageTag, DAY_STYLES[resolvedStyle]);
    return dayFormats[resolvedStyle].format(toDate(day));
  }

  /** "7 Jan", with the year if it is not the current one. */
  function formatDate(day: Day): string {
    return formatDay(day, isInCurrentYear(day) ? 'dayAndMonth' : 'dayMonthAndYear');
  }

  function getRelativeName(day: Day): string | undefined {
    return RELATIVE_DAY_NAMES.get(countDaysBetween(today, day));
  }

  /** "Today | Thu 7 Jan" */
  function formatDayHeading(day: Day): string {
    return joinLabels(getRelativeName(day), formatDay(day));
  }

  /** For use inside a sentence: "yesterday" or "Fri 8 Jan". */
  function formatRelativeDay(day: Day): string {
    return getRelativeName(day)?.toLowerCase() ?? formatDay(day);
  }

  /** "4 – 10 Jan" or "28 Dec 2026 – 3 Jan", naming the current year only with `hasYear`. */
  function formatDaySpan(
    { firstDay, lastDay }: DaySpan,
    { hasYear = !isInCurrentYear(lastDay) } = {},
  ): string {
    if (firstDay === lastDay) return formatDay(firstDay);
    const isOneYear = firstDay.slice(0, 4) === lastDay.slice(0, 4);
    const start = formatDay(firstDay, isOneYear ? 'dayAndMonth' : 'dayMonthAndYear');
    const end = formatDay(lastDay, hasYear ? 'dayMonthAndYear' : 'dayAndMonth');
    if (getMonthStart(firstDay) !== getMonthStart(lastDay)) return `${start} – ${end}`;

    // The month is named once, on the side where the locale puts it.
    const startNumber = formatDay(firstDay, 'dayOfMonth');
    if (start.startsWith(startNumber)) return `${startNumber} – ${end}`;
    return `${start} – ${hasYear ? end : formatDay(lastDay, 'dayOfMonth')}`;
  }

  function formatTime(instant: number): string {
    return timeFormat.format(instant);
  }

  function formatLocalTime(time: LocalTime): string {
    return formatTime(toInstant(REFERENCE_DAY, time));
  }

  /** For use inside a sentence: "today 08:12". */
  function formatInstant(instant: number): string {
    return `${formatRelativeDay(toDay(instant))} ${formatTime(instant)}`;
  }

  /** "09:30 – 10:30", naming the last day if the range continues past midnight. */
  function formatTimeRange({ startAt, endAt }: TimeRange): string {
    const endDay = toDay(endAt - 1) === toDay(startAt) ? '' : `${formatDay(toDay(endAt))} `;
    return `${formatTime(startAt)} – ${endDay}${formatTime(endAt)}`;
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(languageTag, {
      maximumFractionDigits,
    });
    return numberFormats[maximumFractionDigits].format(value);
  }

  return {
    formatDay,
    formatDate,
    formatDaySpan,
    formatDayHeading,
    formatRelativeDay,
    formatTime,
    formatLocalTime,
    formatInstant,
    formatTimeRange,
    formatNumber,
  };
}

/** "1 h 30 min" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
