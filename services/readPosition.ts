import * as Location from "expo-location";

import type { Coordinates } from "@/utils/coordinates";

/** Indoors a fix can take minutes, and expo-location has no timeout of its own. */
export const POSITION_TIMEOUT_MS = 8000;
/** Includes the time that the user spends in Android's dialog for turning location on. */
const USER_INITIATED_TIMEOUT_MS = 30_000;

export type PositionFailure = "denied" | "unavailable";

export type PositionResult =
  | { coordinates: Coordinates; failure?: undefined }
  | { coordinates?: undefined; failure: PositionFailure };

interface PositionOptions {
  /** When false, a system dialog that the user has already answered is not shown again. */
  isUserInitiated: boolean;
  /** Requests an accuracy of about 10 m instead of 100 m, which takes longer. */
  isHighAccuracy?: boolean;
}

async function ensurePermission({ isUserInitiated }: PositionOptions): Promise<boolean> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (granted) return true;
  if (status === Location.PermissionStatus.DENIED && !isUserInitiated) return false;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

function readCoordinates({
  isUserInitiated,
  isHighAccuracy,
}: PositionOptions): Promise<Coordinates> {
  const timeoutMs = isUserInitiated ? USER_INITIATED_TIMEOUT_MS : POSITION_TIMEOUT_MS;
  const accuracy = isHighAccuracy ? Location.Accuracy.High : Location.Accuracy.Balanced;

  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, timeoutMs);
    Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: isUserInitiated })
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
