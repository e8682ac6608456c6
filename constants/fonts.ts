export const FONT_FAMILIES = { medium: "Inter_500Medium", bold: "Inter_700Bold" };

/** The 200% of WCAG and of Android. At iOS's largest scale, 357%, a button holds half a word. */
export const MAX_FONT_SCALE = 2;
/** Titles grow less, as the system's own do, and stay larger than body text. */
export const MAX_TITLE_FONT_SCALE = 1.6;
