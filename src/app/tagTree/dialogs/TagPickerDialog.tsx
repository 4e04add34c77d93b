import { useState, type ReactNode } from 'react';

import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import type { TagUsage } from '@/core/tagTree/tagUsage';
import { searchTags } from '@/core/tagTree/treeRows';
import { formatCount } from '@/core/text/formatCount';

import { TagSearchField } from '../TagSearchField';

// A dialog's content is not virtualised.
const MAX_ROW_COUNT = 20;

type TagPickerDialogProps = {
  title: string;
  tags: readonly TagUsage[];
  onPick: (tag: TagUsage) => void;
  onClose: () => void;
  /** Further choices, shown above the tags. */
  children?: ReactNode;
};

export function TagPickerDialog({ title, tags, onPick, onClose, children }: TagPickerDialogProps) {
  const [query, setQuery] = useState('');
  const matches = searchTags(tags, query);
  const omittedCount = matches.length - MAX_ROW_COUNT;

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<TagSearchField value={query} onChangeText={setQuery} />}
    >
      {children}
      {matches.slice(0, MAX_ROW_COUNT).map((tag) => (
        <ListRow
          key={tag.id}
          label={tag.label}
          trailing={<Caption>{tag.entryCount.toLocaleString()}</Caption>}
          onPress={() => onPick(tag)}
        />
      ))}
      {matches.length === 0 && <Caption isCentered>There is no such tag to choose.</Caption>}
      {omittedCount > 0 && (
        <Caption isCentered>{`Search to reach ${formatCount(omittedCount, 'more tag')}.`}</Caption>
      )}
    </Dialog>
  );
}
