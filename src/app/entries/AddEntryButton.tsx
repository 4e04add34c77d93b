import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { IconButton } from '@/components/common/Button';
import { MenuDialog } from '@/components/common/MenuDialog';
import { ENTRY_KIND_NAMES, ENTRY_KINDS } from '@/constants/entryKinds';

import { useEntryNavigation } from './useEntryNavigation';

export function AddEntryButton() {
  const { createEntry } = useEntryNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = ENTRY_KIND_NAMES.map((kind) => ({
    label: ENTRY_KINDS[kind].label,
    icon: ENTRY_KINDS[kind].icon,
    onPress: () => createEntry(kind),
  }));

  return (
    <>
      <IconButton icon={Plus} label="Add" variant="primary" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuDialog title="New entry" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
