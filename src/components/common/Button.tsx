import type { LucideIcon } from 'lucide-react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { ShortcutName } from '@/core/shortcuts/shortcuts';
import { createThemedStyles } from '@/stores/theme';

import { Icon } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useShortcut } from './useShortcut';
import { useWindowLayout } from './useWindowLayout';

type ButtonVariant = 'outline' | 'primary' | 'plain' | 'danger';

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** The keyboard shortcut that presses the button. */
  shortcut?: ShortcutName;
  /** Draws the button as switched on. */
  isActive?: boolean;
  /** Takes the remaining width of its row. */
  isFlexible?: boolean;
};

const CONTENT_COLORS: Record<ButtonVariant, TextColor> = {
  outline: 'text',
  primary: 'onPrimary',
  plain: 'text',
  danger: 'red',
};

export function Button({ icon, ...props }: ButtonProps) {
  const styles = useStyles();
  const { variant = 'outline', label, isFlexible, style } = props;
  const { isNarrow, isCramped } = useWindowLayout();
  const isCrowded = isNarrow && isFlexible;
  const crampedStyle = isFlexible ? styles.labelWide : variant === 'primary' && styles.unshrinking;
  return (
    <ButtonFrame {...props} style={[styles.labelled, isCramped && crampedStyle, style]}>
      {icon && !isCrowded && <Icon icon={icon} size={20} color={CONTENT_COLORS[variant]} />}
      <Text
        variant={variant === 'primary' ? 'labelStrong' : 'label'}
        color={CONTENT_COLORS[variant]}
        isCentered
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </ButtonFrame>
  );
}

/** A square button that shows only `icon`. Screen readers read `label`. */
export function IconButton({ icon, ...props }: ButtonProps & { icon: LucideIcon }) {
  return (
    <ButtonFrame {...props}>
      <Icon icon={icon} color={CONTENT_COLORS[props.variant ?? 'outline']} />
    </ButtonFrame>
  );
}

function ButtonFrame({
  variant = 'outline',
  shortcut,
  isActive,
  isFlexible,
  style,
  ...props
}: ButtonProps & TouchableProps) {
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  useShortcut(props.isDisabled ? undefined : shortcut, props.onPress);
  return (
    <Touchable
      {...props}
      style={[
        styles.frame,
        styles[variant],
        variant === 'primary' && !isNarrow && styles.wide,
        isActive && styles.active,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    minWidth: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  labelled: { paddingHorizontal: SPACING.medium + 2, flexShrink: 1 },
  label: { flexShrink: 1, minWidth: 0 },
  outline: { borderWidth: 1, borderColor: colors.outline },
  primary: { backgroundColor: colors.primary },
  wide: { minWidth: 72 },
  plain: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  danger: { borderWidth: 1, borderColor: colors.red.mark, backgroundColor: colors.red.fill },
  active: { backgroundColor: colors.field },
  flexible: { flexGrow: 1, flexBasis: 0 },
  // With large text, an equal or shrunken share of the row is narrower than a word.
  labelWide: { flexBasis: 'auto' },
  unshrinking: { flexShrink: 0, maxWidth: '70%' },
}));
