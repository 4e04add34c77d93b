import { Parser } from 'htmlparser2';
import { jsonrepair } from 'jsonrepair';

import { UserError } from '@/core/errors/userError';

/** A schema.org item. Any string in it may hold HTML. */
export type DataNode = Record<string, unknown>;

type MicrodataItem = Record<string, unknown[]>;

type OpenElement = {
  /** The item to which the properties of its descendants belong. */
  item: MicrodataItem | undefined;
  /** Receives the element's inner HTML when it closes. */
  onClose?: (innerHtml: string) => void;
  contentIndex: number;
};

const MAX_ELEMENT_DEPTH = 5_000;

/** Every object in the JSON-LD of `html`, and then its microdata items in the same shape. */
export function listDataNodes(html: string): DataNode[] {
  const jsonValues: unknown[] = [];
  const items: MicrodataItem[] = [];
  const openElements: OpenElement[] = [];

  const parser = new Parser({
    onopentag(tagName, attributes) {
      const parentItem = openElements.at(-1)?.item;
      const element: OpenElement = { item: parentItem, contentIndex: parser.endIndex + 1 };
      if (openElements.push(element) > MAX_ELEMENT_DEPTH) {
        throw new UserError('That page is nested too deeply to import.');
      }

      const { itemprop, itemscope, itemtype, content, type } = attributes;
      const addValue = (value: unknown) => addProperty(parentItem, itemprop, value);
      if (tagName === 'script' && type?.toLowerCase().includes('ld+json')) {
        element.onClose = (json) => jsonValues.push(parseLenientJson(json));
      } else if (itemscope !== undefined || itemtype) {
        element.item = { '@type': itemtype?.split(/\s+/) ?? [] };
        items.push(element.item);
        addValue(element.item);
        element.onClose = (innerHtml) => addProperty(element.item, '@value', innerHtml);
      } else if (itemprop && content) {
        addValue(/^\[\s*[{"]/.test(content) ? parseLenientJson(content) : content);
      } else if (itemprop) {
        element.onClose = addValue;
      }
    },
    onclosetag() {
      const element = openElements.pop();
      element?.onClose?.(html.slice(element.contentIndex, parser.startIndex));
    },
  });
  parser.end(html);
  return [...listObjects(jsonValues), ...items];
}

export function isDataNode(value: unknown): value is DataNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The values of the first of `names` that `node` has. Sites vary the case of property names. */
export function getValues(node: DataNode, ...names: string[]): unknown[] {
  for (const name of names) {
    const values = Object.entries(node)
      .filter(([key]) => key.toLowerCase() === name.toLowerCase())
      .flatMap(([, value]) => [value].flat(3))
      .filter((value) => value !== null && value !== '');
    if (values.length > 0) return values;
  }
  return [];
}

function addProperty(item: MicrodataItem | undefined, names = '', value: unknown): void {
  if (!item) return;
  for (const name of names.split(/\s+/).filter(Boolean)) {
    if (Object.hasOwn(item, name)) item[name]?.push(value);
    else item[name] = [value];
  }
}

/** Returns `null` if `source` is beyond repair, so that the page's other blocks are still read. */
function parseLenientJson(source: string): unknown {
  // Drops what surrounds the value, such as a CDATA wrapper, and the raw line breaks in strings.
  const endIndex = Math.max(source.lastIndexOf('}'), source.lastIndexOf(']')) + 1;
  const json = source.slice(0, endIndex).replace(/<!\[CDATA\[|(?:\/\/|\/\*) ?\]\]$|<!--/g, '');
  try {
    return JSON.parse(json);
  } catch {
    try {
      return JSON.parse(jsonrepair(json.replace(/[^\n -\uffff]/g, ' ')));
    } catch {
      return null;
    }
  }
}

/** Breadth first, so that a page's main item precedes those that are nested in it. */
function listObjects(roots: readonly unknown[]): DataNode[] {
  const queue = [...roots];
  for (const value of queue) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) queue.push(child);
  }
  return queue.filter(isDataNode);
}
