import type { Writer } from '@/core/database/transaction';
import { UserError } from '@/core/errors/userError';
import { isValidDay, type Day } from '@/core/time/days';

import { getTagId, parseTagLabel, type Tag } from './tagLabel';

/** Creates a tag that exists without entries. A `day` sets an event's date, and `null` clears it. */
export async function saveTag(
  writer: Writer,
  { label: input, day }: { label: string; day?: Day | null },
): Promise<Tag> {
  if (day && !isValidDay(day)) throw new UserError('Choose a date.', { field: 'day' });
  const label = parseTagLabel(input);
  const id = getTagId(label);
  const stored = await writer.db
    .selectFrom('savedTags')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();

  if (stored) await writer.updateRows('savedTags', [id], { label, day });
  else await writer.insertRows('savedTags', [{ id, label, day: day ?? null }]);
  return { id, label };
}
