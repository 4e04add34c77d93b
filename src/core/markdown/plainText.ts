import { parseBlocks, type Block, type ListItem } from './blocks';
import type { Span } from './spans';

type PlainTextOptions = {
  /** Keeps list markers and the addresses of links, for text that a person will read. */
  keepsStructure?: boolean;
};

/** The words of `source` without Markdown syntax. */
export function toPlainText(
  source: string,
  { keepsStructure = false }: PlainTextOptions = {},
): string {
  function formatSpans(spans: readonly Span[]): string {
    const texts = spans.map(({ text, url }, index) => {
      const isLabelEnd = url && url !== spans[index + 1]?.url && !url.endsWith(text);
      return keepsStructure && isLabelEnd ? `${text} (${url})` : text;
    });
    return texts.join('').trimEnd();
  }

  function formatItem(item: ListItem): string {
    const text = item.blocks.map(formatBlock).join('\n');
    return keepsStructure ? `${getItemMarker(item)} ${text.replaceAll('\n', '\n  ')}` : text;
  }

  function formatBlock(block: Block): string {
    switch (block.type) {
      case 'paragraph':
      case 'heading':
        return formatSpans(block.spans);
      case 'quote':
        return formatBlocks(block.blocks);
      case 'list':
        return block.items.map(formatItem).join('\n');
      case 'table':
        return block.rows.map((cells) => cells.map(formatSpans).join('\t')).join('\n');
      case 'code':
        return block.text;
      case 'rule':
        return '';
    }
  }

  function formatBlocks(blocks: readonly Block[]): string {
    return blocks.map(formatBlock).filter(Boolean).join('\n\n');
  }

  return formatBlocks(parseBlocks(source));
}

function getItemMarker({ ordinal, task }: ListItem): string {
  if (task) return task.isChecked ? '[x]' : '[ ]';
  return ordinal ?? '-';
}
