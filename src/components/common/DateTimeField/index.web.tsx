import { useState } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocale } from '@/stores/locale';
import { createThemedStyles, useColors } from '@/stores/theme';

import { Text } from '../Text';
import type { DateFieldProps, TimeFieldProps } from './types';

export function DateField({ value, ...props }: DateFieldProps) {
  const { formatDay } = useLocale();
  const text = value ? formatDay(value) : 'Choose a date';
  return (
    <PickerInput
      {...props}
      type="date"
      min="1000-01-01"
      max="9999-12-31"
      value={value ?? ''}
      text={text}
    />
  );
}

export function TimeField(props: TimeFieldProps) {
  const { formatLocalTime } = useLocale();
  return <PickerInput {...props} type="time" text={formatLocalTime(props.value)} />;
}

type PickerInputProps = TimeFieldProps & {
  type: 'date' | 'time';
  text: string;
  min?: string;
  max?: string;
};

/** Shows `text` until it has focus, and then the browser's own input and picker. */
function PickerInput({ label, value, text, onChange, ...props }: PickerInputProps) {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // While a segment is being typed, the input's value is empty or out of range.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  return (
    <View style={[styles.field, props.type === 'date' && styles.dateField]}>
      <Text
        aria-hidden
        color={value ? 'text' : 'secondaryText'}
        numberOfLines={1}
        style={isFocused && styles.invisible}
      >
        {text}
      </Text>
      <input
        {...props}
        required
        aria-label={label}
        value={incompleteValue ?? value}
        onChange={({ target }) => {
          setIncompleteValue(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setIncompleteValue(null);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          padding: `0 ${SPACING.medium}px`,
          border: 'none',
          borderRadius: RADIUS,
          outlineColor: colors.link,
          opacity: isFocused ? 1 : 0,
          background: 'none',
          color: colors.text,
          cursor: 'pointer',
          font: `${TEXT_VARIANTS.label.fontSize}px ${TEXT_VARIANTS.label.fontFamily}`,
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 4,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.medium,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  dateField: { flex: 5 },
  invisible: { opacity: 0 },
}));
