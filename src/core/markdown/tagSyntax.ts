import type { MarkdownConfig } from '@lezer/markdown';

export const MAX_TAG_LENGTH = 100;

// Persian and Indic scripts use the two zero-width joiners inside words.
const WORD = String.raw`[\p{L}\p{N}][\p{L}\p{M}\p{N}\u200c\u200d]*`;
const TAG_PATTERN = new RegExp(`[#@!]${WORD}(?:[-_/]${WORD})*`, 'uy');

/** Matches `#1`, `#3/4` and `@5pm`, which are not tags. */
const NUMBER_PATTERN = /^(?:\P{L}*$|@\p{N})/u;

/** The start of the text, a space or opening punctuation; then any quotes and emphasis marks. */
const BOUNDARY_PATTERN = /(?:^|[\s\p{Ps}\p{Pi},;|>–—、。，：])["'*_~]*$/u;
const BOUNDARY_LOOKBEHIND_LENGTH = 8;

const PREFIX_CODES = new Set([...'#@!'].map((prefix) => prefix.charCodeAt(0)));

export function canTagStartAt(text: string, index: number): boolean {
  return BOUNDARY_PATTERN.test(text.slice(Math.max(0, index - BOUNDARY_LOOKBEHIND_LENGTH), index));
}

/** The label of the tag that starts at `index`, ignoring any Markdown around it. */
export function matchTagAt(text: string, index: number): string | null {
  TAG_PATTERN.lastIndex = index;
  const label = TAG_PATTERN.exec(text)?.[0];
  if (!label || label.length > MAX_TAG_LENGTH || NUMBER_PATTERN.test(label)) return null;
  const isAddress = text[index + label.length] === '@';
  return !isAddress && canTagStartAt(text, index) ? label : null;
}

export const TAG_EXTENSION: MarkdownConfig = {
  defineNodes: ['Tag'],
  parseInline: [
    {
      name: 'Tag',
      parse(context, charCode, position) {
        if (!PREFIX_CODES.has(charCode)) return -1;
        const label = matchTagAt(context.text, position - context.offset);
        if (!label) return -1;
        return context.addElement(context.elt('Tag', position, position + label.length));
      },
    },
  ],
};
