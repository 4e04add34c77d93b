import { useSaveTag } from '@/app/tags/queries';
import { findTagByLabel, type TagUsage } from '@/core/tagTree/tagUsage';
import { showToast } from '@/stores/toast';

import { TagNameDialog } from './TagNameDialog';

type NewTagDialogProps = { tags: readonly TagUsage[]; initialText: string; onClose: () => void };

export function NewTagDialog({ tags, initialText, onClose }: NewTagDialogProps) {
  const saveTag = useSaveTag();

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
      onSubmit={(label) => saveTag.mutate({ label }, { onSuccess: confirmCreation })}
      onClose={onClose}
    />
  );
}
