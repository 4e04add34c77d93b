import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { FieldError } from './FieldError';
import { Column, Row } from './Stack';
import { Text } from './Text';

type FormRowProps = { label: string; error?: string; children: ReactNode };

/** A tinted label on the left, and a row of controls on the right. */
export function FormRow({ label, error, children }: FormRowProps) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <View style={styles.label}>
        <Text>{label}</Text>
      </View>
      <Column isFlexible>
        <Row style={styles.row}>{children}</Row>
        <FieldError message={error} />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start' },
  label: {
    width: '27%',
    maxWidth: 170,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.small,
    borderRadius: RADIUS,
    backgroundColor: colors.field,
  },
}));
