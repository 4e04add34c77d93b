import { useState } from 'react';

import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { listWeekDays, type Day } from '@/core/time/days';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { WeekStepper } from './WeekStepper';

type DayPickerProps = {
  /** Its week is shown first. */
  initialDay: Day;
  /** In ascending order. They can lie in several weeks. */
  selectedDays: readonly Day[];
  isSingleChoice?: boolean;
  onChange: (days: Day[]) => void;
};

export function DayPicker({ initialDay, selectedDays, isSingleChoice, onChange }: DayPickerProps) {
  const styles = useStyles();
  const { firstWeekday, formatDay } = useLocale();
  const [shownDay, setShownDay] = useState(initialDay);

  function toggleDay(day: Day) {
    if (isSingleChoice) onChange([day]);
    else if (selectedDays.includes(day)) onChange(selectedDays.filter((other) => other !== day));
    else onChange([...selectedDays, day].sort());
  }

  return (
    <Column>
      <Row>
        <WeekStepper label="Week" day={shownDay} onChange={setShownDay} />
      </Row>
      <Row role={isSingleChoice ? 'radiogroup' : 'group'} aria-label="Days">
        {listWeekDays(shownDay, firstWeekday).map((day) => {
          const isSelected = selectedDays.includes(day);
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={day}
              role={isSingleChoice ? 'radio' : 'checkbox'}
              label={formatDay(day, 'full')}
              aria-checked={isSelected}
              onPress={() => toggleDay(day)}
              style={[styles.day, isSelected && styles.selected]}
            >
              <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {formatDay(day, 'weekday')}
              </Text>
              <Text variant="heading" color={color} maxFontSizeMultiplier={1.5}>
                {formatDay(day, 'dayOfMonth')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: 8, backgroundColor: colors.panel },
  selected: { backgroundColor: colors.primary },
}));
