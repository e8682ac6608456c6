import { QueryClient } from "@tanstack/react-query";

/** Long enough that moving between screens does not repeat their requests. */
const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode pauses while offline: a query would show its skeleton forever,
      // and a mutation would be replayed later.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: "always" },
    },
  });
}
