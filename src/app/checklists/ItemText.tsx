import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/common/Text';
import { isItemOverdue } from '@/core/checklists/dueItems';
import { isItemCompleted } from '@/core/checklists/itemTree';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { useLocale } from '@/stores/locale';

import { getItemName } from './itemLabels';

type ItemTextProps = Pick<TextProps, 'numberOfLines' | 'isFlexible'> & { item: ChecklistItemRow };

export function ItemText({ item, ...props }: ItemTextProps) {
  const isCompleted = isItemCompleted(item);
  return (
    <Text
      {...props}
      color={isCompleted || item.text.trim() === '' ? 'secondaryText' : 'text'}
      style={isCompleted && styles.completed}
    >
      {getItemName(item)}
    </Text>
  );
}

/** "Due tomorrow". An overdue item's label is red, and says so where the date alone would not. */
export function DueLabel({ item }: { item: ChecklistItemRow }) {
  const { today, formatDay, formatRelativeDay } = useLocale();
  if (item.dueDay === null) return null;
  const isOverdue = isItemOverdue(item, today);
  const dayName = formatRelativeDay(item.dueDay);
  const isAbsoluteDate = dayName === formatDay(item.dueDay);
  return (
    <Text variant="small" color={isOverdue ? 'red' : 'secondaryText'}>
      {`${isOverdue && isAbsoluteDate ? 'Was due' : 'Due'} ${dayName}`}
    </Text>
  );
}

const styles = StyleSheet.create({ completed: { textDecorationLine: 'line-through' } });
