import type { Reader } from '@/core/database/transaction';
import type { EditorSource } from '@/core/drafts/drafts';
import { isValidDay, toDay, toLocalTime } from '@/core/time/days';

import { hasOwnTime, instantiateDocument } from './templateDocument';
import { getTemplate } from './templates';

/** An absent or invalid `day` falls back to today. */
export type TemplateEditRequest = { entryId: string; templateId: string; day?: string };

/** What the editor opens for a new entry from a template. Any other status is the template's. */
export async function getTemplateEdit(
  reader: Reader,
  { entryId, templateId, day = '' }: TemplateEditRequest,
): Promise<EditorSource> {
  const template = await getTemplate(reader, templateId);
  if (template?.status === 'blurred') return { status: 'blurred' };
  if (template?.status !== 'open') return { status: 'missing' };

  const document = instantiateDocument(template.document, {
    entryId,
    day: isValidDay(day) ? day : toDay(reader.now),
    time: hasOwnTime(template.document) ? template.document.entry.time : toLocalTime(reader.now),
    createdAt: reader.now,
  });
  return { status: 'open', edit: { base: document, document }, draftId: null, isNewEntry: true };
}
