import { StyleSheet } from 'react-native';

import { AppMark } from '@/components/art/AppMark';
import { Background } from '@/components/common/Background';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/layout';
import { PALETTES, type PaletteName } from '@/constants/palettes';
import { ColorsContext, useResolvedScheme } from '@/stores/theme';

type PaletteSwatchProps = { paletteName: PaletteName; isSelected: boolean; onPress: () => void };

export function PaletteSwatch({ paletteName, isSelected, onPress }: PaletteSwatchProps) {
  const palette = PALETTES[paletteName];
  const colors = palette[useResolvedScheme()];
  return (
    <ColorsContext value={colors}>
      <Touchable
        role="radio"
        label={palette.label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[
          styles.swatch,
          isSelected && styles.selected,
          { borderColor: isSelected ? colors.outline : colors.hairline },
        ]}
      >
        <Background />
        <AppMark size={36} />
        <Text variant={isSelected ? 'smallStrong' : 'small'} numberOfLines={1}>
          {palette.label}
        </Text>
      </Touchable>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.medium,
    borderWidth: 1,
    overflow: 'hidden',
  },
  selected: { borderBottomWidth: 4, paddingBottom: SPACING.medium - 3 },
});
