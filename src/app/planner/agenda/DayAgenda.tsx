import { StyleSheet, View } from 'react-native';

import { DueItemRow } from '@/app/checklists/DueItemRow';
import { CHECKBOX_INSET } from '@/app/checklists/StoredItemCheckbox';
import { useOpenTag } from '@/app/tags/useOpenTag';
import { Caption } from '@/components/common/Caption';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Stack';
import { listDayLongItems, type DayPlan } from '@/core/planner/plan';
import { isPrivateItem } from '@/core/planner/plannerItems';

import { getItemName } from '../itemLabels';
import { useItemOpener } from '../useItemOpener';

/** What belongs to a day as a whole: day-long items, event tags and due checklist items. */
export function DayAgenda({ dayPlan }: { dayPlan: DayPlan }) {
  const { openItem, itemDialog } = useItemOpener();
  const openTag = useOpenTag();
  const { eventTags, dueItems, hasMoreDueItems } = dayPlan;
  const items = listDayLongItems(dayPlan);

  return (
    <View>
      {items.length + eventTags.length > 0 && (
        <Row isWrapping style={styles.chips}>
          {items.map((item) => (
            <Chip
              key={item.id}
              text={getItemName(item)}
              onPress={isPrivateItem(item) ? undefined : () => openItem(item)}
            />
          ))}
          {eventTags.map((tag) => (
            <Chip key={tag.id} text={tag.label} onPress={() => openTag(tag.id)} />
          ))}
        </Row>
      )}
      <View style={styles.dueItems}>
        {dueItems.map((item) => (
          <DueItemRow key={item.id} item={item} />
        ))}
      </View>
      {hasMoreDueItems && <Caption>Older overdue items are in their checklists.</Caption>}
      {itemDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingVertical: 6 },
  dueItems: { marginLeft: -CHECKBOX_INSET },
});
