import { Platform } from 'react-native';

import type { Colors } from '@/constants/palettes';
import { FONTS } from '@/constants/typography';
import type { SpanStyle } from '@/core/markdown/spans';

/** The properties that mean the same in React Native and in CSS. */
export type SpanTextStyle = {
  color?: string;
  backgroundColor?: string;
  fontFamily?: string;
  fontSize?: number;
  lineHeight?: number;
  textDecorationLine?: 'none' | 'underline' | 'line-through';
};

export const CODE_TEXT_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', web: 'ui-monospace, monospace' }) ?? 'monospace',
  fontSize: 14,
};

const HEADING_TEXT_STYLES = {
  heading1: { fontFamily: FONTS.semiBold, fontSize: 23, lineHeight: 31 },
  heading2: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 28 },
  heading3: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 25 },
};

/** How a span differs from plain prose, in the editors and in rendered text alike. */
export function getSpanTextStyle(styles: readonly SpanStyle[], colors: Colors): SpanTextStyle {
  const hasStyle = (style: SpanStyle) => styles.includes(style);
  const isBold = hasStyle('bold') || hasStyle('tag');
  return {
    ...(isBold && { fontFamily: FONTS.proseBold }),
    ...(hasStyle('italic') && { fontFamily: isBold ? FONTS.proseBoldItalic : FONTS.proseItalic }),
    ...(hasStyle('heading1') && HEADING_TEXT_STYLES.heading1),
    ...(hasStyle('heading2') && HEADING_TEXT_STYLES.heading2),
    ...(hasStyle('heading3') && HEADING_TEXT_STYLES.heading3),
    ...(hasStyle('quote') && { color: colors.secondaryText }),
    ...(hasStyle('code') && { ...CODE_TEXT_STYLE, backgroundColor: colors.field }),
    ...(hasStyle('tag') && { color: colors.link }),
    ...(hasStyle('link') && { color: colors.link, textDecorationLine: 'underline' }),
    ...(hasStyle('strike') && { textDecorationLine: 'line-through' }),
    ...(hasStyle('mark') && { color: colors.secondaryText, textDecorationLine: 'none' }),
  };
}
