import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { getEntryName } from '@/constants/entryKinds';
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
      <Row gap="medium">
        <Text variant="heading" isFlexible numberOfLines={2}>
          {getEntryName(entry)}
        </Text>
        {summary ? <ProgressSummary progress={summary} /> : <Caption>No items yet</Caption>}
      </Row>
      {summary && summary.previewItems.length > 0 && (
        <Column gap="none" style={styles.items}>
          {summary.previewItems.map((item) => (
            <Row key={item.id} gap="none">
              <StoredItemCheckbox item={item} />
              <Row isFlexible>
                <ItemText item={item} isFlexible numberOfLines={2} />
                <DueLabel item={item} />
              </Row>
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
});
