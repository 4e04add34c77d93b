import type { Writer } from '@/core/database/transaction';
import { UserError } from '@/core/errors/userError';
import { isValidDay, type Day } from '@/core/time/days';

import { getTagId, listAncestorLabels, parseTagLabel, type Tag } from './tagLabel';

/** Creates a tag that the user named, and keeps it listed until an entry is given it. */
export async function createTag(writer: Writer, label: string): Promise<Tag> {
  const tag = await saveTag(writer, { label });
  await pinTag(writer, { label: tag.label, day: null });
  return tag;
}

/** Also pins the ancestors of `label`. A pin that exists keeps its day. */
export async function pinTag({ db }: Writer, { label, day }: { label: string; day: Day | null }) {
  const ancestors = listAncestorLabels(label).map((ancestor) => ({
    id: getTagId(ancestor),
    day: null,
  }));
  await db
    .insertInto('pinnedTags')
    .orIgnore()
    .values([...ancestors, { id: getTagId(label), day }])
    .execute();
}

/** Stores a tag that exists without entries. A `day` sets an event's date, and `null` clears it. */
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
  if (day !== undefined) {
    await writer.db.updateTable('pinnedTags').set({ day }).where('id', '=', id).execute();
  }
  return { id, label };
}
