import type { QueryClient, QueryKey } from "@tanstack/react-query";

export interface EditableRow {
  id: string;
  /** The version that an update must send back. */
  updatedAt: string;
}

/** The write operations of a resource that editors maintain. */
export interface EditableResource<Row extends EditableRow, Body> {
  createRow: (options: { body: Body & { id: string } }) => Promise<{ data: Row }>;
  updateRow: (options: {
    path: { id: string };
    body: Body & { updatedAt: string };
  }) => Promise<{ data: Row }>;
  deleteRow: (options: { path: { id: string } }) => Promise<unknown>;
  /** Resolves once the open screens show the change. `savedRow` is null after a deletion. */
  updateCache: (queryClient: QueryClient, id: string, savedRow: Row | null) => Promise<void>;
}

/** Downloads the queries that a screen shows, and drops the others so that none opens stale. */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): Promise<void> {
  for (const queryKey of queryKeys) queryClient.removeQueries({ queryKey, type: "inactive" });
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
