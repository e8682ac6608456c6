import { getSessionToken } from "@/stores/session";

export interface LiveUpdates {
  /** Resolves once the server has sent anything since the previous call, or after `timeoutMs`. */
  waitForUpdate: (timeoutMs: number) => Promise<void>;
  close: () => void;
}

/**
 * Listens to the user's events. They only shorten the wait between polls, so their content is not
 * read, and a socket that fails needs no handling.
 */
export function openLiveUpdates(apiUrl: string): LiveUpdates {
  let signalUpdate: () => void;
  const createSignal = (): Promise<void> => new Promise((resolve) => (signalUpdate = resolve));
  let nextUpdate = createSignal();

  const socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/ws`);
  socket.onopen = () => socket.send(JSON.stringify({ token: getSessionToken() }));
  socket.onmessage = () => signalUpdate();

  async function waitForUpdate(timeoutMs: number): Promise<void> {
    const timer = setTimeout(signalUpdate, timeoutMs);
    await nextUpdate;
    clearTimeout(timer);
    nextUpdate = createSignal();
  }

  return { waitForUpdate, close: () => socket.close() };
}
