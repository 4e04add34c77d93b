import { createAttachmentFile } from '@/core/attachments/attachFiles';
import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import { storeDraft } from '@/core/drafts/drafts';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, insertDocuments } from '@/core/entries/entryDocument';
import { addMonths, toInstant } from '@/core/time/days';

import { addBlock, addEntry } from './entries';
import { addMeal, buildQuickDish } from './meals';
import { insertRoutine } from './routines';
import { addRow, addTable, RUNS } from './tables';
import { TEST_DAY } from '../fakes/fakeClock';

export const MARKER = 'zanzibar';

const TEXT = { title: MARKER, body: `${MARKER} #${MARKER} @${MARKER} !${MARKER}` };

async function addEntryWithParts(writer, values) {
  const entry = createEntryRow(writer.generateId(), writer.now, { ...TEXT, ...values });
  const createPart = (partValues) => ({
    ...partValues,
    id: writer.generateId(),
    entryId: entry.id,
  });
  const file = createAttachmentFile(writer.generateId(), {
    name: `${MARKER}.pdf`,
    mimeType: 'application/pdf',
    byteCount: 1,
  });
  const items =
    entry.contentKind === 'checklist' ? createItemRowsFromText(writer, entry.id, MARKER) : [];
  const document = createDocument(entry, {
    attachments: [createPart({ ...file, sortKey: 'a0' })],
    checklistItems: items.map((item) => ({ ...item, note: MARKER, dueDay: TEST_DAY })),
    entryTags: [createPart({ label: MARKER })],
  });

  await insertDocuments(writer, [document]);
  await insertRoutine(writer, document, { time: '15:00' });
  await writer.insertRows('replies', [
    createPart({ parentReplyId: null, createdAt: writer.now, editedAt: null, body: MARKER }),
  ]);
  const editedDocument = { ...document, entry: { ...entry, title: `${MARKER} again` } };
  await storeDraft(writer, {
    id: writer.generateId(),
    replacedIds: [],
    edit: { base: document, document: editedDocument },
  });
  return entry;
}

/** Adds entries of every kind with `flags` and with `MARKER` in every field. Returns one of them. */
export async function addSensitiveEntries(services, flags) {
  const { database } = services;
  await addBlock(services, { title: 'Overlapping', start: '09:30', end: '10:30' });
  await addEntry(services, { ...TEXT, ...flags, day: addMonths(TEST_DAY, -12) });
  const table = await addTable(services, { ...RUNS, name: `Runs ${Object.keys(flags)}` });
  await addRow(services, table, { remark: MARKER }, { ...TEXT, ...flags });
  await addMeal(services, [buildQuickDish(MARKER, 500)], { ...TEXT, ...flags });
  await database.write((writer) =>
    addEntryWithParts(writer, { ...flags, contentKind: 'checklist' }),
  );
  return database.write((writer) =>
    addEntryWithParts(writer, { ...flags, startAt: toInstant(TEST_DAY, '09:00') }),
  );
}
