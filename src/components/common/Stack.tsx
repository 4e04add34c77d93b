import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type Spacing } from '@/constants/layout';

export type StackProps = ViewProps & {
  ref?: Ref<View>;
  gap?: Spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap = 'small', isFlexible, style, ...props }: StackProps) {
  return <View {...props} style={[styles[gap], isFlexible && styles.flexible, style]} />;
}

export function Row({ isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }) {
  return <Column {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  none: { gap: SPACING.none },
  small: { gap: SPACING.small },
  medium: { gap: SPACING.medium },
  large: { gap: SPACING.large },
  section: { gap: SPACING.section },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
