import { Exo2_400Regular } from '@expo-google-fonts/exo-2/400Regular';
import { Exo2_400Regular_Italic } from '@expo-google-fonts/exo-2/400Regular_Italic';
import { Exo2_600SemiBold } from '@expo-google-fonts/exo-2/600SemiBold';
import { Exo2_600SemiBold_Italic } from '@expo-google-fonts/exo-2/600SemiBold_Italic';
import { Oxanium_400Regular } from '@expo-google-fonts/oxanium/400Regular';
import { Oxanium_600SemiBold } from '@expo-google-fonts/oxanium/600SemiBold';
import { loadAsync } from 'expo-font';

/** The fonts are bundled assets, so this makes no outside request. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    'Oxanium-Regular': Oxanium_400Regular,
    'Oxanium-SemiBold': Oxanium_600SemiBold,
    'Exo2-Regular': Exo2_400Regular,
    'Exo2-Italic': Exo2_400Regular_Italic,
    'Exo2-SemiBold': Exo2_600SemiBold,
    'Exo2-SemiBoldItalic': Exo2_600SemiBold_Italic,
  });
}
