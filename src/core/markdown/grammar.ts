import { TreeFragment, type SyntaxNode, type Tree } from '@lezer/common';
import { GFM, parser } from '@lezer/markdown';

import { LIMIT_EXTENSION } from './limitSyntax';
import { BARE_URL_EXTENSION } from './linkSyntax';
import { PLAIN_RUN_EXTENSION } from './plainRunSyntax';
import { TAG_EXTENSION } from './tagSyntax';
import { findTextChange } from './textChange';

/** The one grammar behind live styling, rendering, tags and plain text. */
export const markdownParser = parser.configure([
  GFM,
  PLAIN_RUN_EXTENSION,
  LIMIT_EXTENSION,
  BARE_URL_EXTENSION,
  TAG_EXTENSION,
  // The first two would hide typed text. The last makes a heading of the line above a new list.
  { remove: ['HTMLBlock', 'LinkReference', 'SetextHeading'] },
]);

/** Returns a parse function that reuses the unchanged parts of its previous result. */
export function createIncrementalParser(): (text: string) => Tree {
  let previousText = '';
  let tree = markdownParser.parse(previousText);

  return (text) => {
    if (text === previousText) return tree;
    const { from, to, insert } = findTextChange(previousText, text);
    const range = { fromA: from, toA: to, fromB: from, toB: from + insert.length };
    const fragments = TreeFragment.applyChanges(TreeFragment.addTree(tree), [range]);
    tree = markdownParser.parse(text, fragments);
    previousText = text;
    return tree;
  };
}

export function listChildNodes(node: SyntaxNode): SyntaxNode[] {
  const children: SyntaxNode[] = [];
  for (let child = node.firstChild; child; child = child.nextSibling) children.push(child);
  return children;
}

/** The nodes around `position`, innermost first. With a `side` of -1, also those that end there. */
export function listNodesAt(tree: Tree, position: number, side: -1 | 0 | 1): SyntaxNode[] {
  const nodes: SyntaxNode[] = [];
  for (let node: SyntaxNode | null = tree.resolve(position, side); node; node = node.parent) {
    nodes.push(node);
  }
  return nodes;
}

/** The parts of `[label](destination)`, or `null` for any other node, such as `[aside]`. */
export function getLinkParts(node: SyntaxNode) {
  if (node.name !== 'Link' && node.name !== 'Image') return null;
  const [openingBracket, closingBracket, parenthesis] = node.getChildren('LinkMark');
  const destination = parenthesis?.nextSibling;
  if (!openingBracket || !closingBracket || destination?.name !== 'URL') return null;
  return { label: { from: openingBracket.to, to: closingBracket.from }, destination };
}
