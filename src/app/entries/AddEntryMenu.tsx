import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';

import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import { ENTRY_KIND_NAMES, ENTRY_KINDS } from '@/constants/entryKinds';

import { useEntryNavigation } from './useEntryNavigation';

export function AddEntryMenu({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const { createEntry } = useEntryNavigation();
  const kindItems: MenuItem[] = ENTRY_KIND_NAMES.map((kind) => ({
    label: ENTRY_KINDS[kind].label,
    icon: ENTRY_KINDS[kind].icon,
    onPress: () => createEntry(kind),
  }));
  const templateItem = {
    label: 'From template',
    icon: CopyPlus,
    onPress: () => navigation.navigate('TemplatePicker'),
  };
  return <MenuDialog title="New entry" items={[...kindItems, templateItem]} onClose={onClose} />;
}
