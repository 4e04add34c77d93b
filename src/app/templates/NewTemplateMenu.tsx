import { MenuDialog } from '@/components/common/MenuDialog';
import { ENTRY_KIND_NAMES, ENTRY_KINDS } from '@/constants/entryKinds';
import type { EntryKind } from '@/core/entries/entry';

type NewTemplateMenuProps = { onSelect: (kind: EntryKind) => void; onClose: () => void };

export function NewTemplateMenu({ onSelect, onClose }: NewTemplateMenuProps) {
  const items = ENTRY_KIND_NAMES.map((kind) => {
    const { label, icon } = ENTRY_KINDS[kind];
    return { label, icon, onPress: () => onSelect(kind) };
  });
  return <MenuDialog title="New template" items={items} onClose={onClose} />;
}
