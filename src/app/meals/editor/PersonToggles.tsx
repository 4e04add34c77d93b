import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { PersonDialog } from '@/app/persons/PersonDialog';
import { Button, IconButton } from '@/components/common/Button';
import { FormRow } from '@/components/common/FormRow';
import { Row } from '@/components/common/Stack';
import { getIds } from '@/core/collections/arrays';
import type { Person } from '@/core/persons/persons';
import { showToast } from '@/stores/toast';

type PersonTogglesProps = {
  persons: readonly Person[];
  selectedIds: readonly string[];
  onChange: (personIds: string[]) => void;
};

export function PersonToggles({ persons, selectedIds, onChange }: PersonTogglesProps) {
  const [openDialog, setOpenDialog] = useState<'newPerson' | 'owner' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const [owner] = persons;
  const isEveryoneSelected = persons.every(({ id }) => selectedIds.includes(id));
  const isMissingTargets = persons.every(({ targets }) =>
    Object.values(targets).every((target) => target === 0),
  );

  function togglePerson(personId: string) {
    if (!selectedIds.includes(personId)) onChange([...selectedIds, personId]);
    else if (selectedIds.length > 1) onChange(selectedIds.filter((id) => id !== personId));
    else showToast({ message: 'A meal needs a person. Choose another one first.' });
  }

  return (
    <FormRow label="For">
      <Row role="group" aria-label="Persons" isFlexible isWrapping>
        {persons.length > 2 && (
          <PersonToggle
            label="Everyone"
            isSelected={isEveryoneSelected}
            onPress={() => onChange(isEveryoneSelected ? selectedIds.slice(0, 1) : getIds(persons))}
          />
        )}
        {persons.map(({ id, name }) => (
          <PersonToggle
            key={id}
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => togglePerson(id)}
          />
        ))}
        <IconButton icon={UserPlus} label="Add person" onPress={() => setOpenDialog('newPerson')} />
        {isMissingTargets && (
          <Button
            label="Set targets"
            icon={Target}
            variant="plain"
            onPress={() => setOpenDialog('owner')}
          />
        )}
      </Row>
      {openDialog === 'owner' && <PersonDialog person={owner} onClose={closeDialog} />}
      {openDialog === 'newPerson' && <PersonDialog onSaved={togglePerson} onClose={closeDialog} />}
    </FormRow>
  );
}

type PersonToggleProps = { label: string; isSelected: boolean; onPress: () => void };

function PersonToggle({ isSelected, ...props }: PersonToggleProps) {
  return (
    <Button
      {...props}
      role="checkbox"
      aria-checked={isSelected}
      icon={isSelected ? Check : undefined}
      isActive={isSelected}
    />
  );
}
