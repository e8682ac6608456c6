import { useState } from "react";

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list or RefreshControl. Background refetches do not show the spinner. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
