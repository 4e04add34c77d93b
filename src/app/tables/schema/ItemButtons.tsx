import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';

import { moveItem, removeItem } from './listEdits';

type ItemButtonsProps<Item> = {
  name: string;
  item: Item;
  items: readonly Item[];
  onChange: (items: Item[]) => void;
};

/** Moves or deletes one field or choice. */
export function ItemButtons<Item extends { id: string }>({
  name,
  item,
  items,
  onChange,
}: ItemButtonsProps<Item>) {
  const index = items.indexOf(item);
  return (
    <Row gap="none">
      <IconButton
        icon={ArrowUp}
        label={`Move ${name} up`}
        variant="plain"
        isDisabled={index === 0}
        onPress={() => onChange(moveItem(items, item, index - 1))}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${name} down`}
        variant="plain"
        isDisabled={index === items.length - 1}
        onPress={() => onChange(moveItem(items, item, index + 1))}
      />
      <IconButton
        icon={Trash}
        label={`Delete ${name}`}
        variant="plain"
        onPress={() => onChange(removeItem(items, item))}
      />
    </Row>
  );
}
