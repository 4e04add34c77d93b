import { Caption } from '@/components/common/Caption';
import { FormRow } from '@/components/common/FormRow';
import { Panel } from '@/components/common/Panel';
import { Select } from '@/components/common/Select';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { getFieldError } from '@/core/errors/userError';
import { FIELD_TYPE_LABELS, FIELD_TYPES } from '@/core/tables/formatCell';
import { getInputName, toFieldKey } from '@/core/tables/normalizeTable';
import type { Field } from '@/core/tables/tables';

import { ChoiceList } from './ChoiceList';
import { ItemButtons } from './ItemButtons';
import { replaceItem } from './listEdits';

type FieldPanelProps = {
  field: Field;
  /** The field as it was when the editor opened. Undefined for an added field. */
  initialField: Field | undefined;
  fields: Field[];
  error: unknown;
  onChange: (fields: Field[]) => void;
};

const TYPE_OPTIONS = FIELD_TYPES.map((type) => ({ value: type, label: FIELD_TYPE_LABELS[type] }));

export function FieldPanel({ field, initialField, fields, error, onChange }: FieldPanelProps) {
  const title = `Field ${fields.indexOf(field) + 1}`;
  const updateField = (values: Partial<Field>) =>
    onChange(replaceItem(fields, { ...field, ...values }));
  const getInputProps = (input: 'label' | 'unit' | 'key') => ({
    value: field[input],
    error: getFieldError(error, getInputName(field.id, input)),
    isFlexible: true,
    onChangeText: (text: string) => updateField({ [input]: text }),
  });

  return (
    <Panel role="group" aria-label={title}>
      <Row>
        <Text variant="labelStrong" isFlexible>
          {title}
        </Text>
        <ItemButtons name={field.label || title} item={field} items={fields} onChange={onChange} />
      </Row>
      <FormRow label="Name">
        <TextField label="Field name" autoFocus={!initialField} {...getInputProps('label')} />
      </FormRow>
      <FormRow label="Type">
        <Select
          label="Type"
          options={TYPE_OPTIONS}
          value={field.type}
          onChange={(type) => updateField({ type })}
        />
      </FormRow>
      {field.type === 'number' && (
        <FormRow label="Unit">
          <TextField
            label="Unit"
            placeholder="Such as kg, h or €"
            autoCapitalize="none"
            {...getInputProps('unit')}
          />
        </FormRow>
      )}
      <FormRow label="Key">
        <TextField
          label="Key"
          placeholder={toFieldKey(field.label) || 'For links and automations'}
          autoCapitalize="none"
          autoCorrect={false}
          {...getInputProps('key')}
        />
      </FormRow>
      {field.type === 'choice' && (
        <>
          <Caption>
            {initialField?.key && initialField.type !== 'choice'
              ? 'Choices | The values so far are added when you save'
              : 'Choices'}
          </Caption>
          <ChoiceList
            choices={field.choices}
            error={getFieldError(error, getInputName(field.id, 'choices'))}
            onChange={(choices) => updateField({ choices })}
          />
        </>
      )}
    </Panel>
  );
}
