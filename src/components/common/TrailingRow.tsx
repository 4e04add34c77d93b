import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Row, type StackProps } from './Stack';

const MIN_CONTENT_WIDTH = 120;

/** Shows `trailing` beside `children`, or beneath them where it would leave them too narrow. */
export function TrailingRow({
  trailing,
  style,
  children,
  ...props
}: StackProps & { trailing: ReactNode }) {
  return (
    <Row {...props} gap="none" isWrapping style={[styles.row, style]}>
      <View style={styles.content}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.medium },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CONTENT_WIDTH },
});
