import { revertChanges } from '@/core/database/revertChanges';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { createEntryRow } from '@/core/entries/entry';
import { saveTag } from '@/core/tags/savedTags';

import { createMemoryFile } from '../../fakes/fakeFiles';
import { addEntryWithFiles } from '../../support/attachments';
import { addChecklist } from '../../support/checklists';
import { deleteEntry, listRows, updateRow } from '../../support/sync';

export const WORD_PATTERN = /<\d+>/g;

function pickRow(device, tableName, choice, isCandidate = () => true) {
  const rows = listRows(device, tableName).filter(isCandidate);
  return rows[choice % rows.length];
}

/** Wraps an edit of one existing row. It does nothing if the table is empty. */
function editRowOf(tableName, editRow) {
  return (device, input) => {
    const row = pickRow(device, tableName, input.choice);
    return row && editRow(device, row, input);
  };
}

function buildItem(id, entryId, text) {
  const emptyValues = { parentItemId: null, note: '', dueDay: null, completedAt: null };
  return { ...emptyValues, id, entryId, text, sortKey: 'a0', createdAt: 1 };
}

/**
 * Each edit takes a device and `{ choice, word }`. `word` is unique and matches `WORD_PATTERN`. It
 * is written only where merging must never lose it.
 */
export const RANDOM_EDITS = {
  addChecklist: (device, { word }) => addChecklist(device, { body: word, lines: ['A', 'B', 'C'] }),

  addFile: (device, { word }) =>
    addEntryWithFiles(device, [createMemoryFile('notes.txt', word)], { body: word }),

  appendToBody: editRowOf('entries', (device, { id, body }, { word }) =>
    updateRow(device, 'entries', id, { body: `${body} ${word}` }),
  ),

  replaceBody: editRowOf('entries', (device, { id }, { word }) =>
    updateRow(device, 'entries', id, { body: word }),
  ),

  renameEntry: editRowOf('entries', (device, { id }, { choice }) =>
    updateRow(device, 'entries', id, { title: `Title #tag${choice}` }),
  ),

  toggleHidden: editRowOf('entries', (device, { id, isHidden }) =>
    updateRow(device, 'entries', id, { isHidden: 1 - isHidden }),
  ),

  deleteEntry: editRowOf('entries', (device, { id }) => deleteEntry(device, id)),

  deleteEntryAndUndo: editRowOf('entries', ({ database }, { id }) =>
    database.write(async (writer) => {
      await deleteEntries(writer, [id]);
      await revertChanges(writer, [...writer.changes]);
    }),
  ),

  addItem: editRowOf('entries', ({ database, generateId }, { id }, { word }) =>
    database.write((writer) =>
      writer.insertRows('checklistItems', [buildItem(generateId(), id, word)]),
    ),
  ),

  editItemNote: editRowOf('checklistItems', (device, { id }, { word }) =>
    updateRow(device, 'checklistItems', id, { note: word }),
  ),

  moveItem: editRowOf('checklistItems', (device, { id, entryId }, { choice }) => {
    const isOtherRoot = (item) => item.entryId === entryId && item.id !== id && !item.parentItemId;
    const parent = pickRow(device, 'checklistItems', choice, isOtherRoot);
    return updateRow(device, 'checklistItems', id, { parentItemId: parent?.id ?? null });
  }),

  deleteItem: editRowOf('checklistItems', ({ database }, { id }) =>
    database.write((writer) => writer.deleteRows('checklistItems', [id])),
  ),

  saveTag: ({ database }, { choice }) =>
    database.write((writer) => saveTag(writer, { label: ['#work', '#Work', '@sam'][choice % 3] })),

  /** As a routine does, from a template that differs between the devices. */
  generateEntry({ database, connection }, { choice }) {
    const id = `0-run-${choice % 2}`;
    if (connection.prepare('select 1 from rowVersions where rowId = ?').get(id)) return;
    return database.write(async (writer) => {
      const { insertRows } = writer.withLowestClock();
      await insertRows('entries', [createEntryRow(id, writer.now, { title: `Run ${choice}` })]);
      await insertRows('checklistItems', [buildItem(`${id}-item-${choice % 3}`, id, 'Stretch')]);
    });
  },
};
