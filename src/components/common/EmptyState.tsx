import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StrandDrawing } from '@/components/art/StrandDrawing';
import { SPACING } from '@/constants/layout';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

type EmptyStateProps = {
  /** Drawn at the centre of the line drawing. */
  icon: LucideIcon;
  message: string;
  /** Shows the icon without the drawing, for a pane beside the main content. */
  isQuiet?: boolean;
  /** The next action. */
  children?: ReactNode;
};

export function EmptyState({ icon, message, isQuiet, children }: EmptyStateProps) {
  return (
    <Column gap="large" style={styles.container}>
      {isQuiet ? (
        <Icon icon={icon} size={32} color="secondaryText" />
      ) : (
        <StrandDrawing icon={icon} />
      )}
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.large,
  },
  message: { maxWidth: 360 },
});
