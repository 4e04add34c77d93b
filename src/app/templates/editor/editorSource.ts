import { createNewDocument } from '@/app/editor/newDocument';
import { getEntryName } from '@/constants/entryKinds';
import type { Reader } from '@/core/database/transaction';
import { getEntry } from '@/core/entries/entryAccess';
import { getDocument, type EntryDocument } from '@/core/entries/entryDocument';
import { getMealName, sortDishes } from '@/core/meals/mealParts';
import { getTable } from '@/core/tables/tables';
import type { TemplateInput } from '@/core/templates/saveTemplate';
import { moveDocument, toTemplateDocument } from '@/core/templates/templateDocument';
import { getTemplate, hasTemplate } from '@/core/templates/templates';
import { toDay } from '@/core/time/days';

import type { ClosedTemplate } from '../UnavailableTemplate';
import type { TemplateEditorParams } from '../useTemplateNavigation';

type TemplateEditorSource = ({ status: 'open' } & TemplateInput) | ClosedTemplate;

/** The stored template or, if there is none yet, the new one that `params` describe. */
export async function getTemplateEditorSource(
  reader: Reader,
  { templateId: id, sourceEntryId, kind }: TemplateEditorParams,
): Promise<TemplateEditorSource> {
  if (await hasTemplate(reader, id)) return getTemplate(reader, id);

  const sourceEntry = sourceEntryId ? await getEntry(reader, sourceEntryId) : null;
  // Revealing the entry also reveals the template that is being made from it.
  if (sourceEntry?.access === 'blurred') return { status: 'blurred', id: sourceEntry.id };
  const source = sourceEntry
    ? await getDocument(reader, sourceEntry.id)
    : createNewDocument(id, reader.now, { kind });
  if (!source) return null;

  const name = sourceEntry ? await suggestName(reader, source) : '';
  const document = moveDocument(toTemplateDocument(source), toDay(reader.now));
  return { status: 'open', id, name, document };
}

async function suggestName(reader: Reader, { entry, dishes }: EntryDocument): Promise<string> {
  const ownName = getMealName(entry.title, sortDishes(dishes));
  if (ownName !== '') return ownName;
  const table = await getTable(reader, entry.tableId);
  return table?.name ?? getEntryName({ ...entry, access: 'open' });
}
