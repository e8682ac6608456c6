export const SCREEN_MARGIN = 18;
export const GRID_GAP = 6;
/** The smallest touch target in Apple's Human Interface Guidelines. */
export const MIN_TOUCH_SIZE = 44;
export const SHEET_TRANSITION_MS = 160;
