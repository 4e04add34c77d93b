import { FormRow } from '@/components/common/FormRow';
import { NumberField } from '@/components/common/NumberField';
import { Section } from '@/components/common/Section';
import { Column } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { getFieldError } from '@/core/errors/userError';
import type { RecipeDraft } from '@/core/recipes/recipeDrafts';

import { LinesField } from './LinesField';

export type EditorTabProps = {
  draft: RecipeDraft;
  /** What the last save threw. */
  error: unknown;
  onChange: (values: Partial<RecipeDraft>) => void;
};

type TextFieldName = 'title' | 'servings' | 'sourceUrl' | 'ingredientText' | 'stepText';

export function RecipeFields({ draft, error, onChange }: EditorTabProps) {
  const bindField = (name: TextFieldName) => ({
    value: draft[name],
    error: getFieldError(error, name),
    onChangeText: (text: string) => onChange({ [name]: text }),
  });

  return (
    <>
      <Column>
        <FormRow label="Title">
          <TextField label="Title" isFlexible {...bindField('title')} />
        </FormRow>
        <FormRow label="Servings">
          <NumberField
            label="Servings"
            placeholder="How many it makes"
            isFlexible
            {...bindField('servings')}
          />
        </FormRow>
        <FormRow label="Link">
          <TextField
            label="Link"
            placeholder="Optional"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            isFlexible
            {...bindField('sourceUrl')}
          />
        </FormRow>
      </Column>
      <Section
        title="Ingredients"
        description="Type or paste one on each line. End a line with a colon to start a group."
      >
        <LinesField
          label="Ingredients"
          placeholder={'250 g red lentils\n1½ cups stock'}
          {...bindField('ingredientText')}
        />
      </Section>
      <Section title="Steps" description="One on each line. They are numbered for you.">
        <LinesField label="Steps" {...bindField('stepText')} />
      </Section>
    </>
  );
}
