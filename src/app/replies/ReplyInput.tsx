import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/common/TextField';

/** Grows with its text up to six lines. In a browser, Ctrl+Enter or Cmd+Enter submits. */
export function ReplyInput({ onSubmit, ...props }: TextFieldProps & { onSubmit: () => void }) {
  function handleKeyPress(event: TextInputKeyPressEvent) {
    const { key, ctrlKey, metaKey }: Partial<KeyboardEvent> = event.nativeEvent;
    if (key !== 'Enter' || !(ctrlKey || metaKey)) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextField
      {...props}
      variant="prose"
      multiline
      onKeyPress={handleKeyPress}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    maxHeight: 161,
    paddingTop: 11,
    paddingBottom: 12,
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
});
