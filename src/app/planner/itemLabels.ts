import { getEntryName } from '@/constants/entryKinds';
import type { PlannerItem } from '@/core/planner/plannerItems';
import { joinLabels } from '@/core/text/joinLabels';
import { truncateText } from '@/core/text/truncateText';
import type { TimeRange } from '@/core/time/clock';
import { toDay, type Day } from '@/core/time/days';
import { formatDuration, type Formatter } from '@/core/time/formatter';

const MAX_NAME_LENGTH = 32;
const MAX_NAMED_OVERLAPS = 2;

export function getItemName(item: PlannerItem): string {
  return item.type === 'event' ? item.event.title : getEntryName(item.block);
}

/** "11:00 – 11:45 | Calendar", naming the first day if the item began before `day`. */
export function formatItemTime(item: PlannerItem, day: Day, formatter: Formatter): string {
  const startDay = toDay(item.startAt);
  const dayPrefix = startDay === day ? '' : `${formatter.formatDay(startDay)} `;
  const time = item.isAllDay ? 'All day' : dayPrefix + formatter.formatTimeRange(item);
  return joinLabels(
    time,
    item.type === 'event' && 'Calendar',
    item.type === 'run' && 'Routine',
    !item.isBusy && 'Free',
  );
}

/** "Fri 8 Jan | 12:30 – 13:15 | 45 min" */
export function formatSchedule(range: TimeRange, formatter: Formatter): string {
  return joinLabels(
    formatter.formatDay(toDay(range.startAt)),
    formatter.formatTimeRange(range),
    formatDuration(range.endAt - range.startAt),
  );
}

/** "Overlaps with Dentist and Swim" or, with `subjectName`, "Lunch overlaps with Dentist". */
export function formatOverlaps(overlaps: readonly PlannerItem[], subjectName?: string): string {
  const names = [...new Set(overlaps.map(getItemName))]
    .slice(0, MAX_NAMED_OVERLAPS)
    .map((name) => truncateText(name, MAX_NAME_LENGTH));
  const unnamedCount = overlaps.length - names.length;
  const nameList =
    unnamedCount > 0 ? `${names.join(', ')} and ${unnamedCount} more` : names.join(' and ');
  return subjectName
    ? `${truncateText(subjectName, MAX_NAME_LENGTH)} overlaps with ${nameList}`
    : `Overlaps with ${nameList}`;
}
