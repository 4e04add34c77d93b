import Calendar from 'lucide-react-native/icons/calendar';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { GridText } from '@/components/common/GridText';
import { Icon } from '@/components/common/Icon';
import type { TextColor } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import type { DayPlan } from '@/core/planner/plan';
import { formatCount } from '@/core/text/formatCount';
import { joinLabels } from '@/core/text/joinLabels';
import { HOUR_MS } from '@/core/time/clock';
import { toInstant, type Day } from '@/core/time/days';
import type { Formatter } from '@/core/time/formatter';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { getItemName } from '../itemLabels';
import { countEvents, countOpenDueItems, describeDayPlan } from '../planLabels';
import { toPercent } from '../timeline/gridMetrics';

/** The planned time that fills a day's load bar. */
const FULL_LOAD_MS = 10 * HOUR_MS;

const LINE_HEIGHT = 16;
const MARKER_SIZE = 13;

/** The height that a cell needs for its date, load bar and padding. */
const FRAME_HEIGHT = 52;

/** One line would only ever read "+3 more", so a cell then shows its markers instead. */
const MIN_LINE_COUNT = 2;

export function countCellLines(cellHeight: number): number {
  const lineCount = Math.floor((cellHeight - FRAME_HEIGHT) / LINE_HEIGHT);
  return lineCount < MIN_LINE_COUNT ? 0 : lineCount;
}

type Line = { id: string; text: string; color: TextColor };

function listLines(dayPlan: DayPlan, lineCount: number, { formatTime }: Formatter): Line[] {
  const dueCount = countOpenDueItems(dayPlan);
  const overlapCount = dayPlan.overlaps.length;
  const dayStartAt = toInstant(dayPlan.day);
  const overlappingIds = new Set(
    dayPlan.overlaps.flatMap(({ items }) => items.map(({ id }) => id)),
  );
  const lines = [
    ...dayPlan.eventTags.map(({ id, label }): Line => ({ id, text: label, color: 'link' })),
    ...dayPlan.items.map((item): Line => {
      const time = item.isAllDay || item.startAt < dayStartAt ? '' : `${formatTime(item.startAt)} `;
      const color = item.type === 'block' ? 'text' : 'secondaryText';
      return {
        id: item.id,
        text: time + getItemName(item),
        color: overlappingIds.has(item.id) ? 'red' : color,
      };
    }),
  ];
  const summary = joinLabels(
    overlapCount > 0 && formatCount(overlapCount, 'overlap'),
    dueCount > 0 && `${dueCount} due`,
  );
  if (summary)
    lines.unshift({ id: 'summary', text: summary, color: overlapCount > 0 ? 'red' : 'link' });
  if (lines.length <= lineCount) return lines;

  const shownLines = lines.slice(0, lineCount - 1);
  const text = `+${lines.length - shownLines.length} more`;
  return [...shownLines, { id: 'more', text, color: 'secondaryText' }];
}

type MonthCellProps = {
  dayPlan: DayPlan;
  isInMonth: boolean;
  /** How many items the cell has room to name. With 0 it shows totals only. */
  lineCount: number;
  onOpenDay: (day: Day) => void;
};

export function MonthCell({ dayPlan, isInMonth, lineCount, onOpenDay }: MonthCellProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { day, plannedMs, overlaps } = dayPlan;
  const isToday = day === locale.today;
  const hasOverlap = overlaps.length > 0;
  const isCompact = lineCount === 0;
  const loadWidth = toPercent(Math.min(plannedMs / FULL_LOAD_MS, 1));
  const dateColor = isInMonth ? 'text' : 'secondaryText';

  return (
    <Touchable
      label={`${locale.formatDay(day, 'full')}, ${describeDayPlan(dayPlan)}`}
      onPress={() => onOpenDay(day)}
      style={[styles.cell, isInMonth && styles.inMonth, isCompact && styles.compactCell]}
    >
      <View style={isCompact ? styles.compactHeader : styles.header}>
        <GridText
          variant={isInMonth ? 'labelStrong' : 'label'}
          color={isToday ? 'onPrimary' : dateColor}
          style={[styles.date, isToday && styles.today, !isCompact && styles.leadingDate]}
        >
          {locale.formatDay(day, 'dayOfMonth')}
        </GridText>
        {plannedMs > 0 && (
          <GridText color="secondaryText" numberOfLines={1}>
            {`${locale.formatNumber(plannedMs / HOUR_MS, 1)} h`}
          </GridText>
        )}
        {isCompact && (
          <View style={styles.markers}>
            {hasOverlap && <Icon icon={TriangleAlert} size={MARKER_SIZE} color="red" />}
            {countOpenDueItems(dayPlan) > 0 && (
              <Icon icon={SquareCheck} size={MARKER_SIZE} color="link" />
            )}
            {countEvents(dayPlan) > 0 && (
              <Icon icon={Calendar} size={MARKER_SIZE} color="secondaryText" />
            )}
          </View>
        )}
      </View>
      {!isCompact &&
        listLines(dayPlan, lineCount, locale).map(({ id, text, color }) => (
          <GridText key={id} color={color} numberOfLines={1}>
            {text}
          </GridText>
        ))}
      {plannedMs > 0 && (
        <View style={styles.loadTrack}>
          <View style={[styles.load, hasOverlap && styles.overlapLoad, { width: loadWidth }]} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, overflow: 'hidden', paddingTop: SPACING.small, paddingHorizontal: 8 },
  compactCell: { paddingTop: 3, paddingHorizontal: 0 },
  inMonth: { backgroundColor: colors.panel },
  header: { flexDirection: 'row', alignItems: 'center', gap: 3, marginBottom: 3 },
  compactHeader: { alignItems: 'center', gap: 2 },
  markers: { flexDirection: 'row' },
  date: { paddingVertical: 2, overflow: 'hidden', borderRadius: RADIUS },
  leadingDate: { marginRight: 'auto', flexShrink: 0 },
  today: { paddingHorizontal: 8, backgroundColor: colors.primary },
  loadTrack: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.field,
  },
  load: { height: 4, minWidth: 4, borderRadius: RADIUS, backgroundColor: colors.outline },
  overlapLoad: { backgroundColor: colors.red.mark },
}));
