import Plus from 'lucide-react-native/icons/plus';

import { useServices } from '@/app/data/services';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Row } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import type { Choice } from '@/core/tables/tables';

import { ItemButtons } from './ItemButtons';
import { replaceItem } from './listEdits';

type ChoiceListProps = { choices: Choice[]; error?: string; onChange: (choices: Choice[]) => void };

export function ChoiceList({ choices, error, onChange }: ChoiceListProps) {
  const { generateId } = useServices();
  const addChoice = () => onChange([...choices, { id: generateId(), label: '' }]);
  return (
    <>
      {choices.map((choice, index) => (
        <Row key={choice.id}>
          <TextField
            label={`Choice ${index + 1}`}
            placeholder={`Choice ${index + 1}`}
            value={choice.label}
            autoFocus={choice.label === ''}
            isFlexible
            onChangeText={(label) => onChange(replaceItem(choices, { ...choice, label }))}
            onSubmitEditing={
              choice === choices.at(-1) && choice.label !== '' ? addChoice : undefined
            }
          />
          <ItemButtons
            name={choice.label || `choice ${index + 1}`}
            item={choice}
            items={choices}
            onChange={onChange}
          />
        </Row>
      ))}
      <FieldError message={error} />
      <Row>
        <Button label="Add choice" icon={Plus} variant="plain" onPress={addChoice} />
      </Row>
    </>
  );
}
