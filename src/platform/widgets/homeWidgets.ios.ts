import { createWidget } from 'expo-widgets';

import type { HomeWidgets } from '@/core/widgets/homeWidgets';

import { QUICK_ADD_SYMBOL_BUTTONS, QuickAddWidget } from './ios/QuickAddWidget';
import { TodayWidget } from './ios/TodayWidget';

const todayWidget = createWidget('Today', TodayWidget);
const quickAddWidget = createWidget('QuickAdd', QuickAddWidget);

export const homeWidgets: HomeWidgets = {
  updateWidgets({ timeline, colors }) {
    todayWidget.updateTimeline(
      timeline.map(({ startAt, content }) => ({
        date: new Date(startAt),
        props: { content, colors },
      })),
    );
    quickAddWidget.updateSnapshot({ buttons: QUICK_ADD_SYMBOL_BUTTONS, colors });
    return Promise.resolve();
  },
};
