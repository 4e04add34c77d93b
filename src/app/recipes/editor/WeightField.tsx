import { useState } from 'react';

import { Caption } from '@/components/common/Caption';
import { FormRow } from '@/components/common/FormRow';
import { NumberField } from '@/components/common/NumberField';
import type { GramsSource } from '@/core/database/schema/recipes';
import type { IngredientWeight } from '@/core/recipes/recipe';
import { formatNumberInput, parseNumber } from '@/core/text/parseNumber';
import { useLocale } from '@/stores/locale';

const HINTS: Record<GramsSource | 'unknown', string> = {
  weight: 'The weight that the recipe gives.',
  estimate: 'An estimate. Change it if you know better.',
  user: 'The weight that you entered.',
  unknown: 'How many grams is this, for the whole recipe?',
};

type WeightFieldProps = {
  weight: IngredientWeight | null;
  onChange: (weight: IngredientWeight | null) => void;
};

export function WeightField({ weight, onChange }: WeightFieldProps) {
  const { decimalSeparator } = useLocale();
  const [text, setText] = useState(
    formatNumberInput(weight && Number(weight.grams.toFixed(1)), decimalSeparator),
  );

  function changeText(nextText: string) {
    setText(nextText);
    const parsed = parseNumber(nextText, decimalSeparator);
    const isValid = parsed.status === 'valid' && parsed.value > 0;
    onChange(isValid ? { grams: parsed.value, source: 'user' } : null);
  }

  return (
    <>
      <FormRow label="Weight">
        <NumberField
          label="Weight"
          suffix="g"
          autoFocus={weight === null}
          value={text}
          error={text.trim() !== '' && weight === null ? 'Enter more than 0.' : undefined}
          isFlexible
          onChangeText={changeText}
        />
      </FormRow>
      <Caption>{HINTS[weight?.source ?? 'unknown']}</Caption>
    </>
  );
}
