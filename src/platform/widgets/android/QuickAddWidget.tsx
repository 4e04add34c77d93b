'use no memo';

import { FlexWidget } from 'react-native-android-widget';

import { RADIUS, SPACING } from '@/constants/layout';
import type { WidgetColors } from '@/core/widgets/homeWidgets';

import { QUICK_ADD_BUTTONS } from '../quickAddButtons';
import {
  FRAME_PADDING,
  getLinkProps,
  toHexColor,
  WidgetFrame,
  WidgetIcon,
  WidgetText,
} from './widgetParts';

const MIN_BUTTON_WIDTH = 64;

export function QuickAddWidget({ colors, width }: { colors: WidgetColors; width: number }) {
  const buttonCount = Math.max(1, Math.floor((width - 2 * FRAME_PADDING) / MIN_BUTTON_WIDTH));
  return (
    <WidgetFrame colors={colors} direction="row" gap={SPACING.small}>
      {QUICK_ADD_BUTTONS.slice(0, buttonCount).map(({ label, link, iconPath }) => (
        <FlexWidget
          key={link}
          {...getLinkProps(link, `Add: ${label}`)}
          style={{
            width: 0,
            flex: 1,
            height: 'match_parent',
            alignItems: 'center',
            justifyContent: 'center',
            flexGap: 3,
            borderRadius: RADIUS,
            backgroundColor: toHexColor(colors.tones.plain.fill),
          }}
        >
          <WidgetIcon path={iconPath} color={colors.text} size={22} />
          <WidgetText text={label} color={colors.text} size={11} />
        </FlexWidget>
      ))}
    </WidgetFrame>
  );
}
