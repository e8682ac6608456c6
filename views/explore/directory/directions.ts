import { openURL } from "expo-linking";
import { Platform, type PlatformOSType } from "react-native";

import type { DirectoryListing } from "@/api/generated";
import { showToast } from "@/stores/toast";

type Destination = Pick<DirectoryListing, "name" | "lat" | "lng">;

export function buildDirectionsUrl(
  { name, lat, lng }: Destination,
  platform: PlatformOSType,
): string {
  const position = `${lat.toFixed(5)},${lng.toFixed(5)}`;
  if (platform !== "android") return `https://maps.apple.com/?daddr=${position}`;

  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ""));
  return `geo:${position}?q=${position}(${label})`;
}

export function openDirections(destination: Destination): void {
  openURL(buildDirectionsUrl(destination, Platform.OS)).catch(() =>
    showToast("We couldn't find a map app on this phone."),
  );
}
