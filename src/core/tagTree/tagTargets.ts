import { findRenameError } from '@/core/tags/rewriteTags';
import { getTagName, getTagPrefix, isInTagTree } from '@/core/tags/tagLabel';

import type { TagUsage } from './tagUsage';

/** The label that `label` gets under `parentLabel`, or at the top level if that is `null`. */
export function getMovedLabel(label: string, parentLabel: string | null): string {
  const name = getTagName(label);
  return parentLabel === null ? getTagPrefix(label) + name : `${parentLabel}/${name}`;
}

/** The tags that can become the parent of `tag`. */
export function listMoveTargets(tags: readonly TagUsage[], tag: TagUsage): TagUsage[] {
  return tags.filter(
    ({ id, kind, label }) =>
      kind === tag.kind && id !== tag.parentId && !isInTagTree(label, tag.label),
  );
}

/** The tags that `tag` can be merged into. */
export function listMergeTargets(tags: readonly TagUsage[], tag: TagUsage): TagUsage[] {
  return tags.filter(
    ({ id, label }) => id !== tag.id && !findRenameError({ label: tag.label, newLabel: label }),
  );
}
