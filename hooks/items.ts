import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { z } from "zod";

import {
  type CollectionItem,
  type CollectionItemRequest,
  createItem,
  deleteItem,
  listItems,
  updateItem,
} from "@/api/generated";
import { zCollectionItem } from "@/api/generated/zod.gen";
import { defineOfflineQuery } from "@/api/offlineQuery";
import { prefetchThumbnails } from "@/api/prefetchThumbnails";
import { updateCachedRows, upsertRow } from "@/api/updateCachedRows";
import { useIsSignedIn } from "@/stores/session";

/** The server's maximum. */
const PAGE_SIZE = 200;

export type ItemInput = CollectionItemRequest & { id: string };
type ItemMutation = UseMutationResult<CollectionItem, Error, ItemInput>;

async function syncItems(): Promise<CollectionItem[]> {
  const items: CollectionItem[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await listItems({ query: { cursor, pageSize: PAGE_SIZE } });
    items.push(...page.results);
    cursor = page.next ?? undefined;
  } while (cursor);

  const covers = items.flatMap(({ photos }) => photos.slice(0, 1));
  const otherPhotos = items.flatMap(({ photos }) => photos.slice(1));
  void prefetchThumbnails([...covers, ...otherPhotos]);
  return items;
}

export const itemsQuery = defineOfflineQuery<CollectionItem[]>(
  "items",
  z.array(zCollectionItem),
  syncItems,
);

/** The whole collection, newest first. For a guest, `data` stays undefined. */
export function useItems(): UseQueryResult<CollectionItem[]> {
  return useQuery({ ...itemsQuery, enabled: useIsSignedIn() });
}

function useItemMutation(
  sendRequest: (input: ItemInput) => Promise<{ data: CollectionItem }>,
): ItemMutation {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (input) => (await sendRequest(input)).data,
    onSuccess: (item) =>
      updateCachedRows(queryClient, itemsQuery.queryKey, (items) => upsertRow(items, item)),
  });
}

export function useCreateItem(): ItemMutation {
  return useItemMutation((body) => createItem({ body }));
}

export function useUpdateItem(): ItemMutation {
  return useItemMutation(({ id, ...body }) => updateItem({ path: { id }, body }));
}

export function useDeleteItem(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id) => deleteItem({ path: { id } }),
    onSuccess: (_response, itemId) =>
      updateCachedRows(queryClient, itemsQuery.queryKey, (items) =>
        items.filter(({ id }) => id !== itemId),
      ),
  });
}
