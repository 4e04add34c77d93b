import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

type CardProps = {
  icon: LucideIcon;
  caption: string;
  /** Identifies the card to screen readers. */
  name: string;
  isSelected?: boolean;
  isDashed?: boolean;
  hasRedEdge?: boolean;
  onPress: () => void;
  children: ReactNode;
};

/**
 * The whole card responds to a press, but only its caption is the button for keyboards and screen
 * readers. That leaves the controls inside the card reachable.
 */
export function Card({
  icon,
  caption,
  name,
  isSelected,
  isDashed,
  hasRedEdge,
  onPress,
  children,
}: CardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="article"
      label={name}
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && styles.selected,
        isDashed && styles.dashed,
        hasRedEdge && styles.redEdge,
      ]}
    >
      <Pressable
        role="button"
        aria-label={`${name}, ${caption}`}
        onPress={onPress}
        style={styles.caption}
      >
        <Icon icon={icon} size={16} color="secondaryText" />
        <Caption isFlexible numberOfLines={2}>
          {caption}
        </Caption>
      </Pressable>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium + 1,
    paddingVertical: SPACING.medium,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.outline },
  dashed: { borderColor: colors.outline, borderStyle: 'dashed' },
  redEdge: {
    borderLeftWidth: 4,
    borderLeftColor: colors.red.mark,
    paddingLeft: SPACING.medium - 2,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    outlineColor: colors.link,
  },
}));
