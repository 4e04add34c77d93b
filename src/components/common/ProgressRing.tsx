import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/constants/palettes';
import { useColors } from '@/stores/theme';

type ProgressRingProps = {
  /** Clamped to the range 0 to 1. */
  progress: number;
  size?: number;
  tone?: Tone;
};

/** Decorative: the value must also be given as text. */
export function ProgressRing({ progress, size = 24, tone }: ProgressRingProps) {
  const colors = useColors();
  const strokeWidth = size > 30 ? 4 : 3;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.hairline} />
        <Circle
          {...circle}
          stroke={tone ? colors[tone].mark : colors.outline}
          strokeDasharray={[circumference * Math.min(Math.max(progress, 0), 1), circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
    </View>
  );
}
