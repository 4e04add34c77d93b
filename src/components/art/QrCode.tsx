import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { RADIUS } from '@/constants/layout';

const MODULE_SIZE = 5;
const QUIET_ZONE_MODULE_COUNT = 4;

/** Black on white in every theme, since not all scanners read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const path = data
    .flatMap((modules, y) => modules.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size * MODULE_SIZE} height={size * MODULE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS, backgroundColor: 'white' },
});
