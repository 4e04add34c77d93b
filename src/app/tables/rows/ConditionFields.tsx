import { FormRow } from '@/components/common/FormRow';
import { Select } from '@/components/common/Select';
import { TextField } from '@/components/common/TextField';
import type { ConditionInput } from '@/core/tables/filterInput';
import { listCategories } from '@/core/tables/formatCell';
import type { Field } from '@/core/tables/tables';

import { DayRangeFields } from '../controls/DayRangeFields';
import { SignedNumberField } from '../controls/SignedNumberField';

type ConditionFieldsProps = {
  field: Field;
  value: ConditionInput;
  onChange: (value: ConditionInput) => void;
};

const MAX_QUERY_LENGTH = 200;

export function ConditionFields({ field, value, onChange }: ConditionFieldsProps) {
  const { label, type } = field;
  const { min, max } = value;
  const options = listCategories(field).map((category) => ({
    value: category.id,
    label: category.label,
  }));

  if (type === 'date') {
    return (
      <DayRangeFields
        label={label}
        value={{ firstDay: min, lastDay: max }}
        onChange={({ firstDay, lastDay }) => onChange({ min: firstDay, max: lastDay })}
      />
    );
  }
  return (
    <FormRow label={label}>
      {type === 'text' && (
        <TextField
          label={`${label} contains`}
          placeholder="Contains"
          value={value.contains ?? ''}
          maxLength={MAX_QUERY_LENGTH}
          isFlexible
          onChangeText={(contains) => onChange({ contains })}
        />
      )}
      {type === 'number' && (
        <>
          <SignedNumberField
            label={`${label} at least`}
            placeholder="At least"
            value={min ?? ''}
            onChangeText={(text) => onChange({ min: text, max })}
          />
          <SignedNumberField
            label={`${label} at most`}
            placeholder="At most"
            value={max ?? ''}
            onChangeText={(text) => onChange({ min, max: text })}
          />
        </>
      )}
      {options.length > 0 && (
        <Select
          label={label}
          options={[{ value: undefined, label: 'Any' }, ...options]}
          value={value.equals}
          onChange={(equals) => onChange({ equals })}
        />
      )}
    </FormRow>
  );
}
