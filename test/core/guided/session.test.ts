import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { getEditorSource } from '@/core/drafts/drafts';
import { createDraftSession } from '@/core/drafts/draftSession';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { createEntryRow } from '@/core/entries/entry';
import { createDocument, getDocument } from '@/core/entries/entryDocument';
import { getEntryLink } from '@/core/entries/entryLink';
import {
  addQuestion,
  endSession,
  setSteps,
  splitBody,
  startSession,
  updateBodyParts,
} from '@/core/guided/guidedSession';
import { prepareGuidedDocument } from '@/core/guided/prepareGuided';
import { toPlainText } from '@/core/markdown/plainText';
import { listDocumentLabels } from '@/core/tags/documentTags';

import { createTestServices } from '../../fakes/testServices';

const ENTRY_ID = 'entry';
const BLANK_DOCUMENT = createDocument(createEntryRow(ENTRY_ID, 0));

function startDecision(values = {}) {
  return startSession(createDocument(createEntryRow(ENTRY_ID, 0, values)), 'decision');
}

function addTurn(document, question, answer) {
  const questionNumber = document.guidedSession.questionNumber + 1;
  return updateBodyParts(addQuestion(document, question, questionNumber), { answer });
}

const getFinalBody = (document) => endSession(document).entry.body;

describe('the body', () => {
  test('has each question as a quotation above its answer', () => {
    const first = addTurn(startDecision({ body: 'An offer.' }), 'Why?', 'Money.');

    expect(getFinalBody(addTurn(first, 'When?', 'Monday.'))).toBe(
      'An offer.\n\n> Why?\n\nMoney.\n\n> When?\n\nMonday.',
    );
  });

  test('has no trace of unanswered questions', () => {
    const skipped = addTurn(startDecision(), 'Why?', ' ');
    const answered = addTurn(skipped, 'When?', 'Monday.');

    expect(getFinalBody(addTurn(answered, 'Who?', ''))).toBe('> When?\n\nMonday.');
  });

  test('keeps the answer when the text above the question is edited', () => {
    const document = addTurn(startDecision({ body: 'An offer.' }), 'Why?', 'Money.');
    const edited = updateBodyParts(document, { precedingText: 'A good offer.\n' });

    expect(splitBody(edited)).toEqual({ precedingText: 'A good offer.\n', answer: 'Money.' });
  });

  test('keeps the earlier answer when a question is repeated', () => {
    const first = addTurn(startDecision({ body: 'An offer.' }), 'Why?', 'Money.');

    expect(getFinalBody(addTurn(first, 'Why?', ''))).toBe('An offer.\n\n> Why?\n\nMoney.');
  });

  test('shows a question as plain text, which creates no tags', () => {
    const question = 'Is #work, *not* @anna or the !move, [the point](here)?';
    const document = endSession(addTurn(startDecision(), question, 'Yes'));

    expect(toPlainText(document.entry.body)).toBe(`${question}\n\nYes`);
    expect(listDocumentLabels(document)).toEqual([]);
  });
});

describe('storage', () => {
  let services;
  beforeEach(async () => {
    services = await createTestServices();
  });

  const selectValues = (query) => services.connection.prepare(query).pluck().all();
  const read = (run) => services.database.read(run, { viewer: UNRESTRICTED_VIEWER });
  const readDocument = (entryId) => read((reader) => getDocument(reader, entryId));
  const getChecklistId = () => selectValues('select checklistEntryId from guidedLinks')[0];

  function openEditor(document) {
    const edit = { base: BLANK_DOCUMENT, document: BLANK_DOCUMENT };
    const editor = createDraftSession(services, { edit, draftId: null, isNewEntry: true });
    editor.updateDocument(() => document);
    return editor;
  }

  function finishDecision(steps, values = {}) {
    const document = setSteps(addTurn(startDecision(values), 'Why?', 'Money.'), steps);
    return openEditor(document).commitDocument(prepareGuidedDocument);
  }

  test('a session resumes with its draft', async () => {
    const document = addTurn(startDecision(), 'Why?', 'Mon');
    await openEditor(document).flushDraft();
    const source = await read((reader) => getEditorSource(reader, ENTRY_ID));

    expect(source.edit.document).toEqual(document);
  });

  test('blank steps save only a journal entry', async () => {
    await finishDecision([' ']);

    expect(selectValues('select contentKind from entries')).toEqual(['journal']);
  });

  test('the steps become a checklist, as typed', async () => {
    await finishDecision(['1. Ask about travel ', '', 'Decide'], { title: 'The role' });
    const checklist = await readDocument(getChecklistId());

    expect(checklist.entry.title).toBe('Next steps: The role');
    expect(selectValues('select text from checklistItems order by sortKey')).toEqual([
      '1. Ask about travel',
      'Decide',
    ]);
  });

  test('the entry and its checklist link to each other', async () => {
    await finishDecision(['Decide']);

    expect((await readDocument(ENTRY_ID)).entry.body).toContain(getEntryLink(getChecklistId()));
    expect((await readDocument(getChecklistId())).entry.body).toContain(getEntryLink(ENTRY_ID));
  });

  test('a failed save leaves no checklist behind', async () => {
    await expect(finishDecision(['Decide'], { day: 'never' })).rejects.toThrow('Choose a date');

    expect(selectValues('select id from entries')).toEqual([]);
  });

  describe.each(['isHidden', 'isBlurred'])('%s', (flag) => {
    const listFlags = () => selectValues(`select ${flag} from entries`);
    const setFlag = (entryId, value) =>
      services.database.write((writer) =>
        writer.updateRows('entries', [entryId], { [flag]: value }),
      );

    test('passes to the new checklist', async () => {
      await finishDecision(['Decide'], { [flag]: 1 });

      expect(listFlags()).toEqual([1, 1]);
    });

    test('passes to the checklist when it is set later', async () => {
      await finishDecision(['Decide']);
      await setFlag(ENTRY_ID, 1);

      expect(listFlags()).toEqual([1, 1]);
    });

    test('stays on the entry when it is cleared on the checklist', async () => {
      await finishDecision(['Decide'], { [flag]: 1 });
      await setFlag(getChecklistId(), 0);

      expect(selectValues(`select ${flag} from entries where id = '${ENTRY_ID}'`)).toEqual([1]);
    });

    test('passes from a checklist to the entry and its other checklists', async () => {
      await finishDecision(['Decide']);
      await finishDecision(['Reply']);
      await setFlag(getChecklistId(), 1);

      expect(listFlags()).toEqual([1, 1, 1]);
    });
  });

  test('deleting the entry unlinks its checklist, and keeps it', async () => {
    await finishDecision(['Decide']);
    await services.database.write((writer) => deleteEntries(writer, [ENTRY_ID]));

    expect(selectValues('select contentKind from entries')).toEqual(['checklist']);
    expect(getChecklistId()).toBeUndefined();
  });
});
