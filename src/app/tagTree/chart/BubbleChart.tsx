import { Canvas, Circle, DashPathEffect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '@/constants/palettes';
import type { TagKind } from '@/core/database/schema/tags';
import type { Bubble } from '@/core/tagTree/bubbleLayout';
import { useColors } from '@/stores/theme';

import { BubbleButton } from './BubbleButton';

type BubbleStyle = {
  fill: 'hairline' | 'field' | 'panel';
  stroke: 'outline' | 'hairline';
  isDashed?: boolean;
};

const BUBBLE_STYLES: Record<TagKind, BubbleStyle> = {
  topic: { fill: 'hairline', stroke: 'outline' },
  person: { fill: 'panel', stroke: 'outline' },
  event: { fill: 'panel', stroke: 'outline', isDashed: true },
  plain: { fill: 'field', stroke: 'hairline' },
};

/** Skia draws the circles. Buttons lie over them, for system text, focus and screen readers. */
export function BubbleChart({ bubbles }: { bubbles: readonly Bubble[] }) {
  const colors = useColors();
  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Canvas style={styles.canvas}>
          {bubbles.map((bubble) => (
            <BubbleCircle key={bubble.tag.id} bubble={bubble} colors={colors} />
          ))}
        </Canvas>
      </View>
      {bubbles.map((bubble) => (
        <BubbleButton key={bubble.tag.id} bubble={bubble} />
      ))}
    </>
  );
}

function BubbleCircle({ bubble: { tag, x, y, r }, colors }: { bubble: Bubble; colors: Colors }) {
  const { fill, stroke, isDashed } = BUBBLE_STYLES[tag.kind];
  return (
    <>
      <Circle cx={x} cy={y} r={r} color={colors[fill]} />
      <Circle cx={x} cy={y} r={r} color={colors[stroke]} style="stroke" strokeWidth={1}>
        {isDashed && <DashPathEffect intervals={[5, 4]} />}
      </Circle>
    </>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
