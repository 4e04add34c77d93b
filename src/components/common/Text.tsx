import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors, Tone } from '@/constants/palettes';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { createThemedStyles } from '@/stores/theme';

export type TextColor = 'text' | 'secondaryText' | 'link' | 'onPrimary' | Tone;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
  /** Takes the remaining width of its row. */
  isFlexible?: boolean;
};

export function getTextColor(colors: Colors, color: TextColor): string {
  const value = colors[color];
  return typeof value === 'string' ? value : value.text;
}

export function Text({
  variant = 'label',
  color = 'text',
  isCentered,
  isFlexible,
  style,
  ...props
}: TextProps) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        styles[variant],
        styles[color],
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  ...TEXT_VARIANTS,
  text: { color: colors.text },
  secondaryText: { color: colors.secondaryText },
  link: { color: colors.link },
  onPrimary: { color: colors.onPrimary },
  green: { color: colors.green.text },
  amber: { color: colors.amber.text },
  red: { color: colors.red.text },
  centered: { textAlign: 'center' },
  // Without `minWidth`, a browser keeps clamped text as wide as its longest word.
  flexible: { flex: 1, minWidth: 0 },
}));
