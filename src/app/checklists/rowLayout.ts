import { SPACING } from '@/constants/layout';
import type { OutlineRow } from '@/core/checklists/outlineRows';

export const ROW_GAP = SPACING.small;

const MAX_INDENT_WIDTH = 24;
const MIN_INDENT_WIDTH = 5;
const MIN_ROW_WIDTH = 240;

/** The indentation of one level. It shrinks so that the deepest row keeps `MIN_ROW_WIDTH`. */
export function getIndentWidth(rows: readonly OutlineRow[], listWidth: number): number {
  const maxDepth = rows.reduce((depth, row) => Math.max(depth, row.node.depth), 1);
  const availableWidth = Math.floor((listWidth - MIN_ROW_WIDTH) / maxDepth);
  return Math.max(MIN_INDENT_WIDTH, Math.min(MAX_INDENT_WIDTH, availableWidth));
}
