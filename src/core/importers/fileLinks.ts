import { listNodesAt, markdownParser } from '@/core/markdown/grammar';
import { applyTextChanges, type TextChange } from '@/core/markdown/textChange';
import { RESOURCE_DIRECTORY } from '@/core/transfer/entryProperties';

import { MISSING_FILE_REASON, trimBlankLines, type ReaderContext } from './importedEntry';
import { getBaseName, type SourceFile } from './sourceFiles';

/** `![[photo.jpg|100x145]]` and `[[report.pdf#page=3|label]]` */
const WIKI_LINK_PATTERN = /!?\[\[([^[\]|#\n]+?)(?:#[^[\]|\n]*)?(?:\\?\|([^[\]\n]*))?\]\]/g;
/** `![label](photo%20one.jpg "title")` and `[label](<report one.pdf>)` */
const MARKDOWN_LINK_PATTERN =
  /!?\[((?:[^[\]\\\n]|\\.){0,1000})\]\(<?((?:[^()<>"\n]|\([^()\n]*\)){1,500}?)>?(?: "[^"\n]*")?\)/g;
/** `<img src="photo.jpg" width="300">` */
const HTML_MEDIA_PATTERN =
  /<(img|video|audio)\s[^<>]{0,500}?(?<=\s)src=["']([^"'<>]+)["'][^<>]*>(?:<\/\1>)?/gi;

const URL_PATTERN = /^(?:[a-z][a-z0-9+.-]+:|\/\/|www\.|#)/i;
const EXTENSION_PATTERN = /\.(?!\d+$)[a-z0-9]{2,5}$/i;
const IMAGE_SIZE_PATTERN = /(?:^|\|)\d+(?:x\d+)?$/;
const CODE_NODE_NAMES = ['InlineCode', 'FencedCode', 'CodeBlock'];

export function isResourcePath(path: string): boolean {
  return `/${path}`.includes(`/${RESOURCE_DIRECTORY}/`);
}

export function isNotePath(path: string): boolean {
  return /\.(md|markdown)$/i.test(path) && !isResourcePath(path);
}

/** `position` is the offset of the link in the note. */
export type LinkedFile = { source: SourceFile; position: number };

/** Turns the links to files in a note into attachments. Links to other notes stay as they are. */
export function extractLinkedFiles(
  { tree, problemLog }: ReaderContext,
  notePath: string,
  body: string,
): { body: string; links: LinkedFile[] } {
  const links: LinkedFile[] = [];
  const changes: TextChange[] = [];
  for (const { from, to, target, label } of findLocalLinks(body)) {
    const path = decodePath(target.replace(/#.*/, ''));
    if (isNotePath(path) || from < (changes.at(-1)?.to ?? 0)) continue;

    const source = tree.findLinkedFile(notePath, path) ?? tree.findLinkedFile(notePath, target);
    if (source) {
      links.push({ source, position: from });
      changes.push({ from, to, insert: label === getBaseName(source.path) ? '' : label });
    } else if (EXTENSION_PATTERN.test(path)) {
      problemLog.addProblem(path, MISSING_FILE_REASON);
    }
  }
  return { body: removeLinks(body, changes), links };
}

/** Applies `changes`. A removed link that was a paragraph of its own leaves no blank lines. */
export function removeLinks(body: string, changes: readonly TextChange[]): string {
  const widenedChanges = changes.map((change) => {
    const isLineStart = change.from === 0 || body[change.from - 1] === '\n';
    if (change.insert !== '' || !isLineStart || body[change.to] !== '\n') return change;
    const isParagraph = body[change.from - 2] === '\n' && body[change.to + 1] === '\n';
    return { ...change, to: change.to + (isParagraph ? 2 : 1) };
  });
  return trimBlankLines(applyTextChanges(body, widenedChanges));
}

/** The links outside code that have no URL scheme, in text order. */
function findLocalLinks(body: string) {
  const links = [
    ...Array.from(body.matchAll(WIKI_LINK_PATTERN), (match) => toLink(match, match[1], match[2])),
    ...Array.from(body.matchAll(MARKDOWN_LINK_PATTERN), (match) =>
      toLink(match, match[2], match[1]),
    ),
    ...Array.from(body.matchAll(HTML_MEDIA_PATTERN), (match) => toLink(match, match[2])),
  ].filter(({ target }) => !URL_PATTERN.test(target));
  if (links.length === 0) return [];

  const syntaxTree = markdownParser.parse(body);
  const isInCode = (position: number) =>
    listNodesAt(syntaxTree, position, 1).some(({ name }) => CODE_NODE_NAMES.includes(name));
  return links.filter(({ from }) => !isInCode(from)).sort((left, right) => left.from - right.from);
}

function toLink(match: RegExpExecArray, target = '', label = '') {
  return {
    from: match.index,
    to: match.index + match[0].length,
    target: target.trim(),
    label: label.replace(IMAGE_SIZE_PATTERN, ''),
  };
}

function decodePath(target: string): string {
  try {
    return decodeURIComponent(target);
  } catch {
    // The `%` is part of the name.
    return target;
  }
}
