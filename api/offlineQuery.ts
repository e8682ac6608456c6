import type { DataTag, QueryClient, QueryFunction, QueryKey } from "@tanstack/react-query";
import type { ZodType } from "zod";

import { readStoredValue, writeStoredValue } from "@/utils/deviceStorage";

const OFFLINE_KEY_PREFIX = "offline";

type OfflineQueryKey<Data> = DataTag<QueryKey, Data, Error>;

interface OfflineQuery<Data> {
  queryKey: OfflineQueryKey<Data>;
  queryFn: QueryFunction<Data>;
  initialData: () => Data | undefined;
  initialDataUpdatedAt: number;
  gcTime: number;
}

export interface RefetchOptions {
  /** Downloads even if the device's copy is recent, for a caller that misses a row in that copy. */
  refetchOnMount: "always";
}

/** Options for a query that starts from the device's copy of its data and then refreshes it. */
export function defineOfflineQuery<Data>(
  storageKey: string,
  schema: ZodType<Data>,
  queryFn: QueryFunction<Data>,
): OfflineQuery<Data> {
  const queryKey: QueryKey = [OFFLINE_KEY_PREFIX, storageKey];

  return {
    queryKey: queryKey as OfflineQueryKey<Data>,
    queryFn,
    initialData: () => readStoredValue(storageKey, schema),
    initialDataUpdatedAt: 0,
    gcTime: Infinity,
  };
}

/** Stores each offline query's data when it changes. Returns the unsubscribe function. */
export function persistOfflineQueries(queryClient: QueryClient): () => void {
  const queryCache = queryClient.getQueryCache();
  const storedData = new Map(
    queryCache.getAll().map((query) => [query.queryHash, query.state.data]),
  );

  return queryCache.subscribe(({ type, query }) => {
    const [prefix, storageKey] = query.queryKey;
    const { data } = query.state;
    if (prefix !== OFFLINE_KEY_PREFIX || data === undefined) return;
    // A refetch that changes nothing keeps the same object, and the guide is a megabyte to write.
    if (data === storedData.get(query.queryHash)) return;

    storedData.set(query.queryHash, data);
    // A query is added with the data that it read from the device.
    if (type !== "added") writeStoredValue(storageKey, data);
  });
}
