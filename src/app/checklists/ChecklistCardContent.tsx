import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TrailingRow } from '@/components/common/TrailingRow';
import { getEntryName } from '@/constants/entryKinds';
import { SPACING } from '@/constants/layout';
import type { ChecklistSummary } from '@/core/checklists/checklistSummaries';
import type { Entry } from '@/core/entries/entry';

import { DueLabel, ItemText } from './ItemText';
import { ProgressSummary } from './ProgressSummary';
import { CHECKBOX_INSET, StoredItemCheckbox } from './StoredItemCheckbox';

type ChecklistCardContentProps = {
  entry: Entry;
  /** `undefined` for a checklist without items. */
  summary: ChecklistSummary | undefined;
};

export function ChecklistCardContent({ entry, summary }: ChecklistCardContentProps) {
  return (
    <>
      <TrailingRow
        trailing={
          summary ? <ProgressSummary progress={summary} /> : <Caption>No items yet</Caption>
        }
      >
        <Text variant="heading" numberOfLines={2}>
          {getEntryName(entry)}
        </Text>
      </TrailingRow>
      {summary && summary.previewItems.length > 0 && (
        <Column gap="none" style={styles.items}>
          {summary.previewItems.map((item) => (
            <Row key={item.id} gap="none">
              <StoredItemCheckbox item={item} />
              <TrailingRow isFlexible trailing={<DueLabel item={item} />} style={styles.itemText}>
                <ItemText item={item} numberOfLines={2} />
              </TrailingRow>
            </Row>
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the visible boxes, not their larger touch targets, with the card's content.
  items: { marginLeft: -CHECKBOX_INSET, marginVertical: -7 },
  itemText: { paddingVertical: SPACING.small },
});
