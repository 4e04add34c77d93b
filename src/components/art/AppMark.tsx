import { View } from 'react-native';
import Svg, { Path, Polygon } from 'react-native-svg';

import { useColors } from '@/stores/theme';

import { getHexagonPoints } from './Hexagon';

/** A hexagon threaded on a vertical line. */
export function AppMark({ size }: { size: number }) {
  const { outline } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Path d="M20 1v7M20 32v7" stroke={outline} strokeWidth={1.5} strokeLinecap="round" />
        <Polygon
          points={getHexagonPoints(20, 20, 12)}
          fill="none"
          stroke={outline}
          strokeWidth={1.5}
        />
        <Polygon points={getHexagonPoints(20, 20, 5.5)} fill={outline} />
      </Svg>
    </View>
  );
}
