import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { Post } from "./generated";
import { flattenPages, type Page } from "./pagination";

export const POST_LIST_KEY = ["posts", "list"];
export const POST_DETAIL_KEY = ["posts", "detail"];
/** The prefix of the moderation queue, its count and the suspended authors. */
export const MODERATION_KEY = ["moderation"];

type PostPages = InfiniteData<Page<Post>>;

function updatePostLists(queryClient: QueryClient, updatePosts: (posts: Post[]) => Post[]): void {
  queryClient.setQueriesData<PostPages>(
    { queryKey: POST_LIST_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, results: updatePosts(page.results) })),
      },
  );
  // A download that began before the change would overwrite it, so that one starts again.
  void queryClient.invalidateQueries({ queryKey: POST_LIST_KEY, fetchStatus: "fetching" });
}

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PostPages>({ queryKey: POST_LIST_KEY })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === postId);
}

export function replaceCachedPost(queryClient: QueryClient, savedPost: Post): void {
  const detailKey = [...POST_DETAIL_KEY, savedPost.id];
  void queryClient.cancelQueries({ queryKey: detailKey });
  queryClient.setQueryData(detailKey, savedPost);
  updatePostLists(queryClient, (posts) =>
    posts.map((post) => (post.id === savedPost.id ? savedPost : post)),
  );
}

/** Takes posts out of every list at once, without downloading the lists' pages again. */
export function removeCachedPosts(
  queryClient: QueryClient,
  isRemoved: (post: Post) => boolean,
): void {
  updatePostLists(queryClient, (posts) => posts.filter((post) => !isRemoved(post)));
}

/** Includes the lists that are off screen, which a later like would otherwise mark as fresh. */
export function refreshPostLists(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ queryKey: POST_LIST_KEY });
}

export function refreshModeration(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: MODERATION_KEY });
}
