import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useServices } from '@/app/data/services';
import { Button, IconButton } from '@/components/common/Button';
import { NumberField } from '@/components/common/NumberField';
import { Section } from '@/components/common/Section';
import { Column, Row } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { getFieldError } from '@/core/errors/userError';
import type { PortionInput } from '@/core/foods/foodInput';
import { getPortionField, MAX_PORTION_COUNT } from '@/core/foods/validateFood';

type PortionFieldsProps = {
  value: PortionInput[];
  onChange: (value: PortionInput[]) => void;
  error: unknown;
};

export function PortionFields({ value: portions, onChange, error }: PortionFieldsProps) {
  const { generateId } = useServices();

  function updatePortion(portionId: string, values: Partial<PortionInput>) {
    onChange(
      portions.map((portion) => (portion.id === portionId ? { ...portion, ...values } : portion)),
    );
  }

  return (
    <Section title="Portions" description="Weigh one egg or slice now, and count them later.">
      {portions.map(({ id, name, grams }, index) => (
        <Row key={id} style={styles.row}>
          <TextField
            label={`Portion ${index + 1} name`}
            placeholder="egg, slice, cup"
            value={name}
            error={getFieldError(error, getPortionField(id, 'name'))}
            autoCapitalize="none"
            autoFocus={name === ''}
            isFlexible
            onChangeText={(text) => updatePortion(id, { name: text })}
          />
          <Column style={styles.weight}>
            <NumberField
              label={`Portion ${index + 1} weight`}
              placeholder="Weight"
              suffix="g"
              value={grams}
              error={getFieldError(error, getPortionField(id, 'grams'))}
              onChangeText={(text) => updatePortion(id, { grams: text })}
            />
          </Column>
          <IconButton
            icon={X}
            label={`Remove portion ${index + 1}`}
            onPress={() => onChange(portions.filter((portion) => portion.id !== id))}
          />
        </Row>
      ))}
      {portions.length < MAX_PORTION_COUNT && (
        <Button
          label="Add portion"
          icon={Plus}
          onPress={() => onChange([...portions, { id: generateId(), name: '', grams: '' }])}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, weight: { width: '32%' } });
