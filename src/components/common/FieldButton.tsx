import type { LucideIcon } from 'lucide-react-native';

import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type FieldButtonProps = Omit<TouchableProps, 'children'> & {
  /** Without a value, the button shows `placeholder` or else `label`. */
  value?: string;
  placeholder?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
};

/** A button that looks like a field and opens a picker. It fills the width of its row. */
export function FieldButton({
  label,
  value,
  placeholder = label,
  icon,
  trailingIcon,
  style,
  ...props
}: FieldButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      label={value ? `${label}: ${value}` : label}
      style={[styles.field, style]}
    >
      {icon && <Icon icon={icon} size={20} color={value ? 'text' : 'secondaryText'} />}
      <Text color={value ? 'text' : 'secondaryText'} numberOfLines={1} style={styles.value}>
        {value ?? placeholder}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={20} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACING.medium,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  value: { flexGrow: 1, flexShrink: 1 },
}));
