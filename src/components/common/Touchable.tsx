import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { getSpaceKeyProps } from './spaceKey';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress' | 'disabled'> & {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a role, a name, and hover, pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isDisabled,
  style,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...(role !== 'button' && !isDisabled && getSpaceKeyProps(onPress))}
      {...props}
      style={({ pressed }) => [
        styles.base,
        style,
        isHovered && styles.hovered,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: { borderRadius: RADIUS, outlineColor: colors.link, outlineOffset: -1 },
  // An inset shadow tints the control without replacing its own background.
  hovered: { boxShadow: `inset 0 0 0 2000px ${colors.hover}` },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
