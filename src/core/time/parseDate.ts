import { isValidDay, toDay, toLocalTime, type Day, type LocalTime } from './days';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const TIME_PATTERN = /^(\d{1,2})(?:[:.](\d{2})(?::\d{2}(?:[.,]\d+)?)?)?\s*(?:([ap])\.?m\.?)?$/i;
const TRAILING_TIME_PATTERN =
  /(?:T|,? (?:at )?)(\d{1,2}:\d{2}[\d:.]*(?: ?[ap]\.?m\.?)?) ?(Z|UTC|[+-]\d{2}(?::?\d{2})?)?$/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const MAX_TEXT_LENGTH = 80;
// As in POSIX, 68 is 2068 and 69 is 1969.
const FIRST_SHORT_YEAR_OF_1900S = 69;

/** Reads "7:05", "07:05:59" or "7 pm". */
export function parseTime(text: string): LocalTime | null {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(text.trim()) ?? [];
  if (!minuteText && !meridiem) return null;
  if (Number(hourText) > (meridiem ? 12 : 23) || Number(minuteText) > 59) return null;
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonOffset : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minuteText ?? '00'}`;
}

/**
 * Reads a date with an optional time. `order` applies only where the text leaves the order open.
 * A UTC time is converted to the device's zone, and any other time is kept as written.
 */
export function parseDateTime(
  input: string,
  order: DateOrder,
): { day: Day; time: LocalTime | null } | null {
  if (input.length > MAX_TEXT_LENGTH) return null;
  const text = input.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const [suffix = '', timeText, zone = ''] = TRAILING_TIME_PATTERN.exec(text) ?? [];
  const day = parseDay(text.slice(0, text.length - suffix.length), order);
  const time = timeText ? parseTime(timeText) : null;
  if (!day || (timeText && !time)) return null;
  if (!/^(Z|UTC)$/i.test(zone)) return { day, time };

  const instant = Date.parse(`${day}T${time}:00Z`);
  return { day: toDay(instant), time: toLocalTime(instant) };
}

function parseDay(text: string, preferredOrder: DateOrder): Day | null {
  const parts = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .split(/[ ,./-]+/)
    .filter(Boolean);
  if (parts.length !== 3) return null;

  const order = getEvidentOrder(parts) ?? preferredOrder;
  const getPart = (letter: string) => parts[order.indexOf(letter)] ?? '';
  const month = String(getMonthNumber(getPart('m')) ?? getPart('m'));
  const day = `${expandYear(getPart('y'))}-${month.padStart(2, '0')}-${getPart('d').padStart(2, '0')}`;
  return isValidDay(day) ? day : null;
}

function getEvidentOrder([first = '', second = '']: string[]): DateOrder | null {
  if (/^\d{4}$/.test(first)) return 'ymd';
  if (getMonthNumber(first)) return 'mdy';
  return getMonthNumber(second) ? 'dmy' : null;
}

function getMonthNumber(part: string): number | null {
  const index = part.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(part));
  return index < 0 ? null : index + 1;
}

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return (Number(year) < FIRST_SHORT_YEAR_OF_1900S ? '20' : '19') + year;
}
