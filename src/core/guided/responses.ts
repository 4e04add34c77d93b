import { parseItems, splitLines } from '@/core/checklists/parseItems';
import { toPlainText } from '@/core/markdown/plainText';

import { MAX_STEP_COUNT } from './prompts';

const MAX_TEXT_LENGTH = 400;

const REFUSAL_PATTERN =
  /^(?:(?:I['’]m |I am )?sorry[,.]? (?:but )?)?I(?: cannot| can['’]t|(?:['’]m| am) (?:unable|not able))\b/i;
const QUESTION_LABEL_PATTERN = /^(?:here['’]s [^:]*|(?:next )?question(?: \d)?):\s*/i;
const LIST_LINE_PATTERN = /^\s*(?:[-*•]|\d+[.)])\s+/;

/** The question in a model's `response`, or `null` for a refusal or any other text. */
export function parseQuestion(response: string): string | null {
  const text = toSingleLine(response)
    .replace(QUESTION_LABEL_PATTERN, '')
    .replace(/^["“]([^"“”]*)["”]$/, '$1');
  const question = /^.*\p{L}.*[?？؟]["”]?/u.exec(text.slice(0, MAX_TEXT_LENGTH))?.[0];
  return question && !REFUSAL_PATTERN.test(question) ? question : null;
}

/** The list items in a model's `response`, or `null` if it has none. */
export function parseSteps(response: string): string[] | null {
  if (REFUSAL_PATTERN.test(response.trim())) return null;
  const listLines = splitLines(response).filter((line) => LIST_LINE_PATTERN.test(line));
  const steps = parseItems(listLines.join('\n'))
    .map(({ text }) => toSingleLine(text))
    .filter((step) => step !== '' && step.length <= MAX_TEXT_LENGTH);
  return steps.length > 0 ? [...new Set(steps)].slice(0, MAX_STEP_COUNT) : null;
}

function toSingleLine(markdown: string): string {
  return toPlainText(markdown).replace(/\s+/g, ' ').trim();
}
