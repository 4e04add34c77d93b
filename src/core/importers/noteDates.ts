import { UserError } from '@/core/errors/userError';
import { splitFileName } from '@/core/files/fileNames';
import { toInstant, type Day, type LocalTime } from '@/core/time/days';
import { parseDateTime, type DateOrder } from '@/core/time/parseDate';

import { getBaseName } from './sourceFiles';

/** Unlike `instant`, `sortTime` is the same in every time zone. */
export type NoteDate = { day: Day; time: LocalTime; instant: number; sortTime: number };

export const AMBIGUOUS_DATE_REASON = 'The date could be day first or month first.';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)?$/;
/** A year-first date that ends in the file's name, such as `2023/01/05` or `2023-Jan-05 Walk`. */
const PATH_DATE_PATTERN =
  /(?<![\da-z])(?:19|20)\d\d(?:([-_./])(?:\d\d?|[a-z]{3,9})\1\d\d?|\d{4})(?!\d)(?=[^/]*$)/i;

/** Returns `null` unless `text` is a date. Throws a `UserError` if it needs a `dateOrder`. */
export function parseNoteDate(text: string, dateOrder: DateOrder | undefined): NoteDate | null {
  const dayFirst = parseDateTime(text, 'dmy');
  const monthFirst = /^\d{4}/.test(text) ? dayFirst : parseDateTime(text, 'mdy');
  if (!dateOrder && dayFirst && monthFirst && dayFirst.day !== monthFirst.day) {
    throw new UserError(AMBIGUOUS_DATE_REASON);
  }

  const parsed = dateOrder === 'mdy' ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
  if (!parsed) return null;
  const time = parsed.time ?? '00:00';
  const timestamp = TIMESTAMP_PATTERN.test(text) ? Date.parse(text.replace(' ', 'T')) : NaN;
  const instant = Number.isNaN(timestamp) ? toInstant(parsed.day, time) : timestamp;
  const sortTime = /(Z|UTC)$/i.test(text) ? instant : Date.parse(`${parsed.day}T${time}:00Z`);
  return { day: parsed.day, time, instant, sortTime };
}

/** The date in a file's path. `isDailyNote` is set if the name holds nothing else. */
export function parsePathDate(path: string, dateOrder: DateOrder | undefined) {
  const pathStem = splitFileName(path).stem;
  const name = getBaseName(pathStem);
  const text = (PATH_DATE_PATTERN.exec(name) ?? PATH_DATE_PATTERN.exec(pathStem))?.[0] ?? name;
  // Without a four-digit year, a name such as `1.2.10` is more likely a version number.
  if (!/(?:19|20)\d\d/.test(text)) return null;
  const date = parseNoteDate(text.replaceAll('_', '-'), dateOrder);
  return date && { ...date, text, isDailyNote: text.endsWith(name) };
}
