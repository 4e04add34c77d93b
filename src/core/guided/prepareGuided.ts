import { createItemRows } from '@/core/checklists/createItemRows';
import type { EntryRow } from '@/core/database/schema/entries';
import type { Writer } from '@/core/database/transaction';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments, type EntryDocument } from '@/core/entries/entryDocument';
import { getEntryLink } from '@/core/entries/entryLink';
import { MAX_TITLE_LENGTH } from '@/core/entries/validateEntry';

import { endSession, type GuidedDocument } from './guidedSession';

const CHECKLIST_TITLE = 'Next steps';

/**
 * Turns a guided draft into a journal entry on Save, and its steps into a linked checklist. Other
 * documents pass through.
 */
export async function prepareGuidedDocument(
  writer: Writer,
  draftDocument: GuidedDocument,
): Promise<EntryDocument> {
  const session = draftDocument.guidedSession;
  if (!session) return draftDocument;

  const document = endSession(draftDocument);
  const entry: EntryRow = { ...document.entry, contentKind: 'journal' };
  const steps = (session.steps ?? []).map((step) => step.trim()).filter(Boolean);
  if (steps.length === 0) return { ...document, entry };

  const checklistEntryId = await insertStepChecklist(writer, entry, steps);
  const body = `${entry.body}\n\n[${CHECKLIST_TITLE}](${getEntryLink(checklistEntryId)})`;
  return { ...document, entry: { ...entry, body } };
}

async function insertStepChecklist(
  writer: Writer,
  { id: journalEntryId, title, isBlurred, isHidden }: EntryRow,
  steps: readonly string[],
): Promise<string> {
  const entry = createEntryRow(writer.generateId(), writer.now, {
    contentKind: 'checklist',
    title: [CHECKLIST_TITLE, title.trim()].filter(Boolean).join(': ').slice(0, MAX_TITLE_LENGTH),
    body: `From [your journal entry](${getEntryLink(journalEntryId)})`,
    isBlurred,
    isHidden,
  });
  const items = steps.map((text) => ({ text, depth: 0, isCompleted: false }));
  const checklistItems = createItemRows(writer, entry.id, items);

  await insertDocuments(writer, [createDocument(entry, { checklistItems })]);
  await writer.insertRows('guidedLinks', [
    { id: writer.generateId(), journalEntryId, checklistEntryId: entry.id },
  ]);
  return entry.id;
}
