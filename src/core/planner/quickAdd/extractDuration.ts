import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time/clock';

type DurationRule = { pattern: RegExp; getDurationMs: (numbers: number[]) => number };

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const HOURS = String.raw`\s*(?:hours?|hrs?|h)`;
const MINUTES = String.raw`\s*(?:minutes?|mins?|m)`;

const TRAILING_FOR = /\bfor $/i;
const TRAILING_IN = /\bin (half |\d+ ?h\w* )?$/i;

// In order of precedence. A bare "m" needs "for", since "400m" is more often a distance.
const DURATION_RULES: DurationRule[] = [
  {
    pattern: new RegExp(
      String.raw`\b${NUMBER}${HOURS}(?:\s*(?:and\s+)?(\d+)${MINUTES}|(\d\d))?\b`,
      'gi',
    ),
    getDurationMs: ([hours = 0, minutes = 0]) => hours * HOUR_MS + minutes * MINUTE_MS,
  },
  {
    pattern: new RegExp(
      String.raw`\b(?:(?<=for )(\d+)${MINUTES}|(\d+)[\s-]*min(?:ute)?s?)\b`,
      'gi',
    ),
    getDurationMs: ([minutes = 0]) => minutes * MINUTE_MS,
  },
  { pattern: /\bhalf an hour\b/gi, getDurationMs: () => HOUR_MS / 2 },
  { pattern: /\b(?:an|one) hour and a half\b/gi, getDurationMs: () => 1.5 * HOUR_MS },
  { pattern: /\b(?:an|one) hour\b/gi, getDurationMs: () => HOUR_MS },
  { pattern: /(?<=\bfor )(\d+)\s*days?\b/gi, getDurationMs: ([days = 0]) => days * DAY_MS },
];

function listDurations(text: string) {
  return DURATION_RULES.flatMap(({ pattern, getDurationMs }) =>
    [...text.matchAll(pattern)].map((match) => {
      const [phrase, ...groups] = match;
      const numbers = groups.filter(Boolean).map((group) => Number(group.replace(',', '.')));
      return {
        durationMs: Math.round(getDurationMs(numbers) / MINUTE_MS) * MINUTE_MS,
        textBefore: text.slice(0, match.index),
        textAfter: text.slice(match.index + phrase.length),
      };
    }),
  );
}

/** Removes a duration such as "for 45 min" from `text`. "In 2 hours" is a start and is left in. */
export function extractDuration(text: string): { durationMs?: number; remainder: string } {
  const durations = listDurations(text).filter(({ textBefore }) => !TRAILING_IN.test(textBefore));
  const duration =
    durations.find(({ textBefore }) => TRAILING_FOR.test(textBefore)) ?? durations[0];
  if (!duration) return { remainder: text };

  const { durationMs, textBefore, textAfter } = duration;
  return {
    durationMs,
    remainder: `${textBefore.replace(TRAILING_FOR, '').trim()} ${textAfter.trim()}`,
  };
}
