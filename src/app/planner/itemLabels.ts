import { getEntryName } from '@/constants/entryKinds';
import type { PlannerItem } from '@/core/planner/plannerItems';

const MAX_NAMED_OVERLAPS = 2;

export function getItemName(item: PlannerItem): string {
  return getEntryName(item.block);
}

/** "Overlaps with Dentist and Swim" or, with `subjectName`, "Lunch overlaps with Dentist". */
export function formatOverlaps(overlaps: readonly PlannerItem[], subjectName?: string): string {
  const names = overlaps.slice(0, MAX_NAMED_OVERLAPS).map(getItemName);
  const unnamedCount = overlaps.length - names.length;
  const nameList =
    unnamedCount > 0 ? `${names.join(', ')} and ${unnamedCount} more` : names.join(' and ');
  return subjectName ? `${subjectName} overlaps with ${nameList}` : `Overlaps with ${nameList}`;
}
