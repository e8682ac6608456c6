import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { z } from "zod";

import { accountQuery } from "./account";

import { hasErrorCode, ignoreNotFound } from "@/api/ApiError";
import {
  type CollectionItem,
  type CollectionItemRequest,
  createItem,
  deleteItem,
  listItems,
  updateItem,
} from "@/api/generated";
import { zCollectionItem } from "@/api/generated/zod.gen";
import { defineOfflineQuery, type RefetchOptions } from "@/api/offlineQuery";
import { updateCachedRows, upsertRow } from "@/api/updateCachedRows";
import { useIsSignedIn } from "@/stores/session";

/** The server's maximum. */
const PAGE_SIZE = 200;

export type ItemInput = CollectionItemRequest & { id: string };
type ItemMutation = UseMutationResult<CollectionItem, Error, ItemInput>;

async function fetchAllItems(): Promise<CollectionItem[]> {
  const items: CollectionItem[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await listItems({ query: { cursor, pageSize: PAGE_SIZE } });
    items.push(...page.results);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

export const itemsQuery = defineOfflineQuery<CollectionItem[]>(
  "items",
  z.array(zCollectionItem),
  fetchAllItems,
);

/** The whole collection, newest first. For a guest, `data` stays undefined. */
export function useItems(options?: RefetchOptions): UseQueryResult<CollectionItem[]> {
  return useQuery({ ...itemsQuery, ...options, enabled: useIsSignedIn() });
}

function useItemMutation(
  sendRequest: (input: ItemInput) => Promise<{ data: CollectionItem }>,
): ItemMutation {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (input) => (await sendRequest(input)).data,
    onSuccess: (item) =>
      updateCachedRows(queryClient, itemsQuery.queryKey, (items) => upsertRow(items, item)),
    onError: (error) => {
      // useAddItem expected this save to fit, so the cached plan or count is out of date.
      if (!hasErrorCode(error, "collection_limit_exceeded")) return;
      void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
      void queryClient.invalidateQueries({ queryKey: itemsQuery.queryKey });
    },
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
    mutationFn: (id) => deleteItem({ path: { id } }).catch(ignoreNotFound),
    onSuccess: (_response, itemId) =>
      updateCachedRows(queryClient, itemsQuery.queryKey, (items) =>
        items.filter(({ id }) => id !== itemId),
      ),
  });
}
