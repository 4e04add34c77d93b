import { useState } from 'react';

import { FormRow } from '@/components/common/FormRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Select } from '@/components/common/Select';
import { TextField } from '@/components/common/TextField';
import type { CellValue } from '@/core/database/schema/customTables';
import { listCategories } from '@/core/tables/formatCell';
import type { Field } from '@/core/tables/tables';
import { formatNumberInput, parseNumber } from '@/core/text/parseNumber';
import { isValidDay } from '@/core/time/days';
import { useLocale } from '@/stores/locale';

import { OptionalDateRow } from '../controls/OptionalDateRow';
import { SignedNumberField } from '../controls/SignedNumberField';

type CellInputProps = {
  field: Field;
  value: CellValue | null;
  autoFocus: boolean;
  onChange: (value: CellValue | null) => void;
};

/** The form row for one value, with the control that fits the field's type. */
export function CellInput(props: CellInputProps) {
  const { field, value, autoFocus, onChange } = props;
  const { label, type } = field;
  const text = String(value ?? '');
  const [isMultiline] = useState(text.includes('\n'));
  const options = listCategories(field).map((category) => ({
    value: category.id,
    label: category.label,
  }));

  if (type === 'date') {
    return (
      <OptionalDateRow
        label={label}
        value={isValidDay(text) ? text : undefined}
        onChange={(day) => onChange(day ?? null)}
      />
    );
  }
  return (
    <FormRow label={label}>
      {type === 'number' && <NumberInput {...props} />}
      {type === 'text' && (
        <TextField
          label={label}
          value={text}
          // An imported text can have line breaks, which a single-line input would drop.
          multiline={isMultiline}
          autoFocus={autoFocus}
          isFlexible
          onChangeText={(input) => onChange(input || null)}
        />
      )}
      {type === 'boolean' && (
        <SegmentedControl
          label={label}
          options={options}
          value={value}
          onChange={(answer) => onChange(answer === value ? null : answer)}
        />
      )}
      {type === 'choice' && (
        <Select
          label={label}
          placeholder="Choose"
          options={value === null ? options : [...options, { value: null, label: 'Leave blank' }]}
          value={value}
          onChange={onChange}
        />
      )}
    </FormRow>
  );
}

function NumberInput({ field, value, autoFocus, onChange }: CellInputProps) {
  const { decimalSeparator } = useLocale();
  const [text, setText] = useState(
    typeof value === 'string' ? value : formatNumberInput(value, decimalSeparator),
  );

  // Invalid text goes into the draft too, so that it is kept and Save refuses it.
  function changeText(input: string) {
    const parsed = parseNumber(input, decimalSeparator);
    setText(input);
    onChange(parsed.status === 'valid' ? parsed.value : input.trim() || null);
  }

  return (
    <SignedNumberField
      label={field.label}
      value={text}
      suffix={field.unit}
      autoFocus={autoFocus}
      onChangeText={changeText}
    />
  );
}
