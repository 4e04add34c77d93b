import type { DaySpan } from '@/core/time/days';

import { OptionalDateRow } from './OptionalDateRow';

type DayRangeFieldsProps = {
  /** Names the date field that the range applies to. */
  label?: string;
  value: Partial<DaySpan>;
  onChange: (range: Partial<DaySpan>) => void;
};

export function DayRangeFields({
  label,
  value: { firstDay, lastDay },
  onChange,
}: DayRangeFieldsProps) {
  const isReversed = firstDay !== undefined && lastDay !== undefined && lastDay < firstDay;
  return (
    <>
      <OptionalDateRow
        label={label ? `${label} from` : 'From'}
        value={firstDay}
        onChange={(day) => onChange({ firstDay: day, lastDay })}
      />
      <OptionalDateRow
        label={label ? `${label} to` : 'To'}
        value={lastDay}
        error={isReversed ? 'This is before the first date.' : undefined}
        onChange={(day) => onChange({ firstDay, lastDay: day })}
      />
    </>
  );
}
