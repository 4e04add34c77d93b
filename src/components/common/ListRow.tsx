import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { Caption } from './Caption';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = Omit<TouchableProps, 'children'> & {
  description?: string;
  icon?: LucideIcon;
  color?: TextColor;
  isActive?: boolean;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
};

export function ListRow({
  description,
  icon,
  color,
  isActive,
  trailing,
  style,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={description}
      {...props}
      style={[styles.row, isActive && styles.active, style]}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Column gap="none" isFlexible>
        <Text color={color} numberOfLines={3}>
          {props.label}
        </Text>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
      {trailing === undefined ? (
        <Icon icon={ChevronRight} size={18} color="secondaryText" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: CONTROL_HEIGHT + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium + 2,
    paddingHorizontal: SPACING.medium + 2,
    paddingVertical: 8,
    backgroundColor: colors.panel,
  },
  active: { backgroundColor: colors.field },
}));
