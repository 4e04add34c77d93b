import { FormRow } from '@/components/common/FormRow';
import { NumberField } from '@/components/common/NumberField';
import { Column } from '@/components/common/Stack';
import { getFieldError } from '@/core/errors/userError';
import { NUTRIENT_LABELS, NUTRIENT_UNITS, NUTRIENTS } from '@/core/nutrition/nutrition';
import type { NutritionInput } from '@/core/nutrition/nutritionInput';

type NutritionFieldsProps = {
  value: NutritionInput;
  onChange: (value: NutritionInput) => void;
  /** What the last save threw. It is shown beside the nutrient that it names. */
  error?: unknown;
  /** What an empty field means. */
  placeholder?: string;
};

/** Four optional number fields. Read them with `parseNutritionInput`. */
export function NutritionFields({
  value,
  onChange,
  error,
  placeholder = 'Unknown',
}: NutritionFieldsProps) {
  return (
    <Column>
      {NUTRIENTS.map((nutrient) => (
        <FormRow key={nutrient} label={NUTRIENT_LABELS[nutrient]}>
          <NumberField
            label={NUTRIENT_LABELS[nutrient]}
            suffix={NUTRIENT_UNITS[nutrient]}
            placeholder={placeholder}
            value={value[nutrient]}
            error={getFieldError(error, nutrient)}
            isFlexible
            onChangeText={(text) => onChange({ ...value, [nutrient]: text })}
          />
        </FormRow>
      ))}
    </Column>
  );
}
