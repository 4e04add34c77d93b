import type { DueItem } from '@/core/checklists/dueItems';
import { groupByKey } from '@/core/collections/arrays';
import { APP_LINK_PREFIX, getEntryLink } from '@/core/entries/entryLink';
import type { PlannerItem } from '@/core/planner/plannerItems';
import { formatCount } from '@/core/text/formatCount';
import type { Day } from '@/core/time/days';
import type { Formatter } from '@/core/time/formatter';

import type { WidgetRow } from './homeWidgets';

export type RowContext = { day: Day; formatter: Formatter; canShowTitles: boolean };

const MAX_TITLE_LENGTH = 80;

export function getPlannerLink(day: Day): string {
  return `${APP_LINK_PREFIX}planner/day/${day}`;
}

export function createPlannerRow(
  item: PlannerItem,
  hasOverlap: boolean,
  { day, formatter, canShowTitles }: RowContext,
): WidgetRow {
  const { title, defaultTitle } =
    item.type === 'event'
      ? { title: item.event.title, defaultTitle: 'Calendar event' }
      : { title: item.block.title, defaultTitle: 'Time block' };
  // Neither a calendar event nor a routine's coming run has an entry.
  const hasEntry = item.type === 'block';
  const defaultMarker = hasEntry ? 'block' : 'event';
  return createRow({
    marker: hasOverlap ? 'overlap' : defaultMarker,
    tone: hasOverlap ? 'red' : 'plain',
    title: (canShowTitles && title.trim()) || defaultTitle,
    detail: formatter.formatTimeRange(item),
    link: hasEntry ? getEntryLink(item.id) : getPlannerLink(day),
  });
}

/** One row for each item or, without titles, for each checklist. */
export function listDueRows(items: DueItem[], { day, canShowTitles }: RowContext): WidgetRow[] {
  function createDueRow(entryId: string, title: string, rowItems: DueItem[]): WidgetRow {
    const isOverdue = rowItems.some(({ dueDay }) => dueDay < day);
    return createRow({
      marker: 'dueItem',
      tone: 'plain',
      title,
      detail: isOverdue ? 'Overdue' : 'Due today',
      link: getEntryLink(entryId),
    });
  }

  if (canShowTitles) {
    return items.map((item) => createDueRow(item.entryId, item.text || 'Untitled item', [item]));
  }
  return [...groupByKey(items, (item) => item.entryId)].map(([entryId, entryItems]) =>
    createDueRow(entryId, formatCount(entryItems.length, 'item'), entryItems),
  );
}

function createRow(values: Omit<WidgetRow, 'accessibilityLabel'>): WidgetRow {
  const title = [...values.title].slice(0, MAX_TITLE_LENGTH).join('');
  const overlapSuffix = values.marker === 'overlap' ? ', overlaps' : '';
  return { ...values, title, accessibilityLabel: `${title}, ${values.detail}${overlapSuffix}` };
}
