export const SPACING = { none: 0, small: 5, medium: 10, large: 15, section: 25 } as const;

export type Spacing = keyof typeof SPACING;

export const RADIUS = 5;
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;

/** Forms and prose stay within this width. */
export const MAX_CONTENT_WIDTH = 720;

/** Below this window width, divided by the font scale, controls leave out what they can. */
export const NARROW_WIDTH = 380;

/** Below this window width, divided by the font scale, text and buttons that share a row wrap. */
export const CRAMPED_WIDTH = 290;

/** Below this window height, divided by the font scale, screens leave out secondary bars. */
export const SHORT_HEIGHT = 700;

/** The shorter side of the smallest tablet's screen. */
export const MIN_TABLET_SIZE = 600;

/** The window widths from which each part of the wide layout appears. */
export const BREAKPOINTS = { sidebar: 700, listPane: 1000, todayPane: 1200 } as const;
