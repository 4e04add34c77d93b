import { StyleSheet, useWindowDimensions } from 'react-native';

import { useOpenTag } from '@/app/tags/useOpenTag';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { wrapBubbleLabel } from '@/core/tagTree/bubbleLabel';
import type { Bubble } from '@/core/tagTree/bubbleLayout';
import { describeTagUsage } from '@/core/tagTree/tagUsage';

/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

export function BubbleButton({ bubble: { tag, x, y, r } }: { bubble: Bubble }) {
  const openTag = useOpenTag();
  const { fontScale } = useWindowDimensions();
  const diameter = 2 * r;
  const variant = getLabelVariant(diameter / fontScale);
  const characterWidth = TEXT_VARIANTS[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  const lines = wrapBubbleLabel(tag.label, Math.floor(diameter / characterWidth));

  return (
    <Touchable
      label={describeTagUsage(tag)}
      onPress={() => openTag(tag.id)}
      style={[
        styles.button,
        { left: x - r, top: y - r, width: diameter, height: diameter, borderRadius: r },
      ]}
    >
      {lines.map((line, index) => (
        <Text key={index} variant={variant} numberOfLines={1}>
          {line}
        </Text>
      ))}
      <Text variant="small">{tag.entryCount.toLocaleString()}</Text>
    </Touchable>
  );
}

function getLabelVariant(diameter: number): TextVariant {
  if (diameter >= 150) return 'heading';
  return diameter >= 110 ? 'labelStrong' : 'smallStrong';
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignItems: 'center', justifyContent: 'center', padding: 2 },
});
