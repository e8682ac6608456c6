import { InfiniteQueryObserver } from "@tanstack/react-query";

import { CURSOR_PAGINATION } from "./pagination";
import { findCachedPost, POST_LIST_KEY, replaceCachedPost } from "./postCache";
import { createQueryClient } from "./queryClient";

import { buildPost } from "@/dev/api/community";

it("keeps a like that is saved while the next page loads", async () => {
  const post = buildPost();
  const likedPost = { ...post, isLiked: true };
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce({ next: "abc", results: [post] })
    .mockResolvedValue({ next: null, results: [likedPost] });
  const queryClient = createQueryClient();
  const options = { ...CURSOR_PAGINATION, queryKey: POST_LIST_KEY, queryFn };
  const observer = new InfiniteQueryObserver(queryClient, options);
  observer.subscribe(() => {});
  await observer.refetch();

  const nextPage = observer.fetchNextPage();
  replaceCachedPost(queryClient, likedPost);
  await nextPage;

  expect(findCachedPost(queryClient, post.id).isLiked).toBe(true);
});
