import { compareStrings } from './arrays';

type OrderedRow = { id: string; sortKey: string };

/** Two devices can generate the same `sortKey`, so `id` breaks ties. */
export function compareBySortKey(left: OrderedRow, right: OrderedRow): number {
  return compareStrings(left.sortKey, right.sortKey) || compareStrings(left.id, right.id);
}
