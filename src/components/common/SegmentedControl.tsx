import { CONTROL_HEIGHT } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import type { Option } from './Select';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useWindowLayout';

const MIN_SEGMENT_WEIGHT = 6;

type SegmentedControlProps<Value> = {
  label: string;
  /** `tab` switches between views; `radio` sets a value. */
  role?: 'tab' | 'radio';
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  role = 'radio',
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  return (
    <Row role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        // On a small phone, equal segments are narrower than a word like "Breakfast".
        const flex = isNarrow ? Math.max(option.label.length, MIN_SEGMENT_WEIGHT) : 1;
        return (
          <Touchable
            key={option.label}
            role={role}
            label={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flex }, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'labelStrong' : 'label'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexGrow: 1, flexShrink: 1 },
  segment: {
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.field, borderBottomWidth: 4, paddingTop: 3 },
}));
