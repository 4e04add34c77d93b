import { Text } from '@/components/common/Text';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

type DayToggleProps = Omit<TouchableProps, 'children'> & { text: string; isSelected: boolean };

/** One of seven equal buttons in a row. `hitSlop` covers the gaps, for the narrowest phones. */
export function DayToggle({ text, isSelected, style, ...props }: DayToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-checked={isSelected}
      hitSlop={SPACING.small / 2}
      style={[styles.toggle, isSelected && styles.selected, style]}
    >
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.primary },
}));
