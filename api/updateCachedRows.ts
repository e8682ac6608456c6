import type { DataTag, QueryClient, QueryKey } from "@tanstack/react-query";

/** Applies a saved change to a cached list, so that the list need not be downloaded again. */
export async function updateCachedRows<Row>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Row[], Error>,
  updateRows: (rows: Row[]) => Row[],
): Promise<void> {
  // A download that began before the change would overwrite it, so that one starts again.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Row[]>(queryKey, (rows) => rows && updateRows(rows));
  if (wasFetching) void queryClient.invalidateQueries({ queryKey });
}

/** Replaces the row that has `savedRow`'s ID, or else puts `savedRow` first. */
export function upsertRow<Row extends { id: string }>(rows: Row[], savedRow: Row): Row[] {
  if (!rows.some(({ id }) => id === savedRow.id)) return [savedRow, ...rows];
  return rows.map((row) => (row.id === savedRow.id ? savedRow : row));
}
