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
  const previousItem = listItemNodes(snapshot)[0]?.prevSibling;
  if (previousItem?.name !== 'ListItem') return null;
  const { indent, marker } = readLine(snapshot.text, previousItem.from);
  return setIndent(snapshot, indent.length + marker.indexOf(' ') + 1);
}

/** Moves the selected items out to the level of their parent. */
export function outdentListItems(snapshot: EditorSnapshot): TextEdit | null {
  const { text, selection } = snapshot;
  const line = readLine(text, selection.from);
  const parentLine = listItemNodes(snapshot)
    .map((item) => readLine(text, item.from))
    .find(({ indent }) => indent.length < line.indent.length);
  return parentLine ? setIndent(snapshot, parentLine.indent.length) : null;
}

/** The list items around the selection's first line, innermost first. */
function listItemNodes({ text, tree, selection }: EditorSnapshot) {
  const line = readLine(text, selection.from);
  if (!isListItem(line)) return [];
  return listNodesAt(tree, line.markerFrom, 1).filter((node) => node.name === 'ListItem');
}

/** Indents the first selected line by `width`, and shifts the others with it. */
function setIndent({ text, selection }: EditorSnapshot, width: number): TextEdit {
  const shift = width - readLine(text, selection.from).indent.length;
  const changes = listSelectedLines(text, selection).map((line, index) => {
    // A nested list is only recognised if it starts at 1.
    const marker = shift > 0 ? line.marker.replace(/^\d+/, String(index + 1)) : line.marker;
    const insert = ' '.repeat(Math.max(0, line.indent.length + shift)) + marker;
    return { from: line.markerFrom - line.indent.length, to: line.contentFrom, insert };
  });
  return createEdit(changes, selection);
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
function renumberNextItems(snapshot: EditorSnapshot): TextChange[] {
  const { text, selection } = snapshot;
  const changes: TextChange[] = [];
  let number = parseInt(readLine(text, selection.from).marker, 10) + 1;
  for (let item = listItemNodes(snapshot)[0]?.nextSibling; item; item = item.nextSibling) {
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
