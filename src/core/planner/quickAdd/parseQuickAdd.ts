import type { ParsedComponents, ParsedResult } from 'chrono-node';

import { DEFAULT_BLOCK_DURATION_MS, getDefaultBlockStart } from '@/core/entries/entry';
import { END_BEFORE_START_MESSAGE, MAX_TITLE_LENGTH } from '@/core/entries/validateEntry';
import { formatCount } from '@/core/text/formatCount';
import { DAY_MS, type TimeRange } from '@/core/time/clock';
import { addDays, DAYS_PER_WEEK, getDayRange, toDay, toInstant, type Day } from '@/core/time/days';
import {
  fromWallMinutes,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '@/core/time/wallClock';

import type { NewBlock } from '../blocks';
import { extractDuration } from './extractDuration';
import { extractSchedule, hasDay, type ScheduleOptions } from './extractSchedule';
import { normalizePhrase } from './normalizePhrase';

export type QuickAddOptions = ScheduleOptions & {
  /** The day of a phrase that names only a time. */
  defaultDay: Day;
};

export type QuickAddResult = { block: NewBlock; error?: never } | { block?: never; error: string };

type RangeParts = {
  time?: ParsedResult;
  date?: ParsedResult;
  durationMs?: number;
  isAllDay: boolean;
  title: string;
};

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

/** Without "am" or a leading zero, the hours from 1 up to this one mean the afternoon. */
const FIRST_MORNING_HOUR = 7;
const NOON_HOUR = 12;

const MAX_DURATION_MS = 366 * DAY_MS;

const DAY_PARTS = [
  { pattern: /morning/i, time: '09:00' },
  { pattern: /afternoon/i, time: '14:00' },
  { pattern: /evening|night/i, time: '19:00' },
];

const TIME_PATTERN = /\b\d{1,2}:\d\d\b|\b\d{1,2}\s?[ap]m\b/i;
const DATE_PATTERN =
  /\b\d{1,2}\/\d{1,2}\b|\b\d{4}-\d\d-\d\d\b|\b\d{1,2}\.\d{1,2}\.(?!\d)|\bthe \d{1,2}(?:st|nd|rd|th)$/i;

/** "6am", "06:15" and "6:15-14:30" all leave no doubt about the half of the day. */
const EXPLICIT_TIME_PATTERN = /\d\s?a\.?m\b|morning|(^|\s)0\d[:.]\d\d|\b(1[3-9]|2[0-3])[:.]\d\d$/i;

const ALL_DAY_PATTERN = /\ball[ -]day\b/i;
const REPEAT_PATTERN =
  /\bevery (?:day|week|month|morning|evening|(?:mon|tue|wed|thu|fri|sat|sun))/i;
const EVENING_TITLE_PATTERN = /\b(?:dinner|supper|evening|night)\b/i;

function getDayOf(components: ParsedComponents): Day {
  return toDay(components.date());
}

/** "Dinner at 7" is in the evening, as any hour from 1 to 6 is in the afternoon. */
function getStartMinute({ start, text }: ParsedResult, title: string): number {
  if (/^(at )?midnight|^\w+ (at )?midnight$/i.test(text)) return MINUTES_PER_DAY;
  const minute = getMinuteOfDay(start.date().getTime());
  const hour = Math.floor(minute / MINUTES_PER_HOUR);
  const isExplicit = start.isCertain('meridiem') || EXPLICIT_TIME_PATTERN.test(text);
  const firstMorningHour = EVENING_TITLE_PATTERN.test(title) ? NOON_HOUR : FIRST_MORNING_HOUR;
  return !isExplicit && hour >= 1 && hour < firstMorningHour ? minute + HALF_DAY_MINUTES : minute;
}

/** "9 to 5" ends in the afternoon, and "23:00-03:00" on the next day. */
function getEndAt(
  time: ParsedResult,
  end: ParsedComponents,
  { day, title }: { day: Day; title: string },
): number {
  const endMinute = getMinuteOfDay(end.date().getTime());
  const isMultiDay = end.date().getTime() - time.start.date().getTime() >= DAY_MS;
  if (hasDay(end) && isMultiDay) return fromWallMinutes(getDayOf(end), endMinute);

  const startMinute = getStartMinute(time, title);
  const canBeAfternoon =
    endMinute < HALF_DAY_MINUTES && !end.isCertain('meridiem') && !/\b0\d[:.]\d\d$/.test(time.text);
  const offsets = canBeAfternoon ? [0, HALF_DAY_MINUTES] : [0];
  const offset = offsets.find((minutes) => endMinute + minutes > startMinute) ?? MINUTES_PER_DAY;
  return fromWallMinutes(day, endMinute + offset);
}

function getStartAt(day: Day, { time, date, title }: RangeParts, now: number): number {
  const phrase = time ?? date;
  if (phrase?.start.isCertain('hour')) return fromWallMinutes(day, getStartMinute(phrase, title));
  const dayPart = DAY_PARTS.find(({ pattern }) => pattern.test(phrase?.text ?? ''));
  return dayPart ? toInstant(day, dayPart.time) : getDefaultBlockStart(day, now);
}

function resolveDay(parts: RangeParts, { defaultDay, now }: QuickAddOptions): Day {
  const { time, date } = parts;
  if (!date) return defaultDay;
  const day = getDayOf(date.start);
  // chrono takes "monday at 5" on a Monday for 05:00, which is past, and so moves it a week on.
  const today = toDay(now);
  const isBareWeekday = !date.start.isCertain('day') && !/\bnext\b/i.test(date.text);
  const isLaterToday =
    time && day === addDays(today, DAYS_PER_WEEK) && getStartAt(today, parts, now) > now;
  return isBareWeekday && isLaterToday ? today : day;
}

function resolveRange(parts: RangeParts, options: QuickAddOptions): TimeRange | null {
  const { time, date, durationMs, isAllDay, title } = parts;
  if (!time && !date && !isAllDay && durationMs === undefined) return null;

  const day = resolveDay(parts, options);
  if (!time && date?.end) return getDayRange(day, getDayOf(date.end));
  if (!time && isAllDay) return getDayRange(day);
  const startAt = getStartAt(day, parts, options.now);
  if (time?.end) return { startAt, endAt: getEndAt(time, time.end, { day, title }) };
  return { startAt, endAt: startAt + (durationMs ?? DEFAULT_BLOCK_DURATION_MS) };
}

/** Reads an English phrase such as "Lunch tomorrow 12:30 for 45 min". Errors are for the user. */
export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  if (text.trim() === '') return { error: 'Type what and when, in plain words.' };
  if (text.length > MAX_TITLE_LENGTH) {
    return { error: `Quick add takes up to ${formatCount(MAX_TITLE_LENGTH, 'character')}.` };
  }
  if (REPEAT_PATTERN.test(text)) return { error: 'For a block that repeats, make a routine.' };
  const isAllDay = ALL_DAY_PATTERN.test(text);
  const { durationMs, remainder: scheduleText } = extractDuration(
    normalizePhrase(text.replace(ALL_DAY_PATTERN, ''), toDay(options.now)),
  );
  const { remainder, ...phrases } = extractSchedule(scheduleText, options);
  const title = remainder.replace(/\s+/g, ' ').replace(/^[\s,;:–-]+|[\s,;:@–-]+$/g, '');

  const unreadTime = phrases.time ? undefined : TIME_PATTERN.exec(title)?.[0];
  const unreadDate = phrases.date ? undefined : DATE_PATTERN.exec(title)?.[0];
  const unreadText = unreadDate ?? unreadTime;
  if (unreadText) return { error: `Check the date and time near “${unreadText}”.` };

  if (/\b(until|till)$/i.test(title)) return { error: 'Add the start too, such as “2-5pm”.' };

  const range = resolveRange({ ...phrases, durationMs, isAllDay, title }, options);
  if (!range) return { error: 'Add a day or a time, such as “fri 9-10am”.' };
  if (range.endAt <= range.startAt) return { error: END_BEFORE_START_MESSAGE };
  if (range.endAt - range.startAt > MAX_DURATION_MS) {
    return { error: 'Quick add makes blocks of up to a year.' };
  }
  return { block: { title, range } };
}
