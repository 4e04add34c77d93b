import { TimeField } from '@/components/common/DateTimeField';
import { FieldError } from '@/components/common/FieldError';
import { FormRow } from '@/components/common/FormRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { Option } from '@/components/common/Select';
import { Column, Row } from '@/components/common/Stack';
import type { Frequency } from '@/core/database/schema/routines';
import { hasWeekday, toggleWeekday, type Schedule } from '@/core/routines/schedule';
import { getWeekday, listWeekDays } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { DayToggle } from './DayToggle';
import { MonthDayField } from './MonthDayField';

const FREQUENCY_OPTIONS: Option<Frequency>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

type ScheduleFieldsProps = {
  schedule: Schedule;
  weekdaysError: string | undefined;
  onChange: (values: Partial<Schedule>) => void;
};

export function ScheduleFields({ schedule, weekdaysError, onChange }: ScheduleFieldsProps) {
  const { today, firstWeekday, formatDay } = useLocale();
  const { frequency, time, weekdays, monthDay } = schedule;
  return (
    <Column>
      <SegmentedControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={(value) => onChange({ frequency: value })}
      />
      {frequency === 'weekly' && (
        <Row role="group" aria-label="Weekdays">
          {listWeekDays(today, firstWeekday).map((day) => (
            <DayToggle
              key={day}
              role="checkbox"
              label={formatDay(day, 'longWeekday')}
              text={formatDay(day, 'weekday')}
              isSelected={hasWeekday(schedule, getWeekday(day))}
              onPress={() => onChange({ weekdays: toggleWeekday(weekdays, getWeekday(day)) })}
            />
          ))}
        </Row>
      )}
      <FieldError message={weekdaysError} />
      {frequency === 'monthly' && (
        <MonthDayField value={monthDay} onChange={(value) => onChange({ monthDay: value })} />
      )}
      <FormRow label="Time">
        <TimeField label="Time" value={time} onChange={(value) => onChange({ time: value })} />
      </FormRow>
    </Column>
  );
}
