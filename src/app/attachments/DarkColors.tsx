import type { ReactNode } from 'react';

import { PALETTES } from '@/constants/palettes';
import { ColorsContext, useThemeStore } from '@/stores/theme';

/** Behind text that lies on a photo. Every dark palette shares this colour. */
export const OVERLAY_COLOR = PALETTES.iris.dark.scrim;

/** Gives `children` the dark variant of the user's palette, for controls on or around photos. */
export function DarkColors({ children }: { children: ReactNode }) {
  const paletteName = useThemeStore((state) => state.paletteName);
  return <ColorsContext value={PALETTES[paletteName].dark}>{children}</ColorsContext>;
}
