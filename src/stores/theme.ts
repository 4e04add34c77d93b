import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Colors, type ColorScheme, type PaletteName } from '@/constants/palettes';

import { createPersistedStore } from './persistedStore';

export type ThemeMode = ColorScheme | 'system';

type ThemeSettings = { mode: ThemeMode; paletteName: PaletteName };

export const useThemeStore = createPersistedStore<ThemeSettings>('theme', {
  mode: 'system',
  paletteName: 'iris',
});

export function updateTheme(values: Partial<ThemeSettings>): void {
  useThemeStore.setState(values);
}

export function useResolvedScheme(): ColorScheme {
  const mode = useThemeStore((state) => state.mode);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return mode === 'system' ? systemScheme : mode;
}

export const ColorsContext = createContext<Colors>(PALETTES.iris.light);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook for a style sheet that is built once for each set of colours. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = new Map<Colors, Styles>();

  function getStyleSheet(colors: Colors): Styles {
    const styleSheet = styleSheets.get(colors) ?? StyleSheet.create(buildStyles(colors));
    styleSheets.set(colors, styleSheet);
    return styleSheet;
  }

  return () => getStyleSheet(useColors());
}
