import { listNodesAt } from '../grammar';
import { canTagStartAt, MAX_TAG_LENGTH } from '../tagSyntax';
import { createCaret } from '../textChange';
import type { EditorSnapshot, TextEdit } from './editCommand';

const PARTIAL_TAG_PATTERN = /[#@!][\p{L}\p{M}\p{N}\u200c\u200d/_-]*$/u;
const UNTAGGED_NODE_NAMES = ['InlineCode', 'FencedCode', 'CodeBlock', 'URL', 'HTMLTag'];

/** The part of a tag that has been typed before the caret, such as `#wo`. */
export function getTagQuery({ text, tree, selection }: EditorSnapshot): string | null {
  const caret = selection.to;
  if (selection.from !== caret) return null;

  const textBefore = text.slice(Math.max(0, caret - MAX_TAG_LENGTH), caret);
  const query = PARTIAL_TAG_PATTERN.exec(textBefore)?.[0];
  if (!query || !canTagStartAt(text, caret - query.length)) return null;

  const nodes = listNodesAt(tree, caret, -1);
  return nodes.some(({ name }) => UNTAGGED_NODE_NAMES.includes(name)) ? null : query;
}

/** Replaces the tag at the caret with `label`. */
export function completeTag(snapshot: EditorSnapshot, label: string): TextEdit | null {
  const query = getTagQuery(snapshot);
  if (query === null) return null;

  const { text, tree, selection } = snapshot;
  const from = selection.to - query.length;
  const node = tree.resolve(from, 1);
  const to = node.name === 'Tag' ? Math.max(node.to, selection.to) : selection.to;
  const insert = to === text.length || text[to] === '\n' ? `${label} ` : label;
  return { changes: [{ from, to, insert }], selection: createCaret(from + insert.length) };
}

/** Types `#`, after a space if a tag could not start at the caret. */
export function startTag({ text, selection: { from } }: EditorSnapshot): TextEdit {
  const insert = canTagStartAt(text, from) ? '#' : ' #';
  return { changes: [{ from, to: from, insert }], selection: createCaret(from + insert.length) };
}
