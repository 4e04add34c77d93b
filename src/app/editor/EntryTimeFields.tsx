import { DurationRow } from '@/app/entries/DurationRow';
import { DateField, TimeField } from '@/components/common/DateTimeField';
import { FieldButton } from '@/components/common/FieldButton';
import { FormRow } from '@/components/common/FormRow';
import { Column } from '@/components/common/Stack';
import type { EntryRow } from '@/core/database/schema/entries';
import { DEFAULT_BLOCK_DURATION_MS, getDefaultBlockStart } from '@/core/entries/entry';
import { END_BEFORE_START_MESSAGE } from '@/core/entries/validateEntry';
import { toDay, toInstant, toLocalTime } from '@/core/time/days';
import { useCurrentMinute } from '@/stores/locale';

type EntryTimeFieldsProps = { entry: EntryRow; onChange: (values: Partial<EntryRow>) => void };

/** When the entry was written or, once it has a time range, when the block starts and ends. */
export function EntryTimeFields({
  entry: { day, time, startAt, durationMs },
  onChange,
}: EntryTimeFieldsProps) {
  const now = useCurrentMinute();

  if (startAt === null) {
    return (
      <Column>
        <FormRow label="Written">
          <DateField label="Date" value={day} onChange={(value) => onChange({ day: value })} />
          <TimeField label="Time" value={time} onChange={(value) => onChange({ time: value })} />
        </FormRow>
        <FormRow label="Time">
          <FieldButton
            label="Add a time range"
            onPress={() => onChange({ startAt: getDefaultBlockStart(day, now) })}
          />
        </FormRow>
      </Column>
    );
  }

  return (
    <Column>
      <InstantRow
        label="Start"
        instant={startAt}
        onChange={(instant) => onChange({ startAt: instant })}
      />
      <InstantRow
        label="End"
        instant={startAt + durationMs}
        error={durationMs > 0 ? undefined : END_BEFORE_START_MESSAGE}
        onChange={(endAt) => onChange({ durationMs: endAt - startAt })}
      />
      <DurationRow
        durationMs={durationMs}
        onRemove={() => onChange({ startAt: null, durationMs: DEFAULT_BLOCK_DURATION_MS })}
      />
    </Column>
  );
}

type InstantRowProps = {
  label: string;
  instant: number;
  error?: string;
  onChange: (instant: number) => void;
};

function InstantRow({ label, instant, error, onChange }: InstantRowProps) {
  const day = toDay(instant);
  const time = toLocalTime(instant);
  return (
    <FormRow label={label} error={error}>
      <DateField
        label={`${label} date`}
        value={day}
        onChange={(value) => onChange(toInstant(value, time))}
      />
      <TimeField
        label={`${label} time`}
        value={time}
        onChange={(value) => onChange(toInstant(day, value))}
      />
    </FormRow>
  );
}
