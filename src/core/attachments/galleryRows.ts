import type { AttachmentRow } from '@/core/database/schema/attachments';

const MAX_ROW_LENGTH = 3;
const SINGLE_ASPECT_RATIO = { min: 1, max: 3, fallback: 4 / 3 };
const PAIR_ASPECT_RATIO = 2.5;
const TRIPLE_ASPECT_RATIO = 2.65;

/** Fills rows of three, starting with rows of two where that avoids a gap in the last row. */
export function splitGalleryRows<Item>(items: readonly Item[]): Item[][] {
  const remainingItems = [...items];
  const rows = [];
  while (remainingItems.length > 0) {
    const isDivisible = remainingItems.length % MAX_ROW_LENGTH === 0;
    rows.push(remainingItems.splice(0, isDivisible ? MAX_ROW_LENGTH : MAX_ROW_LENGTH - 1));
  }
  return rows;
}

/** The width of a gallery row divided by its height. A single photo keeps its shape, within limits. */
export function getRowAspectRatio(row: readonly Pick<AttachmentRow, 'aspectRatio'>[]): number {
  if (row.length > 1) return row.length === 2 ? PAIR_ASPECT_RATIO : TRIPLE_ASPECT_RATIO;
  const { min, max, fallback } = SINGLE_ASPECT_RATIO;
  return Math.min(max, Math.max(min, row[0]?.aspectRatio ?? fallback));
}
