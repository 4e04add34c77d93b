import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { PersonMealCounts } from '@/core/meals/deletePerson';
import type { Person } from '@/core/persons/persons';
import { formatCount } from '@/core/text/formatCount';

import { useDeletePerson, usePersonMealCounts } from './queries';

type DeletePersonDialogProps = { person: Person; onDeleted: () => void; onClose: () => void };

export function DeletePersonDialog({ person, onDeleted, onClose }: DeletePersonDialogProps) {
  const { data: counts } = usePersonMealCounts(person.id);
  const deletePerson = useDeletePerson();
  if (!counts) return null;

  function confirmDeletion() {
    deletePerson.mutate(person.id);
    onDeleted();
  }

  return (
    <ConfirmDialog
      title={`Delete ${person.name}?`}
      message={describeDeletion(counts)}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}

function describeDeletion({ exclusiveCount, sharedCount }: PersonMealCounts): string {
  const sentences = [
    exclusiveCount === 0
      ? 'No meal is deleted with them.'
      : `This also deletes ${formatCount(exclusiveCount, 'meal')} that only they have.`,
    sharedCount > 0 &&
      `They are taken off ${formatCount(sharedCount, 'shared meal')}, where the others keep their portions.`,
    'This cannot be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}
