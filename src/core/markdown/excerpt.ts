import { parseBlocks, type Block, type ListItem } from './blocks';
import type { Span, SpanStyle } from './spans';

type Line = Span[];

/** `source` as one run of spans in a single text size, for a card. */
export function listExcerptSpans(source: string): Span[] {
  const lines = parseBlocks(source).flatMap(listLines);
  // The card shows a line of nothing but tags as chips.
  const proseLines = lines.filter((line) => !line.every(isTagOrSpace));
  return joinLines(proseLines.length > 0 ? proseLines : lines, '\n');
}

function listLines(block: Block): Line[] {
  switch (block.type) {
    case 'paragraph':
      return [block.spans];
    case 'heading':
      return [restyleLine(block.spans, 'bold')];
    case 'quote':
      return block.blocks.flatMap(listLines).map((line) => restyleLine(line, 'quote'));
    case 'list':
      return block.items.flatMap(listItemLines);
    case 'table':
      return block.rows.map((cells) => joinLines(cells, ' | '));
    case 'code':
      return [[createSpan(block.text, 'code')]];
    case 'rule':
      return [];
  }
}

function listItemLines({ ordinal, task, blocks }: ListItem): Line[] {
  const [firstLine = [], ...otherLines] = blocks.flatMap(listLines);
  const content = task?.isChecked ? restyleLine(firstLine, 'strike') : firstLine;
  return [[createSpan(`${ordinal ?? '•'} `, 'mark'), ...content], ...otherLines];
}

/** Adds `style` to each span, and removes heading sizes. */
function restyleLine(line: Line, style: SpanStyle): Line {
  return line.map((span) => ({
    ...span,
    styles: [style, ...span.styles.filter((name) => !name.startsWith('heading'))],
  }));
}

function joinLines(lines: readonly Line[], separator: string): Line {
  return lines
    .filter((line) => line.length > 0)
    .flatMap((line, index) => (index === 0 ? line : [createSpan(separator, 'mark'), ...line]));
}

function isTagOrSpace({ styles, text }: Span): boolean {
  return styles.includes('tag') || text.trim() === '';
}

function createSpan(text: string, style: SpanStyle): Span {
  return { from: 0, text, styles: [style] };
}
