import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { PALETTES } from '@/constants/palettes';
import { ColorsContext, useResolvedScheme, useThemeStore } from '@/stores/theme';

import { applySystemTheme } from './systemTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { mode, paletteName } = useThemeStore();
  const scheme = useResolvedScheme();
  const colors = PALETTES[paletteName][scheme];

  useEffect(() => applySystemTheme(mode, colors), [mode, colors]);

  return (
    <ColorsContext value={colors}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorsContext>
  );
}
