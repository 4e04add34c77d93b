import { StyleSheet } from 'react-native';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { DueItem } from '@/core/checklists/dueItems';

import { getItemName } from './itemLabels';
import { DueLabel, ItemText } from './ItemText';
import { StoredItemCheckbox } from './StoredItemCheckbox';

/** A due item outside its checklist. Pressing its text opens the checklist. */
export function DueItemRow({ item }: { item: DueItem }) {
  const { openEntry } = useEntryNavigation();
  const entryTitle = item.entryTitle.trim();
  return (
    <Row gap="none">
      <StoredItemCheckbox item={item} />
      <Touchable
        label={`Open the checklist of ${getItemName(item)}`}
        onPress={() => openEntry(item.entryId)}
        style={styles.content}
      >
        <ItemText item={item} numberOfLines={2} />
        <Text variant="small" color="secondaryText" numberOfLines={1}>
          <DueLabel item={item} />
          {entryTitle && ` | ${entryTitle}`}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
