import { buildItemTree, isItemCompleted, type ItemNode } from '@/core/checklists/itemTree';
import { formatEntryTime, getLocalDateTime } from '@/core/entries/entry';
import type { EntryDocument } from '@/core/entries/entryDocument';
import { toPlainText } from '@/core/markdown/plainText';
import { sortDishes } from '@/core/meals/mealParts';
import type { Formatter } from '@/core/time/formatter';

const INDENT = '  ';

function formatItem({ item, depth }: ItemNode, { formatDay }: Formatter): string {
  const checkbox = isItemCompleted(item) ? '[x]' : '[ ]';
  const dueLabel = item.dueDay ? ` (due ${formatDay(item.dueDay)})` : '';
  const noteLines = item.note.split('\n').filter(Boolean);
  return [`- ${checkbox} ${item.text}${dueLabel}`, ...noteLines.map((line) => INDENT + line)]
    .map((line) => INDENT.repeat(depth) + line)
    .join('\n');
}

/** An entry as a message to someone else: title, date, body, items, dishes and tag chips. */
export function formatEntryText(
  document: EntryDocument,
  formatter: Formatter,
  rowText = '',
): string {
  const { entry, checklistItems, dishes, entryTags } = document;
  const day = formatter.formatDay(getLocalDateTime(entry).day, 'full');
  const itemNodes = [...buildItemTree(checklistItems).nodesById.values()];

  const paragraphs = [
    [entry.title.trim(), `${day}, ${formatEntryTime(entry, formatter)}`],
    [rowText],
    [toPlainText(entry.body, { keepsStructure: true })],
    itemNodes.map((node) => formatItem(node, formatter)),
    sortDishes(dishes).map((dish) => `- ${dish.name}`),
    [entryTags.map((chip) => chip.label).join(', ')],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
