import type { MarkdownConfig } from '@lezer/markdown';

const WORDS_WITHOUT_SYNTAX = /(?:[^\s\\&`<*_~[\]!#@:.]{1,40}\.? (?! )){1,200}/;
const NON_ASCII_TEXT = /[\u0080-\uffff]+/;
/** Read as emphasis, two long dividers would nest deeply enough to overflow the stack. */
const DIVIDER = /[*_]{8,}/;
/** The rule for line breaks would scan these again from each space. */
const INNER_SPACES = / {2,}(?![ \n])/;

const PLAIN_RUN_PATTERN = new RegExp(
  [WORDS_WITHOUT_SYNTAX, NON_ASCII_TEXT, DIVIDER, INNER_SPACES]
    .map(({ source }) => source)
    .join('|'),
  'y',
);

/** The parser otherwise offers every character to every inline rule, which is most of its time. */
export const PLAIN_RUN_EXTENSION: MarkdownConfig = {
  parseInline: [
    {
      name: 'PlainRun',
      before: 'Escape',
      parse({ text, offset }, _, position) {
        PLAIN_RUN_PATTERN.lastIndex = position - offset;
        return PLAIN_RUN_PATTERN.test(text) ? PLAIN_RUN_PATTERN.lastIndex + offset : -1;
      },
    },
  ],
};
