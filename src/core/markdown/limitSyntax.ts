import type { InlineContext, MarkdownConfig } from '@lezer/markdown';

const MAX_BLOCK_DEPTH = 64;
const MAX_DELIMITER_COUNT = 2_000;

const DELIMITER_CODES = new Set(Array.from('*_~[]<', (character) => character.charCodeAt(0)));

const delimiterCounts = new WeakMap<InlineContext, number>();

/**
 * The parser's time is quadratic in the depth of a block and in the delimiters of a paragraph. Past
 * these limits, both stay plain text.
 */
export const LIMIT_EXTENSION: MarkdownConfig = {
  parseBlock: [
    {
      name: 'DepthLimit',
      before: 'Blockquote',
      parse(context, line) {
        if (context.depth <= MAX_BLOCK_DEPTH) return false;
        const { lineStart } = context;
        context.addElement(
          context.elt('Paragraph', lineStart + line.pos, lineStart + line.text.length),
        );
        context.nextLine();
        return true;
      },
    },
  ],
  parseInline: [
    {
      name: 'DelimiterLimit',
      before: 'Escape',
      parse(context, characterCode, position) {
        if (!DELIMITER_CODES.has(characterCode)) return -1;
        const delimiterCount = (delimiterCounts.get(context) ?? 0) + 1;
        delimiterCounts.set(context, delimiterCount);
        return delimiterCount > MAX_DELIMITER_COUNT ? position + 1 : -1;
      },
    },
  ],
};
