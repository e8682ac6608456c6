import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useSettingsPrompt } from "./useSettingsPrompt";

import { type PositionResult, readPosition } from "@/services/readPosition";
import { showToast } from "@/stores/toast";
import type { Coordinates } from "@/utils/coordinates";

const positionQuery = queryOptions({
  queryKey: ["position"],
  queryFn: () => readPosition({ isUserInitiated: false }),
  // The user may be returning from Settings.
  refetchOnWindowFocus: "always",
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
export function usePositionRequest(onSuccess: (coordinates: Coordinates) => void): PositionRequest {
  const queryClient = useQueryClient();
  const showSettingsPrompt = useSettingsPrompt();

  function handleResult(result: PositionResult): void {
    queryClient.setQueryData(positionQuery.queryKey, result);
    if (result.coordinates) {
      onSuccess(result.coordinates);
    } else if (result.failure === "denied") {
      showSettingsPrompt("Location access is off", "Turn it on in Settings, or search for a city.");
    } else {
      showToast("We couldn't find you. Search for a city instead.");
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => readPosition({ isUserInitiated: true }),
    onSuccess: handleResult,
  });

  return { requestPosition: () => mutate(), isRequesting: isPending };
}
