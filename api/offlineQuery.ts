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

/** Stores each offline query's data when it is fetched or set. Returns the unsubscribe function. */
export function persistOfflineQueries(queryClient: QueryClient): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return;
    const [prefix, storageKey] = event.query.queryKey;
    if (prefix === OFFLINE_KEY_PREFIX) writeStoredValue(storageKey, event.query.state.data);
  });
}
