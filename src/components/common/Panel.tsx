import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { Column, type StackProps } from './Stack';

export function Panel({ style, ...props }: StackProps) {
  const styles = useStyles();
  return <Column {...props} style={[styles.panel, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.panel, borderRadius: RADIUS, padding: SPACING.medium },
}));
