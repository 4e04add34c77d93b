import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';

import { Checkbox } from '@/components/common/Checkbox';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { isItemCompleted } from '@/core/checklists/itemTree';
import type { ItemCursor } from '@/core/checklists/lineBreaks';
import type { OutlineRow } from '@/core/checklists/outlineRows';
import { createThemedStyles } from '@/stores/theme';

import { CollapseButton } from './CollapseButton';
import { ItemCaption, useCaptionParts } from './ItemCaption';
import { MOVE_COMMANDS, type ItemCommand, type RunItemCommand } from './itemCommands';
import { getRowKeyCommand } from './itemKeys';
import { getItemName } from './itemLabels';
import { ItemText } from './ItemText';
import { ItemTextInput } from './ItemTextInput';
import { ROW_GAP } from './rowLayout';

type ItemRowProps = {
  row: OutlineRow;
  indentWidth: number;
  cursor: ItemCursor | null;
  isDragged?: boolean;
  onCommand: RunItemCommand;
  onChangeText: (itemId: string, text: string) => void;
  /** The control that opens the item's details. */
  trailing: ReactNode;
};

const ACCESSIBILITY_ACTIONS: { name: ItemCommand; label: string }[] = [
  ...MOVE_COMMANDS.map(({ name, label }) => ({ name, label })),
  { name: 'remove', label: 'Remove' },
];

export function ItemRow({
  row,
  indentWidth,
  cursor,
  isDragged,
  onCommand,
  onChangeText,
  trailing,
}: ItemRowProps) {
  const { isCollapsed, completedCount, totalCount, overdueCount } = row;
  const { item, depth } = row.node;
  const styles = useStyles();
  const rowRef = useRef<View>(null);
  const captionParts = useCaptionParts(item, isCollapsed ? overdueCount : 0);
  const name = getItemName(item);
  const caretIndex = cursor?.itemId === item.id ? cursor.caretIndex : null;

  function handleRowKeyDown(event: KeyboardEvent) {
    const command = getRowKeyCommand(event);
    const isButtonActivation = event.key === 'Enter' && event.target !== event.currentTarget;
    if (!command || isButtonActivation) return;
    event.preventDefault();
    event.stopPropagation();
    onCommand(item.id, command);
  }

  function handleInputKeyCommand(command: ItemCommand) {
    // Focusing the row blurs the input, and keeps the keyboard's position in the list.
    if (command === 'stopEditing') rowRef.current?.focus();
    else onCommand(item.id, command);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = ACCESSIBILITY_ACTIONS.find((action) => action.name === nativeEvent.actionName);
    if (action) onCommand(item.id, action.name);
  }

  return (
    <Row
      ref={rowRef}
      role="group"
      aria-label={`${name}, level ${depth + 1}`}
      {...(Platform.OS === 'web' && { tabIndex: -1, onKeyDown: handleRowKeyDown })}
      gap="none"
      style={[
        styles.row,
        { marginLeft: depth * indentWidth },
        caretIndex !== null && styles.edited,
        isDragged && styles.dragged,
      ]}
    >
      <Checkbox
        label={name}
        isChecked={isItemCompleted(item)}
        onChange={() => onCommand(item.id, 'toggleCompletion')}
      />
      {caretIndex === null ? (
        <Touchable
          label={[`Edit ${name}`, ...captionParts.map((part) => part.text)].join(', ')}
          accessibilityHint={`Level ${depth + 1}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => onCommand(item.id, 'startEditing')}
          style={styles.content}
        >
          <ItemText item={item} />
          <ItemCaption parts={captionParts} />
        </Touchable>
      ) : (
        <View key={item.id} style={styles.content}>
          <ItemTextInput
            text={item.text}
            initialCaretIndex={caretIndex}
            onChangeText={(text) => onChangeText(item.id, text)}
            onKeyCommand={handleInputKeyCommand}
            onBlur={() => onCommand(item.id, 'stopEditing')}
          />
          <ItemCaption parts={captionParts} />
        </View>
      )}
      {totalCount > 0 && (
        <CollapseButton
          itemName={name}
          completedCount={completedCount}
          totalCount={totalCount}
          isCollapsed={isCollapsed}
          onPress={() => onCommand(item.id, 'toggleCollapse')}
        />
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    marginBottom: ROW_GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
    outlineColor: colors.link,
    outlineOffset: -1,
  },
  edited: { boxShadow: `inset 0 0 0 1px ${colors.link}` },
  dragged: { opacity: 0.35 },
  content: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 7,
  },
}));
