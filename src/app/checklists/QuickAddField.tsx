import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  type TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';

import { IconButton, type ButtonProps } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { splitLines } from '@/core/checklists/parseItems';

import { isSubmitKey } from './itemKeys';

type QuickAddFieldProps = {
  text: string;
  buttonVariant: ButtonProps['variant'];
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

const MAX_VISIBLE_LINE_COUNT = 6;
const LONG_PLACEHOLDER_MIN_WINDOW_WIDTH = 360;

/** A field and its button, for use in a row. The field keeps focus after each submit. */
export function QuickAddField({ text, buttonVariant, onChangeText, onSubmit }: QuickAddFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < LONG_PLACEHOLDER_MIN_WINDOW_WIDTH;

  function submitText() {
    if (text.trim() !== '') onSubmit();
    inputRef.current?.focus();
  }

  function submitOnEnter(event: TextInputKeyPressEvent) {
    if (!isSubmitKey(event.nativeEvent)) return;
    event.preventDefault();
    submitText();
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="New items"
        placeholder={isNarrow ? 'Add items' : 'Add items, one per line'}
        isFlexible
        multiline
        submitBehavior="submit"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={submitText}
        // A browser's text area has no `submitBehavior`, and does not grow with its content.
        {...(Platform.OS === 'web' && {
          onKeyPress: submitOnEnter,
          numberOfLines: Math.min(splitLines(text).length, MAX_VISIBLE_LINE_COUNT),
        })}
        style={styles.input}
      />
      <IconButton icon={Plus} label="Add items" variant={buttonVariant} onPress={submitText} />
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 150 } });
