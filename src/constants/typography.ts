import type { TextStyle } from 'react-native';

import { getFontStack } from './fontStack';

export const FONTS = {
  regular: getFontStack('Oxanium-Regular'),
  semiBold: getFontStack('Oxanium-SemiBold'),
  prose: getFontStack('Exo2-Regular'),
  proseItalic: getFontStack('Exo2-Italic'),
  proseBold: getFontStack('Exo2-SemiBold'),
  proseBoldItalic: getFontStack('Exo2-SemiBoldItalic'),
};

export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.semiBold, fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  labelStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  prose: { fontFamily: FONTS.prose, fontSize: 16, lineHeight: 23 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** A title is large already, so it grows less than other text, which has no limit. */
export function getMaxFontScale(variant: TextVariant): number | undefined {
  return variant === 'title' ? 1.4 : undefined;
}

/** For the columns of the planner and the meal grid, which cannot grow with their text. */
export const MAX_GRID_FONT_SCALE = 1.5;
