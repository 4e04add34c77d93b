import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { EventDateDialog } from '@/app/tags/EventDateChip';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { findRenameError } from '@/core/tags/rewriteTags';
import { getMovedLabel, listMergeTargets, listMoveTargets } from '@/core/tagTree/tagTargets';
import { findTagByLabel, type TagUsage } from '@/core/tagTree/tagUsage';

import { NewTagDialog } from './NewTagDialog';
import { TagNameDialog } from './TagNameDialog';
import { TagPickerDialog } from './TagPickerDialog';
import type { TagRewrite } from '../queries';

const ACTIONS = [
  { name: 'setDate', label: 'Set the date', icon: CalendarDays },
  { name: 'rename', label: 'Rename', icon: Pencil },
  { name: 'move', label: 'Move', icon: CornerDownRight },
  { name: 'merge', label: 'Merge into another tag', icon: Merge },
  { name: 'addChild', label: 'Add a tag inside', icon: Plus },
  { name: 'delete', label: 'Delete', icon: Trash },
] as const;

type ActionName = (typeof ACTIONS)[number]['name'];

type TagActionsProps = {
  tag: TagUsage;
  tags: readonly TagUsage[];
  onRewrite: (rewrite: TagRewrite) => void;
  onClose: () => void;
};

/** The menu of `tag`, and then the dialog of the chosen action. */
export function TagActions({ tag, tags, onRewrite, onClose }: TagActionsProps) {
  const [actionName, setActionName] = useState<ActionName | null>(null);
  const [mergeTarget, setMergeTarget] = useState<TagUsage | null>(null);
  const { label } = tag;
  const hasChildren = tags.some(({ parentId }) => parentId === tag.id);

  function startRewrite(newLabel: string | null, doneMessage: string) {
    onClose();
    if (newLabel !== label) onRewrite({ label, newLabel, doneMessage });
  }

  /** Taking the label of another tag is a merge, which asks first. */
  function changeLabel(newLabel: string, doneMessage: string) {
    const existingTag = findTagByLabel(tags, newLabel);
    if (existingTag && existingTag.id !== tag.id) setMergeTarget(existingTag);
    else startRewrite(newLabel, doneMessage);
  }

  function moveTag(parentLabel: string | null) {
    changeLabel(getMovedLabel(label, parentLabel), 'Tag moved');
  }

  if (mergeTarget) {
    return (
      <ConfirmDialog
        title={`Merge ${label} into ${mergeTarget.label}?`}
        message={`${label} becomes ${mergeTarget.label} in every entry. This cannot be undone.`}
        confirmLabel="Merge"
        variant="primary"
        onConfirm={() => startRewrite(mergeTarget.label, 'Tags merged')}
        onClose={onClose}
      />
    );
  }

  switch (actionName) {
    case null:
      return <ActionMenu tag={tag} onSelect={setActionName} onClose={onClose} />;
    case 'setDate':
      return <EventDateDialog tag={tag} onClose={onClose} />;
    case 'addChild':
      return <NewTagDialog tags={tags} initialText={`${label}/`} onClose={onClose} />;
    case 'rename':
      return (
        <TagNameDialog
          title={`Rename ${label}`}
          initialText={label}
          submitLabel="Rename"
          findError={(newLabel) => findRenameError({ label, newLabel })}
          onSubmit={(newLabel) => changeLabel(newLabel, 'Tag renamed')}
          onClose={onClose}
        />
      );
    case 'move':
      return (
        <TagPickerDialog
          title={`Move ${label} to`}
          tags={listMoveTargets(tags, tag)}
          onPick={(parent) => moveTag(parent.label)}
          onClose={onClose}
        >
          {tag.parentId !== null && (
            <ListRow
              label="Top level"
              icon={ArrowUpToLine}
              trailing={null}
              onPress={() => moveTag(null)}
            />
          )}
        </TagPickerDialog>
      );
    case 'merge':
      return (
        <TagPickerDialog
          title={`Merge ${label} into`}
          tags={listMergeTargets(tags, tag)}
          onPick={setMergeTarget}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          title={hasChildren ? `Delete ${label} and the tags inside it?` : `Delete ${label}?`}
          message="Your entries and their words stay. They only lose the tag. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => startRewrite(null, 'Tag deleted')}
          onClose={onClose}
        />
      );
  }
}

type ActionMenuProps = { tag: TagUsage; onSelect: (name: ActionName) => void; onClose: () => void };

function ActionMenu({ tag, onSelect, onClose }: ActionMenuProps) {
  const actions = ACTIONS.filter(({ name }) => name !== 'setDate' || tag.kind === 'event');
  return (
    <Dialog title={tag.label} onClose={onClose}>
      {actions.map(({ name, label, icon }) => (
        <ListRow
          key={name}
          label={label}
          icon={icon}
          color={name === 'delete' ? 'red' : 'text'}
          trailing={null}
          onPress={() => onSelect(name)}
        />
      ))}
    </Dialog>
  );
}
