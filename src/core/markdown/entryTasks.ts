import type { Writer } from '@/core/database/transaction';
import { getEntry } from '@/core/entries/entryAccess';

import { writeTask, type Task } from './tasks';

/** Ticks or unticks a task in an entry's body, and changes no other character. */
export async function updateEntryTask(
  writer: Writer,
  { entryId, task }: { entryId: string; task: Task },
): Promise<void> {
  const entry = await getEntry(writer, entryId);
  const body = writeTask(entry?.body ?? '', task);
  await writer.updateRows('entries', [entryId], { body, updatedAt: writer.now });
}
