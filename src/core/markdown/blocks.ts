import type { SyntaxNode } from '@lezer/common';

import { listChildNodes, markdownParser } from './grammar';
import { listVisibleSpans, MAX_NESTING_DEPTH, type Span } from './spans';
import { readTask, type Task } from './tasks';

export type ListItem = {
  /** The number of an ordered item, such as `2.`, or `null` for a bullet. */
  ordinal: string | null;
  task: Task | null;
  blocks: Block[];
};

export type ColumnAlignment = 'left' | 'center' | 'right';

/** The first of `rows` is the header. All rows have as many cells as `alignments`. */
export type TableBlock = { type: 'table'; alignments: ColumnAlignment[]; rows: Span[][][] };

export type Block =
  | { type: 'paragraph'; spans: Span[] }
  | { type: 'heading'; level: number; spans: Span[] }
  | { type: 'quote'; blocks: Block[] }
  | { type: 'list'; items: ListItem[] }
  | { type: 'code'; text: string }
  | { type: 'rule' }
  | TableBlock;

/** Each row is padded to the widest, so a wider table is shown as its source. */
const MAX_COLUMN_COUNT = 100;

/** Parses `source` into the blocks that a reader sees. */
export function parseBlocks(source: string): Block[] {
  return readBlocks(source, markdownParser.parse(source).topNode, 0);
}

function readBlocks(source: string, parent: SyntaxNode, depth: number): Block[] {
  return listChildNodes(parent)
    .filter((node) => node.name !== 'QuoteMark' && node.name !== 'ListMark')
    .map((node) => readBlock(source, node, depth + 1));
}

function readBlock(source: string, node: SyntaxNode, depth: number): Block {
  const getText = ({ from, to }: SyntaxNode) => source.slice(from, to);
  if (depth > MAX_NESTING_DEPTH) return { type: 'code', text: getText(node) };

  switch (node.name) {
    case 'Blockquote':
      return { type: 'quote', blocks: readBlocks(source, node, depth) };
    case 'BulletList':
    case 'OrderedList':
      return { type: 'list', items: readListItems(source, node, depth) };
    case 'FencedCode':
    case 'CodeBlock':
      return { type: 'code', text: node.getChildren('CodeText').map(getText).join('') };
    case 'HorizontalRule':
      return { type: 'rule' };
    case 'Table':
      return readTable(source, node);
    default: {
      const spans = listVisibleSpans(source, node);
      const level = /^ATXHeading(\d)$/.exec(node.name)?.[1];
      return level
        ? { type: 'heading', level: Number(level), spans }
        : { type: 'paragraph', spans };
    }
  }
}

function readListItems(source: string, list: SyntaxNode, depth: number): ListItem[] {
  const firstNumber = parseInt(source.slice(list.from, list.to), 10);
  return list.getChildren('ListItem').map((item, index) => {
    const taskNode = item.getChild('ListMark')?.nextSibling;
    return {
      ordinal: list.name === 'OrderedList' ? `${firstNumber + index}.` : null,
      task: taskNode?.name === 'Task' ? readTask(source, taskNode.from) : null,
      blocks: readBlocks(source, item, depth + 1),
    };
  });
}

function readTable(source: string, table: SyntaxNode): Block {
  const rows = [...table.getChildren('TableHeader'), ...table.getChildren('TableRow')].map((row) =>
    readCells(source, row),
  );
  const delimiter = table.getChild('TableDelimiter');
  const rules = source.slice(delimiter?.from, delimiter?.to).match(/:?-+:?/g) ?? [];
  // GFM drops the cells beyond the header's, which would hide typed text.
  const columnCount = rows.reduce((count, cells) => Math.max(count, cells.length), 0);
  if (columnCount > MAX_COLUMN_COUNT) {
    return { type: 'code', text: source.slice(table.from, table.to) };
  }
  const alignments = Array.from({ length: columnCount }, (_, index) => getAlignment(rules[index]));
  return {
    type: 'table',
    alignments,
    rows: rows.map((cells) => alignments.map((_, index) => cells[index] ?? [])),
  };
}

/** An empty cell has no node: it is the gap between two delimiters. */
function readCells(source: string, row: SyntaxNode): Span[][] {
  return listChildNodes(row).flatMap((node, index, nodes) => {
    if (node.name === 'TableCell') return [listVisibleSpans(source, node)];
    return nodes[index - 1]?.name === 'TableDelimiter' ? [[]] : [];
  });
}

function getAlignment(rule = ''): ColumnAlignment {
  if (!rule.endsWith(':')) return 'left';
  return rule.startsWith(':') ? 'center' : 'right';
}
