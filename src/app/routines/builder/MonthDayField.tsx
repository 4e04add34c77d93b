import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { FieldButton } from '@/components/common/FieldButton';
import { FormRow } from '@/components/common/FormRow';
import { Column, Row } from '@/components/common/Stack';
import { SPACING } from '@/constants/layout';
import { chunkArray } from '@/core/collections/arrays';
import { formatMonthDay } from '@/core/routines/describeSchedule';
import { LAST_MONTH_DAY } from '@/core/routines/schedule';
import { DAYS_PER_WEEK } from '@/core/time/days';

import { DayToggle } from './DayToggle';

const LABEL = 'Day of the month';

const MONTH_DAY_ROWS = chunkArray(
  Array.from({ length: LAST_MONTH_DAY }, (_, index) => index + 1),
  DAYS_PER_WEEK,
);

const LAST_DAY_COLUMN_COUNT = 5;

type MonthDayFieldProps = { value: number; onChange: (monthDay: number) => void };

export function MonthDayField({ value, onChange }: MonthDayFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function renderDay(monthDay: number) {
    const isLast = monthDay === LAST_MONTH_DAY;
    const text = isLast ? `${monthDay}, or the last day` : String(monthDay);
    return (
      <DayToggle
        key={monthDay}
        role="radio"
        label={text}
        text={text}
        isSelected={monthDay === value}
        onPress={() => {
          setIsOpen(false);
          onChange(monthDay);
        }}
        style={isLast && styles.lastDay}
      />
    );
  }

  return (
    <FormRow label="Day">
      <FieldButton
        label={LABEL}
        value={`On ${formatMonthDay(value)}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={LABEL} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={LABEL}>
            {MONTH_DAY_ROWS.map((row, rowIndex) => (
              <Row key={rowIndex}>{row.map(renderDay)}</Row>
            ))}
          </Column>
          <Caption>In a month without that day, the routine runs on the last day.</Caption>
        </Dialog>
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  // The padding stands for the gaps between the columns that it spans.
  lastDay: {
    flex: LAST_DAY_COLUMN_COUNT,
    paddingHorizontal: ((LAST_DAY_COLUMN_COUNT - 1) * SPACING.small) / 2,
  },
});
