import { requireNativeModule } from 'expo';
import type { JSX } from 'react';
import { requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import type { HomeWidgets, WidgetColors } from '@/core/widgets/homeWidgets';

import { QuickAddWidget } from './android/QuickAddWidget';
import { TodayWidget } from './android/TodayWidget';

/** Implemented in native/modules/WidgetHost.kt. */
type WidgetHostModule = {
  grantLauncherAccess: () => void;
  scheduleTodayUpdate: (instant: number) => void;
};

export const homeWidgets: HomeWidgets = {
  async updateWidgets({ timeline: [currentEntry, nextEntry], colors }) {
    function updateWidget(
      widgetName: string,
      renderLayout: (schemeColors: WidgetColors, info: WidgetInfo) => JSX.Element,
    ): Promise<void> {
      return requestWidgetUpdate({
        widgetName,
        renderWidget: (info) => ({
          light: renderLayout(colors.light, info),
          dark: renderLayout(colors.dark, info),
        }),
      });
    }

    const widgetHost = requireNativeModule<WidgetHostModule>('WidgetHost');
    widgetHost.grantLauncherAccess();
    if (nextEntry) widgetHost.scheduleTodayUpdate(nextEntry.startAt);
    if (currentEntry) {
      await updateWidget('Today', (schemeColors, { height }) => (
        <TodayWidget content={currentEntry.content} colors={schemeColors} height={height} />
      ));
    }
    await updateWidget('QuickAdd', (schemeColors, { width }) => (
      <QuickAddWidget colors={schemeColors} width={width} />
    ));
  },
};
