import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import { expect } from '@playwright/test';

import { generateEntries } from '../../../bench/support/generateEntries';
import { createMemoryFile } from '../../fakes/fakeFiles';
import { addEntryWithFiles } from '../../support/attachments';

const MAX_NOTE_COUNT = 1_000_000;

const SELECT_ENTRIES = `
  select title, body,
    (select json_group_array(fileId order by sortKey) from attachments where entryId = entries.id) as fileIds,
    exists (
      select 1 from searchDocuments join searchIndex on searchIndex.rowid = searchDocuments.id
      where entryId = entries.id) as isIndexed
  from entries`;

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('base64');
}

/** Inserts `notes` into the journal of `services`. */
export async function addNotes(services, notes) {
  for (const { title, body, files } of notes) {
    const sources = files.map(({ name, buffer }) => createMemoryFile(name, buffer));
    await addEntryWithFiles(services, sources, { title, body });
  }
}

/** Generates notes, and records which of them the screen has called saved. */
export function createLedger() {
  const texts = generateEntries({ count: MAX_NOTE_COUNT });
  const contentsByTitle = new Map();
  const savedTitles = new Set();
  const draftTitles = new Set();
  const remoteTitles = new Set();

  /** Each of the note's `files` is an argument for Playwright's `setFiles`. */
  function createNote(fileByteCounts = []) {
    const title = `Note ${contentsByTitle.size + 1}`;
    const { body } = texts.next().value;
    const files = fileByteCounts.map((byteCount, index) => {
      const name = `${title} file ${index + 1}.bin`;
      return { name, mimeType: 'application/octet-stream', buffer: Buffer.alloc(byteCount, name) };
    });
    contentsByTitle.set(title, { body, fileHashes: files.map(({ buffer }) => hashBytes(buffer)) });
    return { title, body, files };
  }

  /** Every tenth note has a file. */
  function createNotes(noteCount, fileByteCount = 50_000) {
    return Array.from({ length: noteCount }, (_, index) =>
      createNote(index % 10 === 0 ? [fileByteCount] : []),
    );
  }

  /** A note that was never called saved may be absent, but no note may be partial or doubled. */
  function verifyJournal(connection, hashesByFileId) {
    function expectWholeNote({ title, body }, fileIds) {
      const expected = { title, ...contentsByTitle.get(title) };
      // Sync downloads a note's files after its text.
      const canLackFiles = remoteTitles.has(title) && !savedTitles.has(title);
      const fileHashes = fileIds.map(
        (fileId, index) =>
          hashesByFileId[fileId] ?? (canLackFiles ? expected.fileHashes[index] : null),
      );
      assert.deepEqual({ title, body, fileHashes }, expected);
    }

    const entries = connection.prepare(SELECT_ENTRIES).all();
    const storedTitles = new Set(entries.map(({ title }) => title));
    for (const entry of entries) expectWholeNote(entry, JSON.parse(entry.fileIds));
    expect(entries.length - storedTitles.size, 'duplicate entries').toBe(0);
    expect(
      entries.filter(({ isIndexed }) => !isIndexed),
      'unindexed entries',
    ).toEqual([]);
    expect(
      [...savedTitles].filter((title) => !storedTitles.has(title)),
      'lost entries',
    ).toEqual([]);

    const edits = connection.prepare('select edit from drafts').pluck().all();
    const drafts = edits.map((edit) => JSON.parse(edit).document);
    for (const title of draftTitles) {
      if (storedTitles.has(title)) continue;
      const draft = drafts.find(({ entry }) => entry.title === title);
      expect(draft, `the draft of ${title}`).toBeDefined();
      expectWholeNote(
        draft.entry,
        draft.attachments.map(({ fileId }) => fileId),
      );
    }
  }

  return {
    createNote,
    createNotes,
    recordSaved: (notes) => notes.forEach(({ title }) => savedTitles.add(title)),
    recordRemote: (notes) => notes.forEach(({ title }) => remoteTitles.add(title)),
    recordDraftSaved: ({ title }) => draftTitles.add(title),
    verifyJournal,
  };
}
