import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/common/Text';
import { isItemCompleted } from '@/core/checklists/itemTree';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { useLocale } from '@/stores/locale';

import { describeDueDay, getItemName } from './itemLabels';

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

export function DueLabel({ item }: { item: ChecklistItemRow }) {
  const label = describeDueDay(item, useLocale());
  if (!label) return null;
  return (
    <Text variant="small" color={label.isOverdue ? 'red' : 'secondaryText'}>
      {label.text}
    </Text>
  );
}

const styles = StyleSheet.create({ completed: { textDecorationLine: 'line-through' } });
