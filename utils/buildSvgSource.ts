/** An image source for ASCII `svg`. On Android, expo-image decodes every data URI as Base64. */
export function buildSvgSource(svg: string): { uri: string } {
  return { uri: `data:image/svg+xml;base64,${btoa(svg)}` };
}
