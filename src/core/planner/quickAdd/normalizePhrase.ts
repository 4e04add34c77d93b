import { isValidDay, listDays, type Day } from '@/core/time/days';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const FRACTIONS: Record<string, number> = {
  '1/4': 0.25,
  '¼': 0.25,
  '1/2': 0.5,
  '½': 0.5,
  'and a half': 0.5,
  '3/4': 0.75,
  '¾': 0.75,
};

const NUMBER_WORD_PATTERN = new RegExp(
  String.raw`(?<=\b(?:for|in) )(${NUMBER_WORDS.join('|')})(?= (?:and a half )?(?:hours|minutes|days)\b)`,
  'gi',
);
const FRACTIONAL_HOURS_PATTERN = new RegExp(
  String.raw`(?<=^| )(?:(\d+) ??)?(${Object.keys(FRACTIONS).join('|')})(?= ?(?:hours?|hrs?|h)\b)`,
  'gi',
);

// "1h30" and "14h flight" are durations. "at 9h", "9h30", "14h-15h" and a final "14h" are times.
const HOUR_SUFFIX_PATTERN =
  /(?<=\b(?:at|from) |\dh\d{0,2} ?[-–] ?)\d{1,2}h(?:\d\d)?\b|\b\d{1,2}h(?:\d\d)?(?= ?[-–] ?\d{1,2}h)|(?<!\b(?:for|in) )\b(?:(?:0?[7-9]|1\d|2[0-3])h\d\d\b|(?:1[3-9]|2[0-3])h$)/gi;
const DAY_PART_PATTERN = /(?<=\bat \d{1,2}(?:[:.]\d\d)?) in the (morning|afternoon|evening)\b/gi;

// The lookahead leaves "on the 4th floor" and "on the 4th of May" alone.
const DAY_OF_MONTH_PATTERN =
  /\bon the (\d{1,2})(?:st|nd|rd|th)(?=,?$|,? (?:\d|(?:at|from|for) ))/gi;
const DOTTED_DATE_PATTERN = /(?<=^| )(?<!\bat )(\d{1,2})\.(\d{1,2})\.(?=$| )/gi;

/** Any day of the month recurs within this many days. */
const MAX_DAYS_TO_DAY_OF_MONTH = 62;

function padNumber(digits: string): string {
  return digits.padStart(2, '0');
}

function findDayOfMonth(today: Day, dayOfMonth: string): Day | undefined {
  const suffix = `-${padNumber(dayOfMonth)}`;
  return listDays(today, MAX_DAYS_TO_DAY_OF_MONTH).find((day) => day.endsWith(suffix));
}

function findDayOfYear(today: Day, dayOfMonth: string, month: string): Day | undefined {
  const year = Number(today.slice(0, 'YYYY'.length));
  return [year, year + 1]
    .map((candidateYear) => `${candidateYear}-${padNumber(month)}-${padNumber(dayOfMonth)}`)
    .find((day) => isValidDay(day) && day >= today);
}

function formatClockTime(hourSuffixText: string): string {
  const [hours = '', minutes = ''] = hourSuffixText.split(/h/i);
  return `${padNumber(hours)}:${padNumber(minutes)}`;
}

/** Rewrites the spellings of days, times and lengths that chrono misreads into ones that it reads. */
export function normalizePhrase(text: string, today: Day): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS.indexOf(word.toLowerCase()) + 1))
    .replace(FRACTIONAL_HOURS_PATTERN, (_match, whole: string | undefined, fraction: string) =>
      String(Number(whole ?? 0) + (FRACTIONS[fraction.toLowerCase()] ?? 0)),
    )
    .replace(HOUR_SUFFIX_PATTERN, formatClockTime)
    .replace(DAY_PART_PATTERN, (phrase) => (/morning/i.test(phrase) ? 'am' : 'pm'))
    .replace(
      DAY_OF_MONTH_PATTERN,
      (match, dayOfMonth: string) => findDayOfMonth(today, dayOfMonth) ?? match,
    )
    .replace(
      DOTTED_DATE_PATTERN,
      (match, dayOfMonth: string, month: string) =>
        findDayOfYear(today, dayOfMonth, month) ?? match,
    );
}
