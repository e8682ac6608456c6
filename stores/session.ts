import { create } from "zustand";

/** What the app asks for after a sign-in by email code. */
export type AccountSetupStep = "displayNameAndPassword" | "password";

interface SessionState {
  /** Null for a guest. */
  token: string | null;
  accountSetupStep: AccountSetupStep | null;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  accountSetupStep: null,
}));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

export function startSession(
  token: string,
  accountSetupStep: AccountSetupStep | null = null,
): void {
  useSessionStore.setState({ token, accountSetupStep });
}

export function finishAccountSetup(): void {
  useSessionStore.setState({ accountSetupStep: null });
}

export function endSession(): void {
  useSessionStore.setState({ token: null, accountSetupStep: null });
}
