import { getIds } from '@/core/collections/arrays';
import { UNRESTRICTED_VIEWER, type Writer } from '@/core/database/transaction';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { MAX_TITLE_LENGTH, validateEntry } from '@/core/entries/validateEntry';
import { UserError } from '@/core/errors/userError';
import { prepareMealDocument } from '@/core/meals/prepareMeal';
import { prepareRowDocument } from '@/core/tables/rowDocument';
import { formatCount } from '@/core/text/formatCount';

import { canInstantiate } from './resolveTemplate';
import { clearCompletion } from './templateDocument';
import { getTemplate } from './templates';

export type TemplateInput = { id: string; name: string; document: EntryDocument };

/** The title of the template's entries follows its name for as long as the two are equal. */
export function renameTemplate(input: TemplateInput, name: string): TemplateInput {
  const { entry } = input.document;
  const title = entry.title === input.name ? name : entry.title;
  return { ...input, name, document: { ...input.document, entry: { ...entry, title } } };
}

/** Inserts or updates a template, which is blurred or hidden if its document is. */
export async function saveTemplate(writer: Writer, input: TemplateInput): Promise<void> {
  const name = input.name.trim();
  validateName(name);
  validateEntry(input.document.entry);
  const document = clearCompletion(
    await prepareRowDocument(writer, await prepareMealDocument(writer, input.document)),
  );
  const { isBlurred, isHidden } = document.entry;
  const row = { id: input.id, isBlurred, isHidden, name, document: JSON.stringify(document) };

  const stored = await getTemplate({ ...writer, viewer: UNRESTRICTED_VIEWER }, row.id);
  if (!stored) return writer.insertRows('templates', [row]);
  await writer.updateRows('templates', [row.id], row);
  if (stored.status !== 'open' || !canInstantiate(stored)) await restartRoutines(writer, row.id);
}

/** Its routines stay, and wait for another template. */
export function deleteTemplate(writer: Writer, templateId: string): Promise<void> {
  return writer.deleteRows('templates', [templateId]);
}

function validateName(name: string): void {
  if (name === '') throw new UserError('Give the template a name.', { field: 'name' });
  if (name.length > MAX_TITLE_LENGTH) {
    const limit = formatCount(MAX_TITLE_LENGTH, 'character');
    throw new UserError(`A name can have up to ${limit}.`, { field: 'name' });
  }
}

/** Like a pause, the time in which a template was unusable leaves no backlog. */
async function restartRoutines(writer: Writer, templateId: string): Promise<void> {
  const routines = await writer.db
    .selectFrom('routines')
    .select('id')
    .where('templateId', '=', templateId)
    .execute();
  await writer.updateRows('routines', getIds(routines), { activeSince: writer.now });
}
