import { useState } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/common/TextField';

const MIN_HEIGHT = 140;

/** A multiline field that grows with its text. */
export function LinesField(props: TextFieldProps) {
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <TextField
      variant="prose"
      multiline
      scrollEnabled={false}
      // A native input grows by itself, and a textarea does not.
      onContentSizeChange={
        Platform.OS === 'web'
          ? ({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)
          : undefined
      }
      style={{ minHeight: Math.max(MIN_HEIGHT, contentHeight) }}
      {...props}
    />
  );
}
