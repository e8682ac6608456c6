export const FONT_FAMILIES = { medium: "Inter_500Medium", bold: "Inter_700Bold" };
