import { create } from "zustand";

const useSheetStore = create(() => ({ openSheetCount: 0 }));

export function useIsSheetOpen(): boolean {
  return useSheetStore((state) => state.openSheetCount > 0);
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}
