import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenFocusContext } from '@/components/common/screenFocus';
import { WindowFrame } from '@/components/common/WindowFrame';
import { SPACING } from '@/constants/layout';

import { ScreenLayer } from './ScreenLayer';

export function PhoneScreenFrame({ children }: { children: ReactNode }) {
  return (
    <WindowFrame padding={SPACING.medium}>
      <ScreenFocusContext value={useIsFocused()}>
        <ScreenLayer isVisible>{children}</ScreenLayer>
      </ScreenFocusContext>
    </WindowFrame>
  );
}
