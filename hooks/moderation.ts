import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  type Author,
  countQueuedPosts,
  hidePost,
  liftSuspension,
  listQueuedPosts,
  listSuspendedAuthors,
  type QueuedPost,
  restorePost,
  suspendAuthor,
} from "@/api/generated";
import { CURSOR_PAGINATION, flattenPages } from "@/api/pagination";
import {
  MODERATION_KEY,
  refreshModeration,
  refreshPostLists,
  removeCachedPosts,
} from "@/api/postCache";

export function useModerationQueue(): UseInfiniteQueryResult<QueuedPost[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...MODERATION_KEY, "queue"],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listQueuedPosts({ query: { cursor }, signal })).data,
    select: flattenPages,
    // Other editors work on the same queue.
    staleTime: 0,
  });
}

/** The number of posts that await an editor. */
export function useModerationQueueCount(): UseQueryResult<number> {
  return useQuery({
    queryKey: [...MODERATION_KEY, "count"],
    queryFn: async () => (await countQueuedPosts()).data.count,
  });
}

export function useSuspendedAuthors(): UseInfiniteQueryResult<Author[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...MODERATION_KEY, "suspendedAuthors"],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listSuspendedAuthors({ query: { cursor }, signal })).data,
    select: flattenPages,
  });
}

export function useHidePost(): (postId: string) => Promise<void> {
  const queryClient = useQueryClient();

  return async (id) => {
    await hidePost({ path: { id } });
    removeCachedPosts(queryClient, (post) => post.id === id);
    await refreshModeration(queryClient);
  };
}

export function useRestorePost(): (postId: string) => Promise<void> {
  const queryClient = useQueryClient();

  return async (id) => {
    await restorePost({ path: { id } });
    refreshPostLists(queryClient);
    await refreshModeration(queryClient);
  };
}

export function useSetSuspension(): (authorId: string, isSuspended: boolean) => Promise<void> {
  const queryClient = useQueryClient();

  return async (id, isSuspended) => {
    const sendRequest = isSuspended ? suspendAuthor : liftSuspension;
    await sendRequest({ path: { id } });
    await refreshModeration(queryClient);
  };
}
