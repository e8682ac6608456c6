import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { useSettingsPrompt } from "./useSettingsPrompt";

import { type PositionResult, readPosition } from "@/services/readPosition";
import { showToast } from "@/stores/toast";
import type { Coordinates } from "@/utils/coordinates";

const POSITION_KEY = ["position"];
/** A new position reloads the directory, which must not happen after a short switch of apps. */
const POSITION_STALE_TIME_MS = 10 * 60_000;

/** Replaces an "unavailable" `result` with the cached coordinates, if there are any. */
function applyCachedFallback(queryClient: QueryClient, result: PositionResult): PositionResult {
  const cachedResult = queryClient.getQueryData<PositionResult>(POSITION_KEY);
  return result.failure === "unavailable" && cachedResult?.coordinates ? cachedResult : result;
}

const positionQuery = queryOptions<PositionResult>({
  queryKey: POSITION_KEY,
  queryFn: async ({ client }) =>
    applyCachedFallback(client, await readPosition({ isUserInitiated: false })),
  // A failure is read again on every focus, because the user may be returning from Settings.
  staleTime: ({ state }) => (state.data?.coordinates ? POSITION_STALE_TIME_MS : 0),
});

/** Undefined until the device answers. When not enabled, it gives only an earlier answer. */
export function useCurrentPosition({
  isEnabled,
}: {
  isEnabled: boolean;
}): PositionResult | undefined {
  return useQuery({ ...positionQuery, enabled: isEnabled }).data;
}

interface PositionRequest {
  requestPosition: () => void;
  isRequesting: boolean;
}

/** For a "Use my location" control. It asks for permission, and explains a failure to the user. */
export function usePositionRequest(
  onSuccess: (coordinates: Coordinates) => void,
  { isHighAccuracy = false } = {},
): PositionRequest {
  const queryClient = useQueryClient();
  const showSettingsPrompt = useSettingsPrompt();

  function handleResult(result: PositionResult): void {
    queryClient.setQueryData(POSITION_KEY, applyCachedFallback(queryClient, result));
    if (result.coordinates) {
      onSuccess(result.coordinates);
    } else if (result.failure === "denied") {
      showSettingsPrompt("Location access is off", "Turn it on in Settings, or search for a city.");
    } else {
      showToast("We couldn't find you. Search for a city instead.");
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => readPosition({ isUserInitiated: true, isHighAccuracy }),
    onSuccess: handleResult,
  });

  return { requestPosition: () => mutate(), isRequesting: isPending };
}
