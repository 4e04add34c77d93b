import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { casual, GB } from 'chrono-node/en';

export type ScheduleOptions = { now: number; languageTag: string };

/** The phrases that name the time and the day, which may be the same phrase, and the other text. */
type Schedule = { time?: ParsedResult; date?: ParsedResult; remainder: string };

// chrono reads "3-4" and "9.30" as times only after "at".
const BARE_TIME_PATTERN =
  /(^|\s)(\d{1,2}(?:\.\d\d)?\s*(?:[-–]|to)\s*\d{1,2}(?:\.\d\d)?|\d{1,2}\.\d\d)(?=\s|$)/;

// In "Pay 12.50" and "Run 5.25 km" the number is an amount.
const AMOUNT_PATTERN =
  /\b(?:pay|owe|refund|transfer) \d+\.\d\d\b|\d\.\d\d (?:[€$£]|(?:eur|euros?|dollars?|pounds?|km|miles?|kg|lbs?)\b)/i;

const NUMERIC_DATE_PATTERN = /\d\/\d|\d([.-])\d{1,2}\1\d/;
const DAY_THEN_MONTH_PATTERN =
  /(^|[\s-])\d{1,2}(st|nd|rd|th)? (jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/i;
const DATE_BEFORE_HOURS_PATTERN = new RegExp(
  String.raw`${DAY_THEN_MONTH_PATTERN.source}(?= \d\d? ?[-–] ?\d\d?$)`,
  'i',
);

const LEADING_DAY_PART_PATTERN = /^(morning|afternoon|evening|night)\W+\w/i;
const NOUN_PATTERN = /^ (?!(?:at|for|from|in|to|with)\b)[a-z]/i;

export function hasDay(components: ParsedComponents): boolean {
  return components.isCertain('day') || components.isCertain('weekday');
}

/** The locale decides for a numeric date. With a month name, `text` shows its own order. */
function isDayBeforeMonth(text: string, languageTag: string): boolean {
  if (!NUMERIC_DATE_PATTERN.test(text)) return DAY_THEN_MONTH_PATTERN.test(text);
  const sample = new Date(2000, 10, 22).toLocaleDateString(languageTag);
  return sample.indexOf('22') < sample.indexOf('11');
}

/** True for "Lunch with May", "Movie night friday" and "Buy sun cream". */
function beginsWithTitleWord({ start, text, index }: ParsedResult, source: string): boolean {
  if (start.isCertain('month') && !hasDay(start)) return true;
  const isInsideTitle = index > 0 && LEADING_DAY_PART_PATTERN.test(text);
  return (
    isInsideTitle ||
    (/^(sat|sun)$/i.test(text) && NOUN_PATTERN.test(source.slice(index + text.length)))
  );
}

function removePhrase(text: string, phrase: ParsedResult | undefined): string {
  if (!phrase) return text;
  const textBefore = text.slice(0, phrase.index).replace(/\b(at|on|from)\s+$/i, '');
  return `${textBefore} ${text.slice(phrase.index + phrase.text.length)}`;
}

/** Finds the day and time in `text`. Of several candidates the last wins, as titles come first. */
export function extractSchedule(
  typedText: string,
  { now, languageTag }: ScheduleOptions,
): Schedule {
  // Without "at", chrono would read "15 jan 9-10" as 9 to 10 January.
  const text = typedText.trim().replace(DATE_BEFORE_HOURS_PATTERN, '$& at');
  const parser = isDayBeforeMonth(text, languageTag) ? GB : casual;

  function listPhrases(source: string): ParsedResult[] {
    const textWithoutAmount = source.replace(AMOUNT_PATTERN, (amount) => amount.replace('.', '_'));
    const phrases = parser.parse(textWithoutAmount, new Date(now), { forwardDate: true });
    const misread = phrases.find((phrase) => beginsWithTitleWord(phrase, source));
    if (!misread) return phrases;
    // Masking the word's first letter keeps every index valid for the unmasked text.
    return listPhrases(`${source.slice(0, misread.index)}_${source.slice(misread.index + 1)}`);
  }

  const findTime = (source: string) =>
    listPhrases(source).findLast(({ start }) => start.isCertain('hour'));
  const findDate = (source: string) => listPhrases(source).findLast(({ start }) => hasDay(start));

  const time = findTime(text);
  const textWithoutTime = removePhrase(text, time);
  if (time && hasDay(time.start)) return { time, date: time, remainder: textWithoutTime };

  const date = findDate(textWithoutTime);
  const remainder = removePhrase(textWithoutTime, date);
  if (time || AMOUNT_PATTERN.test(remainder)) return { time, date, remainder };

  const markedText = remainder.replace(BARE_TIME_PATTERN, '$1at $2');
  const bareTime = findTime(markedText);
  return {
    time: bareTime,
    date,
    remainder: bareTime ? removePhrase(markedText, bareTime) : remainder,
  };
}
