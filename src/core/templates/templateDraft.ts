import type { Writer } from '@/core/database/transaction';
import { storeDraft } from '@/core/drafts/drafts';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument } from '@/core/entries/entryDocument';
import { UserError } from '@/core/errors/userError';
import { toLocalTime, type Day } from '@/core/time/days';

import { hasOwnTime, instantiateDocument } from './templateDocument';
import { getTemplate } from './templates';

/** Stores a draft of a new entry on `day` for the editor to open, and returns the entry's id. */
export async function createDraftFromTemplate(
  writer: Writer,
  { templateId, day }: { templateId: string; day: Day },
): Promise<string> {
  const template = await getTemplate(writer, templateId);
  if (template?.status !== 'open') {
    throw new UserError('This template was deleted, or is not available here.');
  }
  if (template.missingReference === 'table') {
    throw new UserError('The table of this template was deleted.');
  }

  const document = instantiateDocument(template.document, {
    day,
    time: hasOwnTime(template.document) ? template.document.entry.time : toLocalTime(writer.now),
    createdAt: writer.now,
    entryId: writer.generateId(),
  });
  const base = createDocument(createEntryRow(document.entry.id, writer.now));
  await storeDraft(writer, { id: writer.generateId(), replacedIds: [], edit: { base, document } });
  return document.entry.id;
}
