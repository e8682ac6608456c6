import { useState } from "react";

import { toApiError } from "@/api/ApiError";
import { showToast } from "@/stores/toast";

interface RefetchResult {
  error: Error | null;
}

/** Refetches one query or several. */
export type Refetch = () => Promise<RefetchResult | RefetchResult[]>;

export interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list or RefreshControl. Background refetches do not show the spinner. */
export function usePullToRefresh(refetch: Refetch): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setRefreshing(true);
    const results = [await refetch()].flat();
    setRefreshing(false);

    // Cached data stays on screen after a failure, which would otherwise look like a success.
    const error = results.find((result) => result.error)?.error;
    if (error) showToast(toApiError(error).message);
  }

  return { refreshing, onRefresh: () => void refreshData() };
}
