import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Panel } from '@/components/common/Panel';

import { MarkdownInput } from './MarkdownInput';
import type { MarkdownInputProps } from './useMarkdownEditor';

type MarkdownEditorProps = Omit<MarkdownInputProps, 'label' | 'placeholder'> & {
  label?: string;
  placeholder?: string;
  style?: StyleProp<ViewStyle>;
};

/** Markdown that is styled as it is typed. It grows with its text, so its parent must scroll. */
export function MarkdownEditor({
  label = 'Body',
  placeholder = 'Write something',
  style,
  ...props
}: MarkdownEditorProps) {
  return (
    <Panel style={[styles.panel, style]}>
      <MarkdownInput {...props} label={label} placeholder={placeholder} />
    </Panel>
  );
}

// The input has the padding, so that a press anywhere on the panel places the caret.
const styles = StyleSheet.create({ panel: { flexGrow: 1, minHeight: 120, padding: 0 } });
