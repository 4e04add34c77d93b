// The library calls these components as plain functions, so the React Compiler must skip them.
'use no memo';

import type { ReactNode } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type HexColor,
} from 'react-native-android-widget';

import type { WidgetColors } from '@/core/widgets/homeWidgets';

export const FRAME_PADDING = 10;
const FRAME_RADIUS = 16;

/** Every palette colour is hexadecimal. */
export function toHexColor(color: string): HexColor {
  return color as HexColor;
}

export function getLinkProps(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

type WidgetFrameProps = ClickActionProps & {
  colors: WidgetColors;
  direction: 'row' | 'column';
  gap: number;
  children: ReactNode;
};

export function WidgetFrame({ colors, direction, gap, children, ...linkProps }: WidgetFrameProps) {
  return (
    <FlexWidget
      {...linkProps}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: direction,
        flexGap: gap,
        padding: FRAME_PADDING,
        borderRadius: FRAME_RADIUS,
        backgroundGradient: {
          from: toHexColor(colors.backgroundStart),
          to: toHexColor(colors.backgroundEnd),
          orientation: 'TL_BR',
        },
      }}
    >
      {children}
    </FlexWidget>
  );
}

type WidgetTextProps = { text: string; color: string; size?: number; isStrong?: boolean };

export function WidgetText({ text, color, size = 12, isStrong }: WidgetTextProps) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{
        color: toHexColor(color),
        fontSize: size,
        fontFamily: isStrong ? 'Oxanium_600SemiBold' : 'Oxanium_400Regular',
      }}
    />
  );
}

type WidgetIconProps = { path: string; color: string; size: number; isFilled?: boolean };

export function WidgetIcon({ path, color, size, isFilled }: WidgetIconProps) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${path}" fill="${isFilled ? color : 'none'}" stroke="${color}"
      stroke-width="${(1.25 * 24) / size}" stroke-linecap="round" stroke-linejoin="round" />
  </svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
