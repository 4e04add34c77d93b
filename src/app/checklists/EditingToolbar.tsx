import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import type { MouseEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { ItemNode } from '@/core/checklists/itemTree';

import { MoveButtons } from './MoveButtons';
import type { Outline } from './useOutline';

// A browser would move focus to the pressed button, which ends the editing.
const KEEP_FOCUS_PROPS = Platform.select({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

/** The commands for the item whose text is being edited. */
export function EditingToolbar({ outline, node }: { outline: Outline; node: ItemNode }) {
  return (
    <Row role="toolbar" aria-label="Item" {...KEEP_FOCUS_PROPS}>
      <MoveButtons outline={outline} node={node} />
      <IconButton
        icon={CalendarClock}
        label="Due date and note"
        isFlexible
        onPress={() => outline.runCommand(node.item.id, 'openDetails')}
        style={styles.button}
      />
      <IconButton
        icon={Check}
        label="Finish editing"
        isActive
        isFlexible
        onPress={() => outline.runCommand(node.item.id, 'stopEditing')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { minWidth: MIN_TOUCH_SIZE } });
