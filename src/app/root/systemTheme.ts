import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Colors } from '@/constants/palettes';
import type { ThemeMode } from '@/stores/theme';

/** Themes what the system draws: keyboards, pickers and the root view. */
export function applySystemTheme(mode: ThemeMode, colors: Colors): void {
  Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
  void setBackgroundColorAsync(colors.backgroundStart);
}
