import { createContext } from 'react';

/** False inside a screen that is mounted but covered by another. */
export const ScreenFocusContext = createContext(true);

/** True inside a screen that was rendered ahead of its first opening, until it is opened. */
export const ScreenPreloadContext = createContext(false);
