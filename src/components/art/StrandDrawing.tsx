import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Polygon } from 'react-native-svg';

import { useColors } from '@/stores/theme';

import { getHexagonPoints } from './Hexagon';

const SIZE = 180;
const CENTER = SIZE / 2;

/** The line drawing of an empty state: `icon` inside a hexagon on the strand. */
export function StrandDrawing({ icon: Glyph }: { icon: LucideIcon }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <G fill="none" stroke={colors.hairline} strokeLinecap="round">
          <Polygon points={getHexagonPoints(CENTER, CENTER, 60)} strokeDasharray={[3, 5]} />
          <Path d="M104 13h44M104 20h26M32 160h44M50 167h26M150 86h26M150 94h16M4 86h26M14 94h16" />
        </G>
        <G fill="none" stroke={colors.outline}>
          <Path d="M90 0v10M90 22v22M90 136v22M90 170v10" />
          <Polygon points={getHexagonPoints(CENTER, 16, 6)} fill={colors.outline} />
          <Polygon points={getHexagonPoints(CENTER, CENTER, 46)} fill={colors.panel} />
          <Polygon points={getHexagonPoints(CENTER, 164, 6)} />
        </G>
      </Svg>
      <View style={styles.glyph}>
        <Glyph size={38} color={colors.text} strokeWidth={1.25} absoluteStrokeWidth />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
