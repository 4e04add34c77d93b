export const FADE_DURATION_MS = 125;

/** A faster load shows no indicator, which avoids a flash. */
export const LOADING_INDICATOR_DELAY_MS = 400;

export const TOAST_DURATION_MS = 6_000;
