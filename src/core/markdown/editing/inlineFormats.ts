import type { SyntaxNode } from '@lezer/common';

import { listNodesAt } from '../grammar';
import { toSafeUrl } from '../linkSyntax';
import { createCaret, type TextChange, type TextRange } from '../textChange';
import type { EditorSnapshot, TextEdit } from './editCommand';
import { createEdit } from './lineFormats';
import { listSelectedLines, readLine } from './linePrefix';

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
  const { selection } = snapshot;
  if (selection.from === selection.to) return toggleAtCaret(snapshot, format);

  const { mark } = INLINE_SYNTAX[format];
  const enclosingNode = findFormatNode(snapshot, format);
  if (enclosingNode) return removeMarks([enclosingNode], mark, selection);

  const ranges = listSelectedContent(snapshot);
  const nodes = ranges.map((range) => findFormatNode({ ...snapshot, selection: range }, format));
  const plainRanges = ranges.filter((_, index) => !nodes[index]);
  if (plainRanges.length > 0) return addMarks(plainRanges, mark, selection);
  const distinctNodes = nodes.flatMap((node, index) =>
    node && node.from !== nodes[index - 1]?.from ? [node] : [],
  );
  return removeMarks(distinctNodes, mark, selection);
}

function toggleAtCaret(snapshot: EditorSnapshot, format: InlineFormat): TextEdit {
  const { text, selection } = snapshot;
  const { mark } = INLINE_SYNTAX[format];
  const caret = selection.to;
  const node = findFormatNode(snapshot, format);
  if (node && caret !== node.to - mark.length) return removeMarks([node], mark, selection);
  if (!node && !isBeforeClosingMark(text, caret, mark)) {
    return addMarks([getWordAround(snapshot)], mark, selection);
  }

  const markEnd = caret + mark.length;
  if (!node && text.endsWith(mark, caret)) {
    return removeMarks([{ from: caret - mark.length, to: markEnd }], mark, selection);
  }
  // Steps out of the format. A space before the closing mark would break it, so that moves too.
  const from = text.slice(0, caret).trimEnd().length;
  const insert = text.slice(caret, markEnd) + text.slice(from, caret);
  return { changes: [{ from, to: markEnd, insert }], selection: createCaret(markEnd) };
}

/** Whether `mark` closes a pair that does not parse yet, because it is empty or ends in a space. */
function isBeforeClosingMark(text: string, caret: number, mark: string): boolean {
  const line = readLine(text, caret);
  const markRun = /^[*~`]+(?![*~`\p{L}\p{N}])/u.exec(text.slice(caret, line.to))?.[0] ?? '';
  const isHalfOfBold = mark === '*' && markRun === '**';
  const isOpened = text.slice(line.contentFrom, caret).includes(mark);
  return markRun.startsWith(mark) && isOpened && !isHalfOfBold;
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

function removeMarks(ranges: readonly TextRange[], mark: string, selection: TextRange): TextEdit {
  const changes = ranges.flatMap(({ from, to }) => [
    { from, to: from + mark.length, insert: '' },
    { from: to - mark.length, to, insert: '' },
  ]);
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
