import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { Progress } from '@/core/checklists/checklistSummaries';

type CollapseButtonProps = Progress & {
  itemName: string;
  isCollapsed: boolean;
  onPress: () => void;
};

/** Shows the progress of a branch, and collapses or expands it. */
export function CollapseButton({
  itemName,
  completedCount,
  totalCount,
  isCollapsed,
  onPress,
}: CollapseButtonProps) {
  const action = isCollapsed ? 'Expand' : 'Collapse';
  return (
    <Touchable
      label={`${action} ${itemName}, ${completedCount} of ${totalCount} done`}
      aria-expanded={!isCollapsed}
      onPress={onPress}
      style={styles.button}
    >
      <Caption>{`${completedCount}/${totalCount}`}</Caption>
      <Icon icon={isCollapsed ? ChevronRight : ChevronDown} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingLeft: SPACING.small,
  },
});
