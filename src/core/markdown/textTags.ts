import { markdownParser } from './grammar';
import { getLink } from './spans';
import { matchTagAt } from './tagSyntax';
import type { TextRange } from './textChange';

export type TextTag = TextRange & { label: string };

/** The tags in text that is not Markdown, such as a title. */
export function findPlainTextTags(text: string): TextTag[] {
  return [...text.matchAll(/[#@!]/g)].flatMap(({ index }) => {
    const label = matchTagAt(text, index);
    return label ? [{ from: index, to: index + label.length, label }] : [];
  });
}

/** The tags in Markdown `source`, in text order. */
export function findMarkdownTags(source: string): TextTag[] {
  // Parsing is the main cost of indexing an import, and many texts have no candidate.
  if (findPlainTextTags(source).length === 0) return [];

  const tags: TextTag[] = [];
  markdownParser.parse(source).iterate({
    enter({ name, from, to, node }) {
      if (name === 'Tag') tags.push({ from, to, label: source.slice(from, to) });
      return getLink(source, node) === null;
    },
  });
  return tags;
}
