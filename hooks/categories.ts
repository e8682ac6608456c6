import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { z } from "zod";

import { itemsQuery } from "./items";

import { ignoreNotFound } from "@/api/ApiError";
import {
  type Category,
  createCategory,
  deleteCategory,
  listCategories,
  updateCategory,
} from "@/api/generated";
import { zCategory } from "@/api/generated/zod.gen";
import { defineOfflineQuery } from "@/api/offlineQuery";
import { updateCachedRows, upsertRow } from "@/api/updateCachedRows";
import { useIsSignedIn } from "@/stores/session";

type CategoryInput = Pick<Category, "id" | "name">;
type CategoryMutation = UseMutationResult<Category, Error, CategoryInput>;

export const categoriesQuery = defineOfflineQuery<Category[]>(
  "categories",
  z.array(zCategory),
  async () => (await listCategories()).data,
);

function sortCategories(categories: Category[]): Category[] {
  return [...categories].sort((first, second) => first.name.localeCompare(second.name));
}

/** The user's categories, from A to Z. For a guest, `data` stays undefined. */
export function useCategories(): UseQueryResult<Category[]> {
  return useQuery({ ...categoriesQuery, enabled: useIsSignedIn(), select: sortCategories });
}

function useCategoryMutation(
  sendRequest: (input: CategoryInput) => Promise<{ data: Category }>,
): CategoryMutation {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (input) => (await sendRequest(input)).data,
    onSuccess: (category) =>
      updateCachedRows(queryClient, categoriesQuery.queryKey, (categories) =>
        upsertRow(categories, category),
      ),
  });
}

export function useCreateCategory(): CategoryMutation {
  return useCategoryMutation((body) => createCategory({ body }));
}

export function useRenameCategory(): CategoryMutation {
  return useCategoryMutation(({ id, name }) => updateCategory({ path: { id }, body: { name } }));
}

export function useDeleteCategory(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id) => deleteCategory({ path: { id } }).catch(ignoreNotFound),
    onSuccess: async (_response, categoryId) => {
      await updateCachedRows(queryClient, categoriesQuery.queryKey, (categories) =>
        categories.filter(({ id }) => id !== categoryId),
      );
      await updateCachedRows(queryClient, itemsQuery.queryKey, (items) =>
        items.map((item) =>
          item.categoryId === categoryId ? { ...item, categoryId: null } : item,
        ),
      );
    },
  });
}
