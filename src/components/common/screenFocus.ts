import { createContext } from 'react';

/** False inside a screen that is mounted but covered by another. */
export const ScreenFocusContext = createContext(true);
