import { openBrowserAsync } from "expo-web-browser";

import { showToast } from "@/stores/toast";

/** Opens an HTTP or HTTPS URL in the in-app browser. Android rejects when it has no browser. */
export function openWebPage(url: string): void {
  openBrowserAsync(url).catch(() => showToast("We couldn't open that link."));
}
