import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/components/common/Button';
import { DateField } from '@/components/common/DateTimeField';
import { FormRow } from '@/components/common/FormRow';
import type { Day } from '@/core/time/days';

type OptionalDateRowProps = {
  label: string;
  value: Day | undefined;
  error?: string;
  onChange: (day: Day | undefined) => void;
};

export function OptionalDateRow({ label, value, error, onChange }: OptionalDateRowProps) {
  return (
    <FormRow label={label} error={error}>
      <DateField label={label} value={value ?? null} onChange={onChange} />
      {value && (
        <IconButton icon={X} label={`Clear ${label}`} onPress={() => onChange(undefined)} />
      )}
    </FormRow>
  );
}
