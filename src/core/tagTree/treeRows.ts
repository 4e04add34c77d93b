import { groupByKey, indexById } from '@/core/collections/arrays';
import type { TagKind } from '@/core/database/schema/tags';
import { matchesTagQuery, normalizeTagLabel } from '@/core/tags/tagLabel';

import type { TagUsage } from './tagUsage';

export const TAG_KINDS: readonly TagKind[] = ['topic', 'person', 'event', 'plain'];

export type TagTreeRow = {
  type: 'tag';
  tag: TagUsage;
  depth: number;
  /** `null` for a tag without children. */
  isExpanded: boolean | null;
};

export type TreeRow = TagTreeRow | { type: 'heading'; kind: TagKind; tagCount: number };

const collator = new Intl.Collator(undefined, { numeric: true });

export function sortTagsByLabel(tags: readonly TagUsage[]): TagUsage[] {
  return [...tags].sort((left, right) => collator.compare(left.key, right.key));
}

export function searchTags(tags: readonly TagUsage[], query: string): readonly TagUsage[] {
  const queryLabel = normalizeTagLabel(query);
  return queryLabel === '' ? tags : tags.filter(({ label }) => matchesTagQuery(label, queryLabel));
}

/** One tree for each kind, flattened. A tag whose parent is not in `tags` is a root. */
export function listTreeRows(
  tags: readonly TagUsage[],
  collapsedTagIds: readonly string[],
): TreeRow[] {
  const tagsById = indexById(tags);
  const childrenByParentId = groupByKey(tags, (tag) => tag.parentId);
  const isRoot = ({ parentId }: TagUsage) => parentId === null || !tagsById.has(parentId);

  function listBranchRows(tag: TagUsage, depth: number): TreeRow[] {
    const children = childrenByParentId.get(tag.id) ?? [];
    const isExpanded = children.length > 0 ? !collapsedTagIds.includes(tag.id) : null;
    const visibleChildren = isExpanded ? children : [];
    const childRows = visibleChildren.flatMap((child) => listBranchRows(child, depth + 1));
    return [{ type: 'tag', tag, depth, isExpanded }, ...childRows];
  }

  return TAG_KINDS.flatMap((kind): TreeRow[] => {
    const kindTags = tags.filter((tag) => tag.kind === kind);
    if (kindTags.length === 0) return [];
    const tagRows = kindTags.filter(isRoot).flatMap((root) => listBranchRows(root, 0));
    return [{ type: 'heading', kind, tagCount: kindTags.length }, ...tagRows];
  });
}
