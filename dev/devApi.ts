export const DEV_API_PORT = 8000;

/** The dev API runs on the computer that serves the bundle. */
export function buildDevApiUrl(bundlerUrl: string): string {
  return `http://${new URL(bundlerUrl).hostname}:${DEV_API_PORT}`;
}
