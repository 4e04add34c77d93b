import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { FieldError } from './FieldError';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Below this window width, divided by the font scale, a label's column would split its words. */
const MIN_SIDE_LABEL_WIDTH = 310;

type FormRowProps = { label: string; error?: string; children: ReactNode };

/** A tinted label on the left, and a row of controls on the right. Large text stacks them. */
export function FormRow({ label, error, children }: FormRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasSideLabel = width / fontScale >= MIN_SIDE_LABEL_WIDTH;
  return (
    <Column style={hasSideLabel && styles.row}>
      <View style={hasSideLabel && styles.label}>
        <Text>{label}</Text>
      </View>
      <Column isFlexible={hasSideLabel}>
        <Row style={styles.row}>{children}</Row>
        <FieldError message={error} />
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  label: {
    width: '27%',
    minWidth: 86,
    maxWidth: 170,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.small,
    borderRadius: RADIUS,
    backgroundColor: colors.field,
  },
}));
