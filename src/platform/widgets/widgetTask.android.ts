import { registerWidgetTaskHandler } from 'react-native-android-widget';

/**
 * Calls `refreshWidgets` when a widget is added, resized or due for an update. Call this at the top
 * level of the entry point: the system can start the app for the task alone.
 */
export function registerWidgetTask(refreshWidgets: () => Promise<unknown>): void {
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') await refreshWidgets();
  });
}
