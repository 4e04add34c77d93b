import { PALETTES, type ColorScheme } from '@/constants/palettes';
import type { Services } from '@/core/services/services';
import type { WidgetColors } from '@/core/widgets/homeWidgets';
import { loadSettings } from '@/stores/loadSettings';
import { useThemeStore } from '@/stores/theme';

function getWidgetColors(systemScheme: ColorScheme): WidgetColors {
  const { mode, paletteName } = useThemeStore.getState();
  const { backgroundStart, backgroundEnd, text, secondaryText, field, green, amber, red } =
    PALETTES[paletteName][mode === 'system' ? systemScheme : mode];
  const tones = { plain: { text, fill: field }, green, amber, red };
  return { backgroundStart, backgroundEnd, text, secondaryText, tones };
}

/** Redraws the home screen widgets, and adds the tables that they depend on to `tableNames`. */
export async function refreshWidgets(
  { database, device, homeWidgets }: Services,
  tableNames?: Set<string>,
): Promise<void> {
  if (!homeWidgets) return;
  const { getTodayTimeline } = await import('@/core/widgets/todayTimeline');
  await loadSettings();
  const timeline = await database.read(
    (reader) => getTodayTimeline(reader, device.getLocaleSettings()),
    { tableNames },
  );
  const colors = { light: getWidgetColors('light'), dark: getWidgetColors('dark') };
  await homeWidgets.updateWidgets({ timeline, colors });
}
