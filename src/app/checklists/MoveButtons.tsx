import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { ItemNode } from '@/core/checklists/itemTree';
import { getMovePosition } from '@/core/checklists/movePositions';

import { MOVE_COMMANDS } from './itemCommands';
import type { Outline } from './useOutline';

/** Moves an item without dragging. A direction with no position to go to is disabled. */
export function MoveButtons({ outline, node }: { outline: Outline; node: ItemNode }) {
  return MOVE_COMMANDS.map(({ name, label, icon }) => (
    <IconButton
      key={name}
      icon={icon}
      label={label}
      isFlexible
      isDisabled={getMovePosition(outline.rows, node, name) === null}
      onPress={() => outline.runCommand(node.item.id, name)}
      style={styles.button}
    />
  ));
}

const styles = StyleSheet.create({ button: { minWidth: MIN_TOUCH_SIZE } });
