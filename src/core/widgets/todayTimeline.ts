import { isItemCompleted } from '@/core/checklists/itemTree';
import { DEFAULT_VIEWER, type Reader } from '@/core/database/transaction';
import type { LocaleSettings } from '@/core/device/device';
import { APP_LINK_PREFIX } from '@/core/entries/entryLink';
import { getLockSettings } from '@/core/lock/lockSettings';
import { describeProgress, formatTotal } from '@/core/meals/bands';
import { getMealPlan, type PersonDay } from '@/core/meals/mealPlan';
import { OWNER_PERSON_ID } from '@/core/persons/persons';
import { getPlan, type DayPlan, type Plan } from '@/core/planner/plan';
import { isPrivateItem, type PlannerItem } from '@/core/planner/plannerItems';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { addDays, getDayRange, listDays, toDay } from '@/core/time/days';
import { createFormatter } from '@/core/time/formatter';

import type { TimelineEntry, TodayContent } from './homeWidgets';
import { createPlannerRow, getPlannerLink, listDueRows, type RowContext } from './widgetRows';

type Sources = Omit<RowContext, 'day'> & { plan: Plan; ownerDays: PersonDay[] };

const TIMELINE_DAY_COUNT = 7;
// WidgetKit draws every entry in advance, within a small memory limit.
export const MAX_TIMELINE_LENGTH = 40;
const MAX_ROW_COUNT = 10;

const NO_KCAL = { total: '', status: '', tone: 'plain', link: APP_LINK_PREFIX } as const;

/** Ends every timeline, so that a widget that is not refreshed never shows a past day as today. */
const EXPIRED_CONTENT: TodayContent = {
  heading: 'Daystrand',
  summary: '',
  link: APP_LINK_PREFIX,
  rows: [],
  totalRowCount: 0,
  emptyMessage: 'Open the app to see today',
  kcal: NO_KCAL,
};

/** The Today widget's content now, and at each coming midnight and end of a block. */
export async function getTodayTimeline(
  reader: Reader,
  localeSettings: LocaleSettings,
): Promise<TimelineEntry[]> {
  const sources = await readSources({ ...reader, viewer: DEFAULT_VIEWER }, localeSettings);
  const changes = sources.plan.days.flatMap((dayPlan) =>
    listChangeInstants(dayPlan, reader.now).map((startAt) => ({ dayPlan, startAt })),
  );
  const entries = changes.slice(0, MAX_TIMELINE_LENGTH - 1).map(({ dayPlan, startAt }) => ({
    startAt,
    content: createContent(sources, dayPlan, startAt),
  }));
  const lastDay = addDays(sources.plan.firstDay, TIMELINE_DAY_COUNT - 1);
  const expiresAt = changes[entries.length]?.startAt ?? getDayRange(lastDay).endAt;
  return [...entries, { startAt: expiresAt, content: EXPIRED_CONTENT }];
}

async function readSources(reader: Reader, localeSettings: LocaleSettings): Promise<Sources> {
  const today = toDay(reader.now);
  const lastDay = addDays(today, TIMELINE_DAY_COUNT - 1);
  const mealPlans = await getMealPlan(reader, listDays(today, TIMELINE_DAY_COUNT));
  return {
    plan: await getPlan(reader, { firstDay: today, lastDay }),
    ownerDays: mealPlans.find(({ person }) => person.id === OWNER_PERSON_ID)?.days ?? [],
    canShowTitles: !(await getLockSettings(reader)).isLockOn,
    formatter: createFormatter({ ...localeSettings, today }),
  };
}

function listShownItems({ items }: DayPlan): PlannerItem[] {
  return items.filter((item) => !item.isAllDay && !isPrivateItem(item));
}

function listChangeInstants(dayPlan: DayPlan, now: number): number[] {
  const dayRange = getDayRange(dayPlan.day);
  const firstInstant = Math.max(now, dayRange.startAt);
  const itemEnds = listShownItems(dayPlan)
    .map(({ endAt }) => endAt)
    .filter((endAt) => firstInstant < endAt && endAt < dayRange.endAt);
  return [...new Set([firstInstant, ...itemEnds])].sort((left, right) => left - right);
}

function createContent(sources: Sources, dayPlan: DayPlan, instant: number): TodayContent {
  const { day } = dayPlan;
  const context = { ...sources, day };
  const items = listShownItems(dayPlan).filter(({ endAt }) => endAt > instant);
  // An overlap with a hidden block would reveal that the block exists.
  const overlaps = dayPlan.overlaps.filter(
    (overlap) => overlap.endAt > instant && !overlap.items.some(isPrivateItem),
  );
  const overlappingIds = new Set(overlaps.flatMap((overlap) => overlap.items.map(({ id }) => id)));
  const dueItems = sources.plan.days
    .flatMap((otherDay) => otherDay.dueItems)
    .filter((item) => item.dueDay <= day && !isItemCompleted(item));
  const dueSuffix = sources.plan.days.some(({ hasMoreDueItems }) => hasMoreDueItems) ? '+' : '';

  const rows = [
    ...items.map((item) => createPlannerRow(item, overlappingIds.has(item.id), context)),
    ...listDueRows(dueItems, context),
  ];
  return {
    heading: sources.formatter.formatDay(day, 'short'),
    summary: joinLabels(
      overlaps.length > 0 && formatCount(overlaps.length, 'overlap'),
      dueItems.length > 0 && `${dueItems.length}${dueSuffix} due`,
    ),
    link: getPlannerLink(day),
    rows: rows.slice(0, MAX_ROW_COUNT),
    totalRowCount: rows.length,
    emptyMessage: listShownItems(dayPlan).length > 0 ? 'Nothing more today' : 'Nothing planned',
    kcal: createKcal(sources.ownerDays, context),
  };
}

function createKcal(ownerDays: PersonDay[], { day, formatter }: RowContext): TodayContent['kcal'] {
  const progress = ownerDays.find((ownerDay) => ownerDay.day === day)?.totals?.kcal;
  if (!progress) return NO_KCAL;
  const { formatNumber } = formatter;
  return {
    total: `${formatTotal(progress, formatNumber)} kcal`,
    status: describeProgress(progress, { isToday: true, formatNumber }),
    tone: progress.band ?? 'plain',
    link: `${APP_LINK_PREFIX}meals/${day}`,
  };
}
