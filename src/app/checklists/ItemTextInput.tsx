import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';

import { Text } from '@/components/common/Text';
import { PlainInput } from '@/components/common/TextField';
import { TEXT_VARIANTS } from '@/constants/typography';

import type { ItemCommand } from './itemCommands';
import { getInputKeyCommand } from './itemKeys';

type ItemTextInputProps = {
  text: string;
  initialCaretIndex: number;
  /** Enter arrives here too, as a line break in the text. */
  onChangeText: (text: string) => void;
  onKeyCommand: (command: ItemCommand) => void;
  onBlur: () => void;
};

export function ItemTextInput({
  text,
  initialCaretIndex,
  onChangeText,
  onKeyCommand,
  onBlur,
}: ItemTextInputProps) {
  const [hasFocused, setHasFocused] = useState(false);
  const caretIndex = useRef(initialCaretIndex);
  const isWrapped = useRef(false);

  function handleKeyPress(event: TextInputKeyPressEvent) {
    const command = getInputKeyCommand(event.nativeEvent, text);
    // In wrapped text, the arrow keys move between its lines before they leave the item.
    const isInsideText =
      (command === 'editPrevious' && caretIndex.current > 0) ||
      (command === 'editNext' && caretIndex.current < text.length);
    if (!command || (isWrapped.current && isInsideText)) return;
    event.preventDefault();
    onKeyCommand(command);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => {
        isWrapped.current = nativeEvent.layout.height >= 2 * TEXT_VARIANTS.label.lineHeight;
      }}
    >
      {/* Sizes the input, since a browser's text area does not grow with its content. */}
      <Text aria-hidden style={styles.sizer}>{`${text} `}</Text>
      <PlainInput
        label="Item text"
        placeholder="New item"
        multiline
        autoFocus
        scrollEnabled={false}
        value={text}
        selection={hasFocused ? undefined : { start: initialCaretIndex, end: initialCaretIndex }}
        onChangeText={onChangeText}
        onKeyPress={handleKeyPress}
        onSelectionChange={({ nativeEvent }) => {
          caretIndex.current = nativeEvent.selection.end;
        }}
        onFocus={() => setHasFocused(true)}
        onBlur={onBlur}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sizer: { opacity: 0 },
  input: { ...StyleSheet.absoluteFill, overflow: 'hidden', paddingTop: 0, verticalAlign: 'top' },
});
