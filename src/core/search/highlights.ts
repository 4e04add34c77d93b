import type { TextRange } from '@/core/markdown/textChange';

import { foldText, listSourceOffsets } from './foldText';

export type TextSegment = { text: string; isMatch: boolean };

/** How many of `patterns`, which come from `buildTermPattern`, occur in `text`. */
export function countMatchedTerms(text: string, patterns: readonly RegExp[]): number {
  const foldedText = foldText(text);
  return patterns.filter((pattern) => foldedText.search(pattern) >= 0).length;
}

/** The ranges of `text` that match any of `patterns`, ordered by their start. They may overlap. */
export function findMatchRanges(text: string, patterns: readonly RegExp[]): TextRange[] {
  const foldedText = foldText(text);
  const matches = patterns.flatMap((pattern) => [...foldedText.matchAll(pattern)]);
  if (matches.length === 0) return [];

  const sourceOffsets = listSourceOffsets(text);
  return matches
    .map((match) => {
      const from = sourceOffsets[match.index] ?? 0;
      let end = match.index + match[0].length;
      // One source character can fold to several, of which the match may cover only the first.
      while (sourceOffsets[end] === sourceOffsets[end - 1]) end++;
      return { from, to: sourceOffsets[end] ?? text.length };
    })
    .sort((left, right) => left.from - right.from);
}

export function highlightMatches(text: string, patterns: readonly RegExp[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  function addSegment(end: number, isMatch: boolean): void {
    if (end <= offset) return;
    segments.push({ text: text.slice(offset, end), isMatch });
    offset = end;
  }

  for (const { from, to } of findMatchRanges(text, patterns)) {
    addSegment(from, false);
    addSegment(to, true);
  }
  addSegment(text.length, false);
  return segments;
}
