import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import { ENTRY_KIND_NAMES, ENTRY_KINDS } from '@/constants/entryKinds';

import { useEntryNavigation } from './useEntryNavigation';

export function AddEntryMenu({ onClose }: { onClose: () => void }) {
  const { createEntry } = useEntryNavigation();
  const items: MenuItem[] = ENTRY_KIND_NAMES.map((kind) => ({
    label: ENTRY_KINDS[kind].label,
    icon: ENTRY_KINDS[kind].icon,
    onPress: () => createEntry(kind),
  }));
  return <MenuDialog title="New entry" items={items} onClose={onClose} />;
}
