import { StyleSheet, View } from 'react-native';

import { Hexagon } from '@/components/art/Hexagon';
import { Column, Row } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import { chunkArray } from '@/core/collections/arrays';
import { addDays, DAYS_PER_WEEK, getWeekStart, listDays, type Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';
import { useColors } from '@/stores/theme';

/** Six weeks always include the next run of a monthly routine. */
export const CALENDAR_DAY_COUNT = 6 * DAYS_PER_WEEK;

const MARKER_SIZE = 27;

/** Marks `runDays` from this week on. It is decorative: the runs must also be given as text. */
export function RunCalendar({ runDays }: { runDays: readonly Day[] }) {
  const { today, firstWeekday, formatDay } = useLocale();
  const firstDay = getWeekStart(today, firstWeekday);
  const lastDay = addDays(firstDay, CALENDAR_DAY_COUNT - 1);
  return (
    <Column aria-hidden gap="none">
      <CalendarText variant="smallStrong">
        {`${formatDay(firstDay, 'dayAndMonth')} – ${formatDay(lastDay, 'dayAndMonth')}`}
      </CalendarText>
      <Row gap="none">
        {listDays(firstDay, DAYS_PER_WEEK).map((day) => (
          <View key={day} style={styles.cell}>
            <CalendarText color="secondaryText">
              {formatDay(day, 'weekday').slice(0, 2)}
            </CalendarText>
          </View>
        ))}
      </Row>
      {chunkArray(listDays(firstDay, CALENDAR_DAY_COUNT), DAYS_PER_WEEK).map((week) => (
        <Row key={week[0]} gap="none">
          {week.map((day) => (
            <DayCell key={day} day={day} runIndex={runDays.indexOf(day)} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** `runIndex` is 0 for the next run, and -1 for a day without one. */
function DayCell({ day, runIndex }: { day: Day; runIndex: number }) {
  const colors = useColors();
  const { today, formatNumber } = useLocale();
  const hasRun = runIndex >= 0;
  const isNextRun = runIndex === 0;
  const plainColor = hasRun ? 'text' : 'secondaryText';
  return (
    <View style={styles.cell}>
      {hasRun && (
        <View style={styles.marker}>
          <Hexagon
            size={MARKER_SIZE}
            fill={isNextRun ? colors.primary : colors.hairline}
            stroke={colors.outline}
          />
        </View>
      )}
      <CalendarText
        variant={hasRun ? 'smallStrong' : 'small'}
        color={isNextRun ? 'onPrimary' : plainColor}
        style={day === today && styles.today}
      >
        {formatNumber(Number(day.slice(-2)))}
      </CalendarText>
    </View>
  );
}

function CalendarText(props: TextProps) {
  return <Text variant="small" isCentered maxFontSizeMultiplier={1.2} {...props} />;
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: MARKER_SIZE + 3, alignItems: 'center', justifyContent: 'center' },
  marker: { position: 'absolute' },
  today: { textDecorationLine: 'underline' },
});
