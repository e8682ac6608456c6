import * as Location from "expo-location";

import type { Coordinates } from "@/utils/coordinates";

/** Indoors a fix can take minutes, and expo-location has no timeout of its own. */
export const POSITION_TIMEOUT_MS = 8000;

export type PositionFailure = "denied" | "unavailable";

export type PositionResult =
  | { coordinates: Coordinates; failure?: undefined }
  | { coordinates?: undefined; failure: PositionFailure };

interface PositionOptions {
  /** When false, a system dialog that the user has already answered is not shown again. */
  isUserInitiated: boolean;
}

async function ensurePermission({ isUserInitiated }: PositionOptions): Promise<boolean> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (granted) return true;
  if (status === Location.PermissionStatus.DENIED && !isUserInitiated) return false;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

function readCoordinates({ isUserInitiated }: PositionOptions): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: isUserInitiated })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function readPosition(options: PositionOptions): Promise<PositionResult> {
  try {
    if (!(await ensurePermission(options))) return { failure: "denied" };
    return { coordinates: await readCoordinates(options) };
  } catch {
    return { failure: "unavailable" };
  }
}
