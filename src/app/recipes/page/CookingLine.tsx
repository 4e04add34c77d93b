import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hexagon } from '@/components/art/Hexagon';
import { playHapticTick } from '@/components/common/haptics';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/stores/theme';

const STEP_MARKER_SIZE = 28;
const INGREDIENT_MARKER_SIZE = 20;

/** An ingredient or step that the cook ticks off. The tick lasts while the page is open. */
export function CookingLine({ text, stepNumber }: { text: string; stepNumber?: number }) {
  const styles = useStyles();
  const colors = useColors();
  const [isChecked, setIsChecked] = useState(false);

  function toggleChecked() {
    playHapticTick();
    setIsChecked(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      label={stepNumber ? `Step ${stepNumber}: ${text}` : text}
      aria-checked={isChecked}
      onPress={toggleChecked}
      style={styles.line}
    >
      <View style={styles.marker}>
        <Hexagon
          size={stepNumber ? STEP_MARKER_SIZE : INGREDIENT_MARKER_SIZE}
          fill={isChecked ? colors.primary : colors.field}
          stroke={isChecked ? colors.primary : colors.outline}
        />
        <View style={[StyleSheet.absoluteFill, styles.marker]}>
          {isChecked ? (
            <Icon icon={Check} size={13} color="onPrimary" />
          ) : (
            <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
              {stepNumber}
            </Text>
          )}
        </View>
      </View>
      <Text
        variant="prose"
        color={isChecked ? 'secondaryText' : 'text'}
        isFlexible
        style={[styles.text, isChecked && styles.checked]}
      >
        {text}
      </Text>
    </Touchable>
  );
}

export function CookingHeading({ line }: { line: string }) {
  const styles = useStyles();
  return (
    <Text
      variant="labelStrong"
      color="secondaryText"
      role="heading"
      aria-level={3}
      style={styles.heading}
    >
      {line.replace(/:$/, '')}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.medium,
    paddingVertical: 8,
    borderRadius: 0,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  marker: {
    width: STEP_MARKER_SIZE,
    height: STEP_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { paddingTop: 2 },
  checked: { textDecorationLine: 'line-through' },
  heading: { paddingTop: SPACING.large },
}));
