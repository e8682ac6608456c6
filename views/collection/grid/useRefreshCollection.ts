import { useCategories } from "@/hooks/categories";
import { useItems } from "@/hooks/items";
import { type RefreshProps, usePullToRefresh } from "@/hooks/usePullToRefresh";

/** Pull-to-refresh props that download the items and the categories again. */
export function useRefreshCollection(): RefreshProps {
  const { refetch: refetchItems } = useItems();
  const { refetch: refetchCategories } = useCategories();

  return usePullToRefresh(() => Promise.all([refetchItems(), refetchCategories()]));
}
