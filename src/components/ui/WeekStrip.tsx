import { Hexagon } from '@/components/art/Hexagon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palettes';
import type { Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';
import { createThemedStyles, useColors } from '@/stores/theme';

export type WeekStripDay = {
  day: Day;
  marker: Tone | 'filled' | 'empty';
  /** What `marker` means, for screen readers. */
  description: string;
};

type WeekStripProps = {
  days: readonly WeekStripDay[];
  selectedDay: Day;
  onSelect: (day: Day) => void;
};

export function WeekStrip({ days, selectedDay, onSelect }: WeekStripProps) {
  const styles = useStyles();
  const { formatDay } = useLocale();
  return (
    <Row role="tablist" aria-label="Days of the week">
      {days.map(({ day, marker, description }) => (
        <Touchable
          key={day}
          role="tab"
          label={`${formatDay(day, 'full')}, ${description}`}
          aria-selected={day === selectedDay}
          onPress={() => onSelect(day)}
          style={[styles.day, day === selectedDay && styles.selected]}
        >
          <Text variant="small" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {formatDay(day, 'weekday')}
          </Text>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {formatDay(day, 'dayOfMonth')}
          </Text>
          <DayMarker marker={marker} />
        </Touchable>
      ))}
    </Row>
  );
}

function DayMarker({ marker }: Pick<WeekStripDay, 'marker'>) {
  const colors = useColors();
  if (marker === 'empty') return <Hexagon size={10} fill="none" stroke={colors.hairline} />;
  return <Hexagon size={10} fill={marker === 'filled' ? colors.outline : colors[marker].mark} />;
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.small,
    paddingBottom: 7,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.outline, backgroundColor: colors.field },
}));
