import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from "@tanstack/react-query";

import { type Author, blockAuthor, listBlockedAuthors, unblockAuthor } from "@/api/generated";
import { CURSOR_PAGINATION, flattenPages } from "@/api/pagination";
import { refreshPostLists, removeCachedPosts } from "@/api/postCache";

const BLOCKED_AUTHORS_KEY = ["blockedAuthors"];

export function useBlockedAuthors(): UseInfiniteQueryResult<Author[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: BLOCKED_AUTHORS_KEY,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listBlockedAuthors({ query: { cursor }, signal })).data,
    select: flattenPages,
  });
}

export function useBlockAuthor(): (authorId: string) => Promise<void> {
  const queryClient = useQueryClient();

  return async (id) => {
    await blockAuthor({ path: { id } });
    removeCachedPosts(queryClient, (post) => post.userId === id);
    await queryClient.invalidateQueries({ queryKey: BLOCKED_AUTHORS_KEY });
  };
}

export function useUnblockAuthor(): (authorId: string) => Promise<void> {
  const queryClient = useQueryClient();

  return async (id) => {
    await unblockAuthor({ path: { id } });
    refreshPostLists(queryClient);
    await queryClient.invalidateQueries({ queryKey: BLOCKED_AUTHORS_KEY });
  };
}
