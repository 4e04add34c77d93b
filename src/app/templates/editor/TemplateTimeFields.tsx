import { DurationRow } from '@/app/entries/DurationRow';
import { TimeField } from '@/components/common/DateTimeField';
import { FieldButton } from '@/components/common/FieldButton';
import { FormRow } from '@/components/common/FormRow';
import type { EntryRow } from '@/core/database/schema/entries';
import { toInstant, type LocalTime } from '@/core/time/days';
import { addToLocalTime, getDurationUntil } from '@/core/time/localTimes';

const DEFAULT_START_TIME = '09:00';

type TemplateTimeFieldsProps = { entry: EntryRow; onChange: (values: Partial<EntryRow>) => void };

/** The time range of a template, which has times but no date. */
export function TemplateTimeFields({ entry, onChange }: TemplateTimeFieldsProps) {
  const { day, time, startAt, durationMs } = entry;
  const setStartTime = (value: LocalTime) =>
    onChange({ time: value, startAt: toInstant(day, value) });

  if (startAt === null) {
    return (
      <FormRow label="Time">
        <FieldButton label="Add a time range" onPress={() => setStartTime(DEFAULT_START_TIME)} />
      </FormRow>
    );
  }
  return (
    <>
      <FormRow label="Time">
        <TimeField label="Start time" value={time} onChange={setStartTime} />
        <TimeField
          label="End time"
          value={addToLocalTime(time, durationMs)}
          onChange={(endTime) => onChange({ durationMs: getDurationUntil(time, endTime) })}
        />
      </FormRow>
      <DurationRow durationMs={durationMs} onRemove={() => onChange({ startAt: null })} />
    </>
  );
}
