import { findTagByLabel, type TagUsage } from '@/core/tagTree/tagUsage';
import { showToast } from '@/stores/toast';

import { TagNameDialog } from './TagNameDialog';
import { useCreateTag } from '../queries';

type NewTagDialogProps = { tags: readonly TagUsage[]; initialText: string; onClose: () => void };

export function NewTagDialog({ tags, initialText, onClose }: NewTagDialogProps) {
  const createTag = useCreateTag();

  function confirmCreation() {
    onClose();
    showToast({ message: 'Tag created' });
  }

  return (
    <TagNameDialog
      title="New tag"
      initialText={initialText}
      submitLabel="Create"
      findError={(label) => (findTagByLabel(tags, label) ? 'You already have this tag.' : null)}
      onSubmit={(label) => createTag.mutate(label, { onSuccess: confirmCreation })}
      onClose={onClose}
    />
  );
}
