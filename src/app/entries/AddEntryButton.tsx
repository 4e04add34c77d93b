import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { IconButton } from '@/components/common/Button';

import { AddEntryMenu } from './AddEntryMenu';

export function AddEntryButton() {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton icon={Plus} label="Add" variant="primary" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && <AddEntryMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
