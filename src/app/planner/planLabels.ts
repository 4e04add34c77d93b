import type { Period } from '@/core/planner/periods';
import type { DayPlan } from '@/core/planner/plan';
import { formatCount } from '@/core/text/formatCount';
import { formatDuration } from '@/core/time/formatter';
import { getPeriod } from '@/core/time/periods';
import type { Locale } from '@/stores/locale';

export function formatPeriod({ view, day }: Period, locale: Locale): string {
  if (view === 'day') return locale.formatDayHeading(day);
  if (view === 'month') return locale.formatDay(day, 'monthAndYear');
  return locale.formatDaySpan(getPeriod(day, 'week', locale.firstWeekday), { hasYear: true });
}

export function formatPlannedTime(plannedMs: number): string {
  return plannedMs > 0 ? `${formatDuration(plannedMs)} planned` : 'Nothing planned';
}

export function countOpenDueItems({ dueItems }: DayPlan): number {
  return dueItems.filter((item) => item.completedAt === null).length;
}

export function countEvents({ items, eventTags }: DayPlan): number {
  return items.filter(({ type }) => type === 'event').length + eventTags.length;
}

/** "3 h planned, 1 overlap, 2 due", for screen readers. */
export function describeDayPlan(dayPlan: DayPlan): string {
  const { plannedMs, overlaps } = dayPlan;
  const eventCount = countEvents(dayPlan);
  const dueCount = countOpenDueItems(dayPlan);
  return [
    formatPlannedTime(plannedMs),
    overlaps.length > 0 && formatCount(overlaps.length, 'overlap'),
    eventCount > 0 && formatCount(eventCount, 'event'),
    dueCount > 0 && `${dueCount} due`,
  ]
    .filter(Boolean)
    .join(', ');
}
