import type { EntryRow } from '@/core/database/schema/entries';
import { UserError } from '@/core/errors/userError';
import { formatCount } from '@/core/text/formatCount';
import { isValidDay } from '@/core/time/days';

export const MAX_TITLE_LENGTH = 1_000;
export const MAX_BODY_LENGTH = 1_000_000;

export const END_BEFORE_START_MESSAGE = 'The end must be after the start.';

/** Throws a `UserError` that names the first invalid field of `entry`. */
export function validateEntry(entry: EntryRow): void {
  if (entry.title.length > MAX_TITLE_LENGTH) {
    const limit = formatCount(MAX_TITLE_LENGTH, 'character');
    throw new UserError(`A title can have up to ${limit}.`, { field: 'title' });
  }
  if (entry.body.length > MAX_BODY_LENGTH) {
    const limit = formatCount(MAX_BODY_LENGTH, 'character');
    throw new UserError(`An entry can have up to ${limit}. Split it in two.`, { field: 'body' });
  }
  if (entry.durationMs <= 0) {
    throw new UserError(END_BEFORE_START_MESSAGE, { field: 'durationMs' });
  }
  if (!isValidDay(entry.day)) {
    throw new UserError('Choose a date.', { field: 'day' });
  }
}
