import type { SyntaxNode } from '@lezer/common';

import { listNodesAt } from '../grammar';
import { toSafeUrl } from '../linkSyntax';
import { createCaret, type TextChange, type TextRange } from '../textChange';
import type { EditorSnapshot, TextEdit } from './editCommand';
import { createEdit } from './lineFormats';
import { listSelectedLines } from './linePrefix';

const INLINE_SYNTAX = {
  bold: { mark: '**', nodeName: 'StrongEmphasis' },
  italic: { mark: '*', nodeName: 'Emphasis' },
  strike: { mark: '~~', nodeName: 'Strikethrough' },
  code: { mark: '`', nodeName: 'InlineCode' },
};

export type InlineFormat = keyof typeof INLINE_SYNTAX;

const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\p{N}]/u;

export function hasInlineFormat(snapshot: EditorSnapshot, format: InlineFormat): boolean {
  return findFormatNode(snapshot, format) !== undefined;
}

/** Adds or removes `format` on the selection, the word around the caret, or what is typed next. */
export function toggleInlineFormat(snapshot: EditorSnapshot, format: InlineFormat): TextEdit {
  const { text, selection } = snapshot;
  const { mark } = INLINE_SYNTAX[format];
  const node = findFormatNode(snapshot, format);
  const isCaret = selection.from === selection.to;

  if (node) {
    const isAtEnd = isCaret && selection.to === node.to - mark.length;
    return isAtEnd
      ? { changes: [], selection: createCaret(node.to) }
      : removeMarks(node, mark, selection);
  }
  if (!isCaret) return addMarks(listSelectedContent(snapshot), mark, selection);

  const pair = { from: selection.from - mark.length, to: selection.to + mark.length };
  const isInEmptyPair = pair.from >= 0 && text.slice(pair.from, pair.to) === mark + mark;
  // In `**|**`, the inner asterisks are not an italic pair.
  const isHalfOfBold = format === 'italic' && countAsterisksAfter(text, selection.to) === 2;
  return isInEmptyPair && !isHalfOfBold
    ? removeMarks(pair, mark, selection)
    : addMarks([getWordAround(snapshot)], mark, selection);
}

/** Makes the selection the label or the address of a link, with the caret in the other part. */
export function insertLink({ text, selection: { from, to } }: EditorSnapshot): TextEdit {
  const selected = text.slice(from, to);
  const isLabel = selected !== '' && toSafeUrl(selected) === null;
  const insert = isLabel ? `[${selected}]()` : `[](${selected})`;
  const caret = isLabel ? from + insert.length - 1 : from + 1;
  return { changes: [{ from, to, insert }], selection: createCaret(caret) };
}

function findFormatNode({ tree, selection }: EditorSnapshot, format: InlineFormat) {
  const isMatch = ({ name, to }: SyntaxNode) =>
    name === INLINE_SYNTAX[format].nodeName && to >= selection.to;
  return listNodesAt(tree, selection.from, selection.from === selection.to ? 0 : 1).find(isMatch);
}

function removeMarks({ from, to }: TextRange, mark: string, selection: TextRange): TextEdit {
  const changes = [
    { from, to: from + mark.length, insert: '' },
    { from: to - mark.length, to, insert: '' },
  ];
  return createEdit(changes, selection);
}

function addMarks(ranges: readonly TextRange[], mark: string, selection: TextRange): TextEdit {
  const changes = ranges.flatMap(({ from, to }): TextChange[] => [
    { ...createCaret(from), insert: mark },
    { ...createCaret(to), insert: mark },
  ]);
  const [first, last] = [changes[0], changes.at(-1)];
  if (!first || !last) return { changes, selection };

  const from = Math.max(selection.from, first.from) + mark.length;
  const to = Math.min(selection.to, last.to) + mark.length * (changes.length - 1);
  return { changes, selection: { from, to } };
}

/** Marks work neither across lines nor beside a space, so each line's text is a range of its own. */
function listSelectedContent({ text, selection }: EditorSnapshot): TextRange[] {
  return listSelectedLines(text, selection).flatMap((line) => {
    const from = Math.max(line.contentFrom, selection.from);
    const to = Math.min(line.to, selection.to);
    const content = text.slice(from, to);
    if (content.trim() === '') return [];
    return [{ from: to - content.trimStart().length, to: from + content.trimEnd().length }];
  });
}

/** The word, tag or address that the caret is inside, or else the caret. */
function getWordAround({ text, tree, selection }: EditorSnapshot): TextRange {
  const node = tree.resolve(selection.from, 0);
  if (node.name === 'Tag' || node.name === 'URL') return node;

  let { from, to } = selection;
  while (WORD_CHARACTER_PATTERN.test(text.charAt(from - 1))) from--;
  while (WORD_CHARACTER_PATTERN.test(text.charAt(to))) to++;
  return to > selection.to ? { from, to } : selection;
}

function countAsterisksAfter(text: string, position: number): number {
  let count = 0;
  while (text[position + count] === '*') count++;
  return count;
}
