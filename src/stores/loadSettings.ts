import { useFeedLayoutStore } from './feedLayout';
import { useLocalePreferences } from './locale';
import { useThemeStore } from './theme';

/** Loads what the first render needs. The stores are named, since a phone creates each on first use. */
export async function loadSettings(): Promise<void> {
  const stores = [useThemeStore, useLocalePreferences, useFeedLayoutStore];
  await Promise.all(
    stores.map(async ({ persist }) => persist.hasHydrated() || persist.rehydrate()),
  );
}
