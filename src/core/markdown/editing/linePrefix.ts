import { getLineRange, type TextRange } from '../textChange';

/** A line, split into the block syntax at its start and its `content`. */
export type Line = TextRange & {
  quote: string;
  indent: string;
  /** A heading, list or task marker with its trailing space, or the empty string. */
  marker: string;
  markerFrom: number;
  content: string;
  contentFrom: number;
};

const PREFIX_PATTERN = /^((?: {0,3}> ?)*)([ \t]*)(#{1,6} |(?:[-*+]|\d{1,9}[.)]) (?:\[[ xX]\] )?)?/;

export function readLine(text: string, position: number): Line {
  const { from, to } = getLineRange(text, position);
  const [prefix = '', quote = '', indent = '', marker = ''] =
    PREFIX_PATTERN.exec(text.slice(from, to)) ?? [];
  const contentFrom = from + prefix.length;
  const markerFrom = contentFrom - marker.length;
  const content = text.slice(contentFrom, to);
  return { from, to, quote, indent, marker, markerFrom, content, contentFrom };
}

/** The line of the caret, or the lines of a selection that are not blank. */
export function listSelectedLines(text: string, selection: TextRange): Line[] {
  let line = readLine(text, selection.from);
  const lines = [line];
  while (line.to + 1 < selection.to) {
    line = readLine(text, line.to + 1);
    lines.push(line);
  }
  return lines.length === 1 ? lines : lines.filter(({ from, to }) => from < to);
}

export function isListItem({ marker }: Line): boolean {
  return marker !== '' && !marker.startsWith('#');
}
