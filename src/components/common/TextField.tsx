import type { LucideIcon } from 'lucide-react-native';
import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { createThemedStyles, useColors } from '@/stores/theme';

import { Caption } from './Caption';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export type PlainInputProps = TextInputProps & {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
};

/** A text input without a frame, for editing text in place. */
export function PlainInput({ label, variant = 'label', style, ...props }: PlainInputProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.link}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[TEXT_VARIANTS[variant], styles.plainInput, style]}
    />
  );
}

export type TextFieldProps = PlainInputProps & {
  icon?: LucideIcon;
  error?: string;
  /** A unit shown after the input, such as "kcal". */
  suffix?: string;
  /** Takes the remaining width of its row. */
  isFlexible?: boolean;
};

export function TextField({
  icon,
  error,
  suffix,
  isFlexible,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column isFlexible={isFlexible}>
      <Row
        gap="none"
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          icon && styles.withIcon,
        ]}
      >
        {icon && <Icon icon={icon} color="secondaryText" />}
        <PlainInput
          {...props}
          aria-invalid={Boolean(error)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.framedInput, style]}
        />
        {suffix ? <Caption style={styles.suffix}>{suffix}</Caption> : null}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plainInput: {
    color: colors.text,
    padding: 0,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  frame: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.field,
  },
  suffix: { paddingRight: SPACING.medium },
  withIcon: { paddingLeft: SPACING.medium },
  focused: { borderColor: colors.link, boxShadow: `inset 0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.red.mark },
  framedInput: {
    flex: 1,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 13,
    verticalAlign: 'top',
  },
}));
