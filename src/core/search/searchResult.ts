import type { EntrySummary, EntryText, TextPart } from './entryTexts';
import { countMatchedTerms, highlightMatches, type TextSegment } from './highlights';
import { createSnippet } from './snippet';

export type SearchResult = {
  entry: EntrySummary;
  matchType: 'keyword' | 'meaning';
  title: TextSegment[];
  snippet: TextSegment[];
  snippetSource: TextPart['source'];
};

const EMPTY_PART: TextPart = { source: 'body', text: '' };

/** The snippet is from the first of the parts that match the most terms. */
export function createKeywordResult(
  { entry, parts }: EntryText,
  patterns: readonly RegExp[],
): SearchResult {
  const termCounts = parts.map((part) => countMatchedTerms(part.text, patterns));
  const part = parts[termCounts.indexOf(Math.max(...termCounts))] ?? EMPTY_PART;
  return { ...describeMatch(entry, part, patterns), matchType: 'keyword' };
}

export function createMeaningResult(entry: EntrySummary, passage: TextPart): SearchResult {
  return { ...describeMatch(entry, passage, []), matchType: 'meaning' };
}

function describeMatch(entry: EntrySummary, part: TextPart, patterns: readonly RegExp[]) {
  return {
    entry,
    title: highlightMatches(entry.title.trim(), patterns),
    snippet: highlightMatches(createSnippet(part, patterns), patterns),
    snippetSource: part.source,
  };
}
