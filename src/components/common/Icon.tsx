import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors } from '@/stores/theme';

import { getTextColor, type TextColor } from './Text';

type IconProps = { icon: LucideIcon; size?: number; color?: TextColor };

export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={getTextColor(colors, color)}
        strokeWidth={1.25}
        absoluteStrokeWidth
      />
    </View>
  );
}
