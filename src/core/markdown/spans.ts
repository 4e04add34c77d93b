import type { SyntaxNode } from '@lezer/common';

import { getLinkParts } from './grammar';
import { toSafeUrl } from './linkSyntax';
import type { TextRange } from './textChange';

/** `mark` is syntax, such as `**`: the editor dims it, and rendered text leaves it out. */
export type SpanStyle =
  | 'quote'
  | 'heading1'
  | 'heading2'
  | 'heading3'
  | 'bold'
  | 'italic'
  | 'strike'
  | 'code'
  | 'link'
  | 'tag'
  | 'mark';

type SpanFormat = { styles: readonly SpanStyle[]; url?: string };

/** A run of text with one format. `from` is its offset in the source. */
export type Span = SpanFormat & { from: number; text: string };

/** Syntax that is nested deeper is shown as it was typed. */
export const MAX_NESTING_DEPTH = 32;

const NODE_STYLES: Partial<Record<string, SpanStyle>> = {
  ATXHeading2: 'heading2',
  ATXHeading3: 'heading3',
  ATXHeading4: 'heading3',
  ATXHeading5: 'heading3',
  ATXHeading6: 'heading3',
  Blockquote: 'quote',
  StrongEmphasis: 'bold',
  TableHeader: 'bold',
  Emphasis: 'italic',
  Strikethrough: 'strike',
  InlineCode: 'code',
  FencedCode: 'code',
  CodeBlock: 'code',
  CodeInfo: 'mark',
  CodeMark: 'mark',
  EmphasisMark: 'mark',
  HeaderMark: 'mark',
  HorizontalRule: 'mark',
  ListMark: 'mark',
  QuoteMark: 'mark',
  StrikethroughMark: 'mark',
  TableDelimiter: 'mark',
  TaskMarker: 'mark',
};

/** Splits the part of `root` within `range` into spans that together are exactly its source. */
export function listSpans(source: string, root: SyntaxNode, range: TextRange = root): Span[] {
  const spans: Span[] = [];

  function addSpan(start: number, end: number, format: SpanFormat): void {
    const from = Math.max(start, range.from);
    const to = Math.min(end, range.to);
    if (from < to) spans.push({ ...format, from, text: source.slice(from, to) });
  }

  function addContent(node: SyntaxNode, bounds: TextRange, format: SpanFormat, depth: number) {
    let offset = bounds.from;
    let child = depth < MAX_NESTING_DEPTH ? node.childAfter(Math.max(offset, range.from)) : null;
    for (; child && child.from < Math.min(bounds.to, range.to); child = child.nextSibling) {
      addSpan(offset, child.from, format);
      addNode(child, format, depth + 1);
      offset = child.to;
    }
    addSpan(offset, bounds.to, format);
  }

  function addNode(node: SyntaxNode, inherited: SpanFormat, depth: number): void {
    const { content, format } = describeNode(source, node, inherited);
    if (node.from < content.from) addSpan(node.from, content.from, addStyle(inherited, 'mark'));
    addContent(node, content, format, depth);
    if (content.to < node.to) addSpan(content.to, node.to, addStyle(inherited, 'mark'));
  }

  addNode(root, { styles: [] }, 0);
  return spans;
}

/** The spans of `node` as a reader sees them: without marks, or spaces at the start of a line. */
export function listVisibleSpans(source: string, node: SyntaxNode): Span[] {
  const spans: Span[] = [];
  for (const span of listSpans(source, node)) {
    if (span.styles.includes('mark')) continue;
    const isLineStart = spans.at(-1)?.text.endsWith('\n') ?? true;
    const text = (isLineStart ? span.text.trimStart() : span.text).replace(/\r?\n[ \t]*/g, '\n');
    if (text !== '') spans.push({ ...span, text });
  }
  return spans;
}

export function joinSpans(spans: readonly Span[]): string {
  return spans.map((span) => span.text).join('');
}

/** The range and format of the content of `node`. The rest of the node is marks. */
function describeNode(
  source: string,
  node: SyntaxNode,
  format: SpanFormat,
): { content: TextRange; format: SpanFormat } {
  const link = getLink(source, node);
  if (link) {
    const url = format.url ?? link.url;
    return { content: link.content, format: { ...addStyle(format, 'link'), url } };
  }
  switch (node.name) {
    case 'Document':
      return { content: { from: 0, to: source.length }, format };
    case 'Escape':
    case 'HardBreak':
      return { content: { from: node.to - 1, to: node.to }, format };
    case 'ATXHeading1':
      // A lone `#` is as likely to become a tag, so it keeps its size.
      return {
        content: node,
        format: node.to - node.from > 1 ? addStyle(format, 'heading1') : format,
      };
    case 'Tag':
      return { content: node, format: format.url ? format : addStyle(format, 'tag') };
    default:
      return { content: node, format: addStyle(format, NODE_STYLES[node.name]) };
  }
}

/** The URL and the visible part of `node`, if it is a link that may be opened. */
export function getLink(source: string, node: SyntaxNode) {
  const parts = getLinkParts(node);
  const destination =
    parts?.destination ?? (node.name === 'Autolink' ? node.getChild('URL') : node);
  if (destination?.name !== 'URL') return null;

  const url = toSafeUrl(source.slice(destination.from, destination.to));
  const content: TextRange = parts && parts.label.from < parts.label.to ? parts.label : destination;
  return url ? { url, content } : null;
}

function addStyle(format: SpanFormat, style: SpanStyle | undefined): SpanFormat {
  if (!style || format.styles.includes(style)) return format;
  return { ...format, styles: [...format.styles, style] };
}
