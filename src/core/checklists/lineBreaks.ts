import { createItemRows, createItemRowsFromText, type RowContext } from './createItemRows';
import type { ItemEdit } from './itemEdits';
import { getPositionAfter, type ItemNode } from './itemTree';
import { getFirstChildPosition, getPositionBefore } from './movePositions';
import type { OutlineRow } from './outlineRows';
import { splitLines } from './parseItems';

/** The item whose text is being edited, and the character index at which its caret starts. */
export type ItemCursor = { itemId: string; caretIndex: number };

export type TextChange = { edits: ItemEdit[]; cursor: ItemCursor | null };

/** Whether removing `node` would lose nothing. */
export function isNodeBlank({ item, children }: ItemNode): boolean {
  return (
    item.text.trim() === '' && item.note === '' && item.dueDay === null && children.length === 0
  );
}

export function getEndCursor(item: ItemNode['item'] | undefined): ItemCursor | null {
  return item ? { itemId: item.id, caretIndex: item.text.length } : null;
}

/** Interprets `text`, the new text of `node` after Enter or a paste put line breaks into it. */
export function resolveLineBreaks(
  context: RowContext,
  { rows, node, text }: { rows: readonly OutlineRow[]; node: ItemNode; text: string },
): TextChange {
  const { id: itemId, entryId } = node.item;
  const [firstLine = '', ...otherLines] = splitLines(text);
  const remainder = otherLines.join('\n');
  const isEnter = firstLine + remainder === node.item.text;

  if (isNodeBlank(node)) {
    if (isEnter && node.parent) {
      const position = getPositionAfter(node.parent);
      return { edits: [{ type: 'move', itemId, position }], cursor: getEndCursor(node.item) };
    }
    const newRows = createItemRowsFromText(context, entryId, text);
    return {
      edits: [
        { type: 'insert', rows: newRows, position: getPositionAfter(node) },
        { type: 'remove', itemIds: [itemId] },
      ],
      cursor: getEndCursor(newRows.at(-1)),
    };
  }

  const createRow = (rowText: string) =>
    createItemRows(context, entryId, [{ text: rowText, depth: 0, isCompleted: false }]);

  // Inserting above keeps the text together with its note, due date and children.
  if (isEnter && firstLine === '') {
    const newRows = createRow('');
    return {
      edits: [{ type: 'insert', rows: newRows, position: getPositionBefore(rows, node) }],
      cursor: getEndCursor(newRows.at(-1)),
    };
  }

  const newRows =
    isEnter || remainder.trim() === ''
      ? createRow(remainder.trimStart())
      : createItemRowsFromText(context, entryId, remainder);
  const hasVisibleChild = rows.some((row) => row.node.parent === node);
  const position = hasVisibleChild ? getFirstChildPosition(node) : getPositionAfter(node);
  const cursor = getEndCursor(newRows.at(-1));
  return {
    edits: [
      { type: 'update', itemId, values: { text: firstLine.trimEnd() } },
      { type: 'insert', rows: newRows, position },
    ],
    cursor: cursor && isEnter ? { ...cursor, caretIndex: 0 } : cursor,
  };
}
