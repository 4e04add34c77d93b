/** A half-open range of UTF-16 offsets. */
export type TextRange = { from: number; to: number };

export type TextChange = TextRange & { insert: string };

/** Applies `changes`, which are in text order and refer to offsets in the original `text`. */
export function applyTextChanges(text: string, changes: readonly TextChange[]): string {
  let result = '';
  let offset = 0;
  for (const { from, to, insert } of changes) {
    result += text.slice(offset, from) + insert;
    offset = to;
  }
  return result + text.slice(offset);
}

/** Where `position` is after `changes`. It moves past text that is inserted at it. */
export function mapPosition(position: number, changes: readonly TextChange[]): number {
  return changes
    .filter(({ from }) => from <= position)
    .reduce(
      (mapped, { from, to, insert }) => mapped + insert.length - (Math.min(to, position) - from),
      position,
    );
}

/** The smallest single change that turns `previous` into `next`. */
export function findTextChange(previous: string, next: string): TextChange {
  const maxLength = Math.min(previous.length, next.length);
  let from = 0;
  while (from < maxLength && previous[from] === next[from]) from++;

  let to = previous.length;
  let nextTo = next.length;
  while (to > from && nextTo > from && previous[to - 1] === next[nextTo - 1]) {
    to--;
    nextTo--;
  }
  return { from, to, insert: next.slice(from, nextTo) };
}

/** The line that contains `position`, without its line break. */
export function getLineRange(text: string, position: number): TextRange {
  const from = position === 0 ? 0 : text.lastIndexOf('\n', position - 1) + 1;
  const lineBreakIndex = text.indexOf('\n', position);
  return { from, to: lineBreakIndex === -1 ? text.length : lineBreakIndex };
}

export function createCaret(position: number): TextRange {
  return { from: position, to: position };
}
