/** Only Android starts the app to draw a widget. */
export function registerWidgetTask(_refreshWidgets: () => Promise<unknown>): void {}
