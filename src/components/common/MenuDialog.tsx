import type { LucideIcon } from 'lucide-react-native';

import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

export type MenuItem = {
  label: string;
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

type MenuDialogProps = { title: string; items: readonly MenuItem[]; onClose: () => void };

/** A list of actions. Choosing one closes the dialog. */
export function MenuDialog({ title, items, onClose }: MenuDialogProps) {
  return (
    <Dialog title={title} onClose={onClose}>
      {items.map(({ isDestructive, onPress, ...item }) => (
        <ListRow
          key={item.label}
          {...item}
          color={isDestructive ? 'red' : 'text'}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Dialog>
  );
}
