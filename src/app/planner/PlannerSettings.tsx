import { FormRow } from '@/components/common/FormRow';
import { Section } from '@/components/common/Section';
import { Select, type Option } from '@/components/common/Select';
import { getWeekday, listWeekDays, type Weekday } from '@/core/time/days';
import { useLocale, useLocalePreferences } from '@/stores/locale';

const MONDAY = 1;

function setFirstWeekday(firstWeekday: Weekday | null): void {
  useLocalePreferences.setState({ firstWeekday });
}

export function PlannerSettings() {
  const { today, formatDay } = useLocale();
  const firstWeekday = useLocalePreferences((preferences) => preferences.firstWeekday);
  const options: Option<Weekday | null>[] = [
    { value: null, label: 'Same as this device' },
    ...listWeekDays(today, MONDAY).map((day) => ({
      value: getWeekday(day),
      label: formatDay(day, 'longWeekday'),
    })),
  ];

  return (
    <Section title="Planner">
      <FormRow label="Week starts">
        <Select
          label="Week starts"
          options={options}
          value={firstWeekday}
          onChange={setFirstWeekday}
        />
      </FormRow>
    </Section>
  );
}
