import { create } from "zustand";

export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

/** Briefly confirms an action whose effect is not on screen. */
export function showToast(message: string): void {
  useToastStore.setState({ message });
}

export function hideToast(): void {
  useToastStore.setState({ message: null });
}
