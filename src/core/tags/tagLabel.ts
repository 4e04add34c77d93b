import type { TagKind } from '@/core/database/schema/tags';
import { UserError } from '@/core/errors/userError';
import { matchTagAt, MAX_TAG_LENGTH } from '@/core/markdown/tagSyntax';
import { deriveUuid } from '@/core/text/deriveUuid';

/** `label` is the prefix and the whole path, such as `#work/career`. */
export type Tag = { id: string; label: string };

export const TAG_SYNTAX_HINT =
  'Start with # for a topic, @ for a person or ! for an event. A slash nests: #work/career.';

const TAG_ID_NAMESPACE = '6f0c1f0e-5b0a-4c53-9a55-2f4d7c8e91b3';

const KINDS_BY_PREFIX: Partial<Record<string, TagKind>> = {
  '#': 'topic',
  '@': 'person',
  '!': 'event',
};

export function getTagKind(label: string): TagKind {
  return KINDS_BY_PREFIX[label.charAt(0)] ?? 'plain';
}

export function getTagPrefix(label: string): string {
  return getTagKind(label) === 'plain' ? '' : label.charAt(0);
}

/** `label` without its prefix. */
export function getTagPath(label: string): string {
  return label.slice(getTagPrefix(label).length);
}

/** The last segment of the path: `career` for `#work/career`. */
export function getTagName(label: string): string {
  const path = getTagPath(label);
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Equal for labels that differ only in letter case, including `ß`, `ς` and `İ`. */
export function getTagKey(label: string): string {
  const folded = label.toLowerCase().toUpperCase().toLowerCase();
  return folded.replaceAll('ς', 'σ').replaceAll('i\u0307', 'i').normalize('NFC');
}

export function getTagId(label: string): string {
  return deriveUuid(getTagKey(label), TAG_ID_NAMESPACE);
}

/** The ancestors of `#a/b/c` are `#a` and `#a/b`. */
export function listAncestorLabels(label: string): string[] {
  return [...label.matchAll(/\//g)].map(({ index }) => label.slice(0, index));
}

/** Whether `label` is `rootLabel` or one of its descendants. */
export function isInTagTree(label: string, rootLabel: string): boolean {
  return `${getTagKey(label)}/`.startsWith(`${getTagKey(rootLabel)}/`);
}

export function isSameTag(leftLabel: string, rightLabel: string): boolean {
  return getTagKey(leftLabel) === getTagKey(rightLabel);
}

/** Keeps the first spelling of each tag. */
export function deduplicateLabels(labels: readonly string[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of labels) {
    const key = getTagKey(label);
    if (!labelsByKey.has(key)) labelsByKey.set(key, label);
  }
  return [...labelsByKey.values()];
}

/** Tidies a typed name. After a prefix, spaces become hyphens, so that text can hold the tag. */
export function normalizeTagLabel(input: string): string {
  const text = input.trim().replace(/^[＃＠！]/, (prefix) => prefix.normalize('NFKC'));
  const prefix = getTagPrefix(text);
  const segments = getTagPath(text)
    .split('/')
    .map((segment) => segment.trim().replace(/\s+/g, prefix ? '-' : ' '));
  return prefix + segments.filter(Boolean).join('/');
}

/** Returns the label for a typed or imported name, or throws a `UserError` for the field `tag`. */
export function parseTagLabel(input: string): string {
  const label = normalizeTagLabel(input);
  const message = findLabelError(label);
  if (message) throw new UserError(message, { field: 'tag' });
  return label;
}

/** The labels in a typed list such as `#work @anna, errands`. */
export function splitTagInput(input: string): string[] {
  return input
    .split(/[,;，、\n]|\s(?=[#@!])/)
    .map(normalizeTagLabel)
    .filter(Boolean);
}

/**
 * The index of `query` in the path of `label`, or -1. A prefix in `query` asks for that kind. Letter
 * case, accents and the separators between words are ignored.
 */
export function findTagMatch(label: string, query: string): number {
  const isOfKind = getTagKind(query) === 'plain' || getTagKind(query) === getTagKind(label);
  return isOfKind ? toSearchText(label).indexOf(toSearchText(query)) : -1;
}

export function matchesTagQuery(label: string, query: string): boolean {
  return findTagMatch(label, query) >= 0;
}

function toSearchText(label: string): string {
  const decomposedPath = getTagKey(getTagPath(label)).normalize('NFD');
  return decomposedPath.replace(/[\u0300-\u036f\s_-]/g, '');
}

/** Why a normalised `label` is not valid, or `null` if it is. */
export function findLabelError(label: string): string | null {
  if (getTagPath(label) === '') return 'Type a name for the tag.';
  if (label.length > MAX_TAG_LENGTH) return `A tag can have up to ${MAX_TAG_LENGTH} characters.`;
  if (getTagKind(label) === 'plain' || matchTagAt(label, 0) === label) return null;
  const prefix = label.charAt(0);
  return `After ${prefix}, use words joined by - or /. Leave out the ${prefix} for any other name.`;
}
