/** Formats "https://www.example.com/about" as "example.com". */
export function formatHostname(url: string): string {
  return new URL(url).hostname.replace(/^www\./, "");
}
