import { Platform } from 'react-native';

/** Phones fall back to the system font for other scripts; a browser would fall back to a serif. */
export function getFontStack(fontFamily: string): string {
  return Platform.OS === 'web' ? `${fontFamily}, system-ui, sans-serif` : fontFamily;
}
