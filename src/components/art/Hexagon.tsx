import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

/** The SVG points of a hexagon that stands on a vertex. */
export function getHexagonPoints(centerX: number, centerY: number, radius: number): string {
  return Array.from({ length: 6 }, (_, index) => {
    const angle = (index * Math.PI) / 3;
    const x = centerX + radius * Math.sin(angle);
    const y = centerY - radius * Math.cos(angle);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }).join(' ');
}

type HexagonProps = { size: number; fill: string; stroke?: string };

export function Hexagon({ size, fill, stroke = fill }: HexagonProps) {
  const center = size / 2;
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Polygon
          points={getHexagonPoints(center, center, center - 0.75)}
          fill={fill}
          stroke={stroke}
        />
      </Svg>
    </View>
  );
}
