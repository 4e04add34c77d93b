// iOS stores these values in a property list, so none of them may be `null` or `undefined`.

export type WidgetTone = 'plain' | 'green' | 'amber' | 'red';

export type WidgetRow = {
  marker: 'block' | 'event' | 'overlap' | 'dueItem';
  tone: WidgetTone;
  title: string;
  detail: string;
  accessibilityLabel: string;
  link: string;
};

export type TodayContent = {
  heading: string;
  /** "1 overlap | 2 due", or empty. */
  summary: string;
  link: string;
  rows: WidgetRow[];
  /** Includes the rows that were left out of `rows`. */
  totalRowCount: number;
  emptyMessage: string;
  /** `total` is empty on a day without meals. */
  kcal: { total: string; status: string; tone: WidgetTone; link: string };
};

/** `content` is shown from `startAt` until the next entry of the timeline. */
export type TimelineEntry = { startAt: number; content: TodayContent };

export type WidgetColors = {
  backgroundStart: string;
  backgroundEnd: string;
  text: string;
  secondaryText: string;
  tones: Record<WidgetTone, { text: string; fill: string }>;
};

export type WidgetUpdate = {
  timeline: TimelineEntry[];
  /** The colours for each of the system's appearances. */
  colors: { light: WidgetColors; dark: WidgetColors };
};

/** The Today and Quick add widgets of a phone's home screen. */
export type HomeWidgets = { updateWidgets: (update: WidgetUpdate) => Promise<void> };
