import type { EntryDocument } from '@/core/entries/entryDocument';

import type { FlowName } from './flows';

export type GuidedSession = {
  flowName: FlowName;
  /** Every question so far, including skipped and replaced ones. The last is the current one. */
  questions: string[];
  /** 0 before the first question. A replaced question keeps its number. */
  questionNumber: number;
  /** Set once the next steps are being edited. */
  steps: string[] | null;
};

/**
 * A draft carries its session, so that the two are autosaved, resumed and discarded together. All
 * that the user writes is in the body, where each question is a quotation above its answer.
 */
export type GuidedDocument = EntryDocument & { guidedSession?: GuidedSession };

/** The body before and after the current question. Without one, `answer` is `null`. */
export type BodyParts = { precedingText: string; answer: string | null };

export function canGuideEntry({ entry: { contentKind } }: EntryDocument): boolean {
  return contentKind === 'journal' || contentKind === 'note';
}

export function getSession(document: GuidedDocument): GuidedSession | undefined {
  return document.guidedSession;
}

export function startSession(document: EntryDocument, flowName: FlowName): GuidedDocument {
  return {
    ...document,
    guidedSession: { flowName, questions: [], questionNumber: 0, steps: null },
  };
}

export function splitBody(document: GuidedDocument): BodyParts {
  const { body } = document.entry;
  const quotation = getCurrentQuotation(document);
  const index = quotation === '' ? -1 : body.lastIndexOf(quotation);
  if (index < 0) return { precedingText: body, answer: null };
  return { precedingText: body.slice(0, index), answer: body.slice(index + quotation.length) };
}

export function updateBodyParts(
  document: GuidedDocument,
  values: Partial<BodyParts>,
): GuidedDocument {
  const { precedingText, answer } = { ...splitBody(document), ...values };
  const ending = answer === null ? '' : getCurrentQuotation(document) + answer;
  return setBody(document, precedingText + ending);
}

/** The body without the current question, if that is unanswered. */
export function getWrittenText(document: GuidedDocument): string {
  const { precedingText, answer } = splitBody(document);
  const text = answer?.trim() ? document.entry.body : precedingText;
  return text.replace(/^\n+/, '').trimEnd();
}

/** Appends `question` to the body. It replaces the current question if that is unanswered. */
export function addQuestion(
  document: GuidedDocument,
  question: string,
  questionNumber: number,
): GuidedDocument {
  const session = document.guidedSession;
  if (!session) return document;
  return {
    ...setBody(document, getWrittenText(document) + formatQuotation(question)),
    guidedSession: { ...session, questions: [...session.questions, question], questionNumber },
  };
}

/** Also ends the questions. */
export function setSteps(document: GuidedDocument, steps: string[]): GuidedDocument {
  const session = document.guidedSession;
  return session ? { ...endSession(document), guidedSession: { ...session, steps } } : document;
}

/** Turns `document` into an ordinary one, with every answer and its question. */
export function endSession(document: GuidedDocument): EntryDocument {
  const { guidedSession, ...ordinaryDocument } = document;
  return guidedSession ? setBody(ordinaryDocument, getWrittenText(document)) : document;
}

function setBody(document: GuidedDocument, body: string): GuidedDocument {
  return { ...document, entry: { ...document.entry, body } };
}

function getCurrentQuotation({ guidedSession }: GuidedDocument): string {
  const question = guidedSession?.questions.at(-1);
  return question === undefined || guidedSession?.steps ? '' : formatQuotation(question);
}

/** Escaping keeps the model's words from creating tags, links or formatting. */
function formatQuotation(question: string): string {
  return `\n\n> ${question.replace(/[\\`*_~[\]<#@]|!(?=\S)/g, '\\$&')}\n\n`;
}
