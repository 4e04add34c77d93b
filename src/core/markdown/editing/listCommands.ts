import { listNodesAt } from '../grammar';
import { applyTextChanges, createCaret, findTextChange, type TextChange } from '../textChange';
import type { EditorSnapshot, TextEdit } from './editCommand';
import { createEdit } from './lineFormats';
import { isListItem, listSelectedLines, readLine, type Line } from './linePrefix';

/** Enter in a list or quote: starts the next line of it or, on an empty line, ends it. */
export function continueList(snapshot: EditorSnapshot): TextEdit | null {
  const { text, selection } = snapshot;
  const line = readLine(text, selection.from);
  const canContinue = isListItem(line) || line.quote !== '';
  if (!canContinue || selection.from < line.contentFrom || isInCodeBlock(snapshot)) return null;
  if (line.content.trim() === '' && selection.to <= line.to) {
    return outdentListItems(snapshot) ?? endList(text, line);
  }

  const marker = isListItem(line) ? getNextMarker(line.marker) : '';
  const insert = `\n${line.quote}${line.indent}${marker}`;
  return {
    changes: [{ from: selection.from, to: selection.to, insert }, ...renumberNextItems(snapshot)],
    selection: createCaret(selection.from + insert.length),
  };
}

/** `continueList` for an input that reports Enter only afterwards, as its `nextText`. */
export function continueListAfterInput(
  snapshot: EditorSnapshot,
  nextText: string,
): TextEdit | null {
  const { text, selection } = snapshot;
  // Between line breaks, only the caret tells where the new one is.
  const isAtCaret = applyTextChanges(text, [{ ...selection, insert: '\n' }]) === nextText;
  if (isAtCaret) return continueList(snapshot);

  const { from, to, insert } = findTextChange(text, nextText);
  return insert === '\n' ? continueList({ ...snapshot, selection: { from, to } }) : null;
}

/** Nests the selected items under the item above them. */
export function indentListItems(snapshot: EditorSnapshot): TextEdit | null {
  const line = readLine(snapshot.text, snapshot.selection.from);
  const sibling = findItemAbove(snapshot.text, line, line.indent.length);
  if (sibling?.indent !== line.indent) return null;

  const width = sibling.indent.length + sibling.marker.indexOf(' ') + 1;
  return setIndent(snapshot, sibling.indent.padEnd(width));
}

/** Moves the selected items out to the level of their parent. */
export function outdentListItems(snapshot: EditorSnapshot): TextEdit | null {
  const line = readLine(snapshot.text, snapshot.selection.from);
  const parent = findItemAbove(snapshot.text, line, line.indent.length - 1);
  return parent && setIndent(snapshot, parent.indent);
}

/** Reads lines and not the tree, in which an empty nested item is not yet an item. */
function findItemAbove(text: string, item: Line, maxIndentLength: number): Line | null {
  if (!isListItem(item)) return null;
  let line = item;
  while (line.from > 0) {
    line = readLine(text, line.from - 1);
    if (isListItem(line) && line.indent.length <= maxIndentLength) return line;
    if (line.indent === '' && line.content.trim() !== '') break;
  }
  return null;
}

/** Gives the first selected line `indent`, and shifts the others with it. */
function setIndent({ text, selection }: EditorSnapshot, indent: string): TextEdit {
  const firstLine = readLine(text, selection.from);
  const itemAbove = findItemAbove(text, firstLine, indent.length);
  let previousMarker = itemAbove?.indent === indent ? itemAbove.marker : null;

  const changes = listSelectedLines(text, selection)
    .filter((line) => line.indent.startsWith(firstLine.indent))
    .map((line) => {
      const from = line.markerFrom - line.indent.length;
      const to = from + firstLine.indent.length;
      if (line.indent !== firstLine.indent || !isListItem(line))
        return { from, to, insert: indent };
      previousMarker = getMovedMarker(line.marker, previousMarker);
      return { from, to: line.contentFrom, insert: indent + previousMarker };
    });
  return createEdit(changes, selection);
}

/** A moved item continues the list that it joins, or starts one, and keeps its own task box. */
function getMovedMarker(marker: string, previousMarker: string | null): string {
  if (previousMarker === null) return marker.replace(/^\d+/, '1');
  const [listMark = ''] = getNextMarker(previousMarker).split(' ');
  return marker.replace(/^\S+/, listMark);
}

/** Leaves a blank line, without which the next paragraph would belong to the last item. */
function endList(text: string, line: Line): TextEdit {
  const quote = isListItem(line) ? line.quote : '';
  const isAfterText = line.from > 0 && readLine(text, line.from - 1).content !== '';
  const insert = isAfterText ? `${quote}\n${quote}` : quote;
  return {
    changes: [{ from: line.from, to: line.to, insert }],
    selection: createCaret(line.from + insert.length),
  };
}

function getNextMarker(marker: string): string {
  return marker.replace(/^\d+/, (digits) => String(Number(digits) + 1)).replace(/\[x\]/i, '[ ]');
}

/** Makes room for a new item, for as long as the following numbers are consecutive. */
function renumberNextItems({ text, tree, selection }: EditorSnapshot): TextChange[] {
  const line = readLine(text, selection.from);
  const currentItem = listNodesAt(tree, line.markerFrom, 1).find(({ name }) => name === 'ListItem');
  const changes: TextChange[] = [];
  let number = parseInt(line.marker, 10) + 1;
  for (let item = currentItem?.nextSibling; item; item = item.nextSibling) {
    const mark = item.getChild('ListMark');
    if (!mark || mark.from < selection.to) continue;
    if (text.slice(mark.from, mark.to - 1) !== String(number)) break;
    number++;
    changes.push({ from: mark.from, to: mark.to - 1, insert: String(number) });
  }
  return changes;
}

function isInCodeBlock({ tree, selection }: EditorSnapshot): boolean {
  return listNodesAt(tree, selection.from, -1).some(
    ({ name }) => name === 'FencedCode' || name === 'CodeBlock',
  );
}
