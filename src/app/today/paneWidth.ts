/** In a module of its own, so that the shell can reserve the room before the pane has loaded. */
export const TODAY_PANE_WIDTH = 260;
