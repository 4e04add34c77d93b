import { toPlainText } from '@/core/markdown/plainText';

import type { TextPart } from './entryTexts';
import { countMatchedTerms, findMatchRanges } from './highlights';

type Extent = { leadLength: number; length: number };

/** The lead is short enough that the match is on the first two lines of a small phone. */
const SNIPPET_EXTENT: Extent = { leadLength: 45, length: 170 };

/** Only this much Markdown is parsed, however long the entry is. */
const SOURCE_EXTENT: Extent = { leadLength: 150, length: 500 };

const MARKDOWN_SOURCES: readonly TextPart['source'][] = ['body', 'replies'];

/** One line of plain text from around the first match in `part`, or else from its start. */
export function createSnippet({ source, text }: TextPart, patterns: readonly RegExp[]): string {
  const excerpt = cutAroundMatch(text, patterns, SOURCE_EXTENT);
  const plainText = MARKDOWN_SOURCES.includes(source) ? toPlainText(excerpt) : excerpt;
  // Plain text omits the address of a link, which can be what matched.
  const isMatchLost = countMatchedTerms(plainText, patterns) < countMatchedTerms(excerpt, patterns);
  return cutAroundMatch(joinLines(isMatchLost ? excerpt : plainText), patterns, SNIPPET_EXTENT);
}

/** Puts a separator between lines that have no closing punctuation, such as list items. */
function joinLines(text: string): string {
  return text
    .trim()
    .replace(/([^\s.,:;!?。])\s*\n/g, '$1 · ')
    .replace(/\s+/g, ' ');
}

function cutAroundMatch(text: string, patterns: readonly RegExp[], extent: Extent): string {
  const [firstMatch = { from: 0, to: 0 }] = findMatchRanges(text, patterns);
  const start = Math.max(0, firstMatch.from - extent.leadLength);
  const end = Math.max(start + extent.length, firstMatch.to);

  let lead = text.slice(start, firstMatch.from);
  let tail = text.slice(firstMatch.to, end);
  // Each cut drops the partial word, or in text without spaces the partial surrogate pair.
  if (start > 0) lead = lead.replace(/^\S*\s|^[\udc00-\udfff]?/, '…');
  if (end < text.length) tail = tail.replace(/\s\S*$|[\ud800-\udbff]?$/, '…');
  return lead + text.slice(firstMatch.from, firstMatch.to) + tail;
}
