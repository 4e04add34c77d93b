import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { Button, IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { FormDialog } from '@/components/common/FormDialog';
import { FormRow } from '@/components/common/FormRow';
import { TextField } from '@/components/common/TextField';
import { NutritionFields } from '@/components/ui/NutritionFields';
import { getFieldError } from '@/core/errors/userError';
import { mapNutrients } from '@/core/nutrition/nutrition';
import { formatNutritionInput } from '@/core/nutrition/nutritionInput';
import { NO_TARGETS, OWNER_PERSON_ID, type Person, type Targets } from '@/core/persons/persons';
import { useLocale } from '@/stores/locale';

import { DeletePersonDialog } from './DeletePersonDialog';
import { useSavePerson } from './queries';

type PersonDialogProps = {
  /** Omit it to add a person. */
  person?: Person;
  onSaved?: (personId: string) => void;
  onClose: () => void;
};

export function PersonDialog({ person, onSaved, onClose }: PersonDialogProps) {
  const { generateId } = useServices();
  const { decimalSeparator } = useLocale();
  const savePerson = useSavePerson();
  const [initialInput] = useState({
    name: person?.name ?? '',
    targets: formatTargetInput(person?.targets ?? NO_TARGETS, decimalSeparator),
  });
  const [input, setInput] = useState(initialInput);
  const [isDeleting, setIsDeleting] = useState(false);

  function submitPerson() {
    const id = person?.id ?? generateId();
    function handleSuccess() {
      onClose();
      onSaved?.(id);
    }
    savePerson.mutate({ id, ...input }, { onSuccess: handleSuccess });
  }

  return (
    <FormDialog
      hasChanges={input !== initialInput}
      title={person ? 'Name and targets' : 'New person'}
      onClose={onClose}
      actions={
        <>
          {person && person.id !== OWNER_PERSON_ID && (
            <IconButton icon={Trash} label="Delete person" onPress={() => setIsDeleting(true)} />
          )}
          <Button
            label="Save person"
            variant="primary"
            isFlexible
            isDisabled={savePerson.isPending}
            onPress={submitPerson}
          />
        </>
      }
    >
      <FormRow label="Name">
        <TextField
          label="Name"
          autoFocus={!person}
          autoCapitalize="words"
          value={input.name}
          error={getFieldError(savePerson.error, 'name')}
          isFlexible
          onChangeText={(name) => setInput({ ...input, name })}
          onSubmitEditing={submitPerson}
        />
      </FormRow>
      <Caption>Daily targets. Leave any of them empty.</Caption>
      <NutritionFields
        value={input.targets}
        placeholder="No target"
        error={savePerson.error}
        onChange={(targets) => setInput({ ...input, targets })}
      />
      {person && isDeleting && (
        <DeletePersonDialog
          person={person}
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormDialog>
  );
}

function formatTargetInput(targets: Targets, decimalSeparator: string) {
  const values = mapNutrients((nutrient) => (targets[nutrient] === 0 ? null : targets[nutrient]));
  return formatNutritionInput(values, decimalSeparator);
}
