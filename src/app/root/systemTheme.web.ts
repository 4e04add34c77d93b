import type { Colors } from '@/constants/palettes';
import type { ThemeMode } from '@/stores/theme';

/** Themes what the browser draws: pickers, scroll bars and the window's title bar. */
export function applySystemTheme(mode: ThemeMode, colors: Colors): void {
  const { style } = document.documentElement;
  style.colorScheme = mode === 'system' ? 'light dark' : mode;
  style.backgroundColor = colors.backgroundStart;
  style.scrollbarColor = `${colors.hairline} transparent`;
  document
    .querySelector('meta[name="theme-color"]')
    ?.setAttribute('content', colors.backgroundStart);
}
