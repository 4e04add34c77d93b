/** One line of an outline. `depth` is 0 at the top level, and grows by at most 1 a line. */
export type ParsedItem = { text: string; depth: number; isCompleted: boolean };

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const RULE_PATTERN = /^[-*_=]{3,}$/;
const HEADING_PATTERN = /^(#{1,6})\s+/;
// Word processors paste their second-level bullet as the letter "o" and a tab.
const BULLET_PATTERN = /^(?:[-*+–—](?:\s+|$|(?=\[))|[•◦▪▫‣⁃·●○■\uF0A7\uF0B7]\s*|o\t\s*)/;
const NUMBERING_PATTERN = /^(?:(?:\d{1,4}\.)+|\(?(?:\d{1,4}|[a-zA-Z])\)|(?:[a-z]|[ivx]{2,4})\.)\s+/;
// The lookahead leaves a Markdown link such as `[x](https://…)` intact.
const CHECKED_BOX_PATTERN = /^(?:\[ ?[xX✓✔] ?\](?!\()|[☑☒✓✔✅]\uFE0F?)\s*/;
const EMPTY_BOX_PATTERN = /^(?:\[\s*\](?!\()|[☐□⬜]\uFE0F?)\s*/;

const TAB_WIDTH = 4;
const MAX_HEADING_LEVEL = 6;

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN);
}

/**
 * Reads one item from each non-empty line of `text`. Bullets and numbering are dropped, `[x]` marks
 * the item completed, and indentation and Markdown headings set its depth.
 */
export function parseItems(text: string): ParsedItem[] {
  const items: ParsedItem[] = [];
  const ancestorIndents: number[] = [];
  for (const line of splitLines(text)) {
    const content = parseLineContent(line.trim());
    if (content.text === '' || RULE_PATTERN.test(content.text)) continue;

    const indent = measureIndent(line);
    while ((ancestorIndents.at(-1) ?? -Infinity) >= indent) ancestorIndents.pop();
    items.push({ ...content, depth: ancestorIndents.length });
    ancestorIndents.push(indent);
  }
  return items;
}

function parseLineContent(line: string): Omit<ParsedItem, 'depth'> {
  const markerPattern = [HEADING_PATTERN, BULLET_PATTERN, NUMBERING_PATTERN].find((pattern) =>
    pattern.test(line),
  );
  const content = markerPattern ? line.replace(markerPattern, '') : line;
  const isCompleted = CHECKED_BOX_PATTERN.test(content);
  return {
    text: content.replace(isCompleted ? CHECKED_BOX_PATTERN : EMPTY_BOX_PATTERN, ''),
    isCompleted,
  };
}

/** A heading gets a negative indent, which makes it the parent of the lines that follow it. */
function measureIndent(line: string): number {
  const content = line.trimStart();
  const headingLevel = HEADING_PATTERN.exec(content)?.[1]?.length;
  if (headingLevel) return headingLevel - MAX_HEADING_LEVEL - 1;
  const whitespace = line.slice(0, line.length - content.length);
  return whitespace.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
}
