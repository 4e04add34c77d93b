import type { HomeWidgets, WidgetUpdate } from '@/core/widgets/homeWidgets';

export function createFakeHomeWidgets() {
  const updates: WidgetUpdate[] = [];
  const homeWidgets: HomeWidgets = { updateWidgets: async (update) => void updates.push(update) };
  return { ...homeWidgets, updates };
}
