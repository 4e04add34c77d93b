import { FieldError } from '@/components/common/FieldError';
import { FormRow } from '@/components/common/FormRow';
import { NumberField } from '@/components/common/NumberField';
import { Column } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { NutritionFields } from '@/components/ui/NutritionFields';
import { getFieldError, UserError } from '@/core/errors/userError';
import type { FoodInput } from '@/core/foods/foodInput';

import { FoodCredits } from './FoodCredits';
import { PortionFields } from './PortionFields';

type FoodFieldsProps = {
  value: FoodInput;
  onChange: (value: FoodInput) => void;
  /** What the last save threw. It is shown beside the field that it names. */
  error: unknown;
};

export function FoodFields({ value, onChange, error }: FoodFieldsProps) {
  function getFieldProps(field: 'name' | 'brand' | 'barcode' | 'basisGrams') {
    return {
      value: value[field],
      error: getFieldError(error, field),
      isFlexible: true,
      onChangeText: (text: string) => onChange({ ...value, [field]: text }),
    };
  }

  return (
    <Column gap="large">
      <Column>
        <FormRow label="Name">
          <TextField label="Name" {...getFieldProps('name')} />
        </FormRow>
        <FormRow label="Brand">
          <TextField label="Brand" placeholder="Optional" {...getFieldProps('brand')} />
        </FormRow>
        <FormRow label="Barcode">
          <TextField
            label="Barcode"
            placeholder="Optional"
            inputMode="numeric"
            {...getFieldProps('barcode')}
          />
        </FormRow>
      </Column>
      <Column>
        <FormRow label="Values per">
          <NumberField label="Values per" suffix="g or ml" {...getFieldProps('basisGrams')} />
        </FormRow>
        <NutritionFields
          value={value.nutrition}
          error={error}
          onChange={(nutrition) => onChange({ ...value, nutrition })}
        />
      </Column>
      <PortionFields
        value={value.portions}
        error={error}
        onChange={(portions) => onChange({ ...value, portions })}
      />
      <FoodCredits foods={[value]} />
    </Column>
  );
}

/** Goes beside the Save button, because the invalid field may be scrolled out of view. */
export function InvalidFieldNotice({ error }: { error: unknown }) {
  const isFieldError = error instanceof UserError && error.field !== undefined;
  return <FieldError message={isFieldError ? 'Not saved. Check the marked field.' : undefined} />;
}
