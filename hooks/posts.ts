import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { hasErrorCode, ignoreNotFound, toApiError } from "@/api/ApiError";
import {
  deletePost,
  getPost,
  likePost,
  listPosts,
  type Post,
  reportPost,
  type ReportReason,
  unlikePost,
} from "@/api/generated";
import { CURSOR_PAGINATION, flattenPages } from "@/api/pagination";
import {
  findCachedPost,
  POST_DETAIL_KEY,
  POST_LIST_KEY,
  refreshModeration,
  removeCachedPosts,
  replaceCachedPost,
} from "@/api/postCache";
import { showToast } from "@/stores/toast";

export interface PostFilter {
  crystalId?: string;
  mine?: boolean;
}

interface PostLike extends Pick<Post, "isLiked" | "likeCount"> {
  toggleLike: () => void;
}

export function usePosts(filter: PostFilter): UseInfiniteQueryResult<Post[]> {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...POST_LIST_KEY, filter],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listPosts({ query: { ...filter, cursor }, signal })).data,
    select: flattenPages,
  });
}

/** Starts from a list's copy, and always asks the server whether the post is still available. */
export function usePost(postId: string): UseQueryResult<Post> {
  const queryClient = useQueryClient();

  async function fetchPost(): Promise<Post> {
    try {
      return (await getPost({ path: { id: postId } })).data;
    } catch (error) {
      if (hasErrorCode(error, "not_found"))
        removeCachedPosts(queryClient, ({ id }) => id === postId);
      throw error;
    }
  }

  return useQuery({
    queryKey: [...POST_DETAIL_KEY, postId],
    queryFn: fetchPost,
    initialData: () => findCachedPost(queryClient, postId),
    staleTime: 0,
    gcTime: 0,
  });
}

/** Shows a pending like at once. Only the server's answer is cached, so a failure rolls back. */
export function usePostLike(post: Post): PostLike {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    // The key resets the mutation when a list recycles the cell for another post.
    mutationKey: ["like", post.id],
    // The scope sends rapid taps in order.
    scope: { id: post.id },
    mutationFn: async (shouldLike: boolean) => {
      const sendRequest = shouldLike ? likePost : unlikePost;
      return (await sendRequest({ path: { id: post.id } })).data;
    },
    onSuccess: (savedPost) => replaceCachedPost(queryClient, savedPost),
    onError: (error) => showToast(toApiError(error).message),
  });
  const isLiked = isPending ? variables : post.isLiked;

  return {
    isLiked,
    likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked),
    toggleLike: () => mutate(!isLiked),
  };
}

/** Returns a function that reloads each list of posts from its top, where a new post is. */
export function useResetPostLists(): () => void {
  const queryClient = useQueryClient();

  return () => void queryClient.resetQueries({ queryKey: POST_LIST_KEY });
}

export function useDeletePost(): (postId: string) => Promise<void> {
  const queryClient = useQueryClient();

  return async (id) => {
    await deletePost({ path: { id } }).catch(ignoreNotFound);
    removeCachedPosts(queryClient, (post) => post.id === id);
    await refreshModeration(queryClient);
  };
}

export function useReportPost(): (postId: string, reason: ReportReason) => Promise<void> {
  const queryClient = useQueryClient();

  return async (id, reason) => {
    await reportPost({ path: { id }, body: { reason } });
    removeCachedPosts(queryClient, (post) => post.id === id);
  };
}
