import { randomUUID } from "expo-crypto";

import type { FakeApi } from "./FakeApi";
import { buildPhoto } from "./photos";
import { defineRoute, type FakeRoute } from "./route";

import type * as Api from "@/api/generated";

/** Has the moderation queue's fields too, so that one table serves both lists. */
export function buildPost({
  photoId = randomUUID(),
  ...fields
}: Partial<Api.QueuedPost> = {}): Api.QueuedPost {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    authorName: "Juno",
    photoId,
    photo: buildPhoto({ id: photoId }),
    caption: "Caught the blue flash",
    crystalId: null,
    likeCount: 0,
    isLiked: false,
    reportCount: 0,
    status: "visible",
    createdAt: "2027-01-01T12:00:00Z",
    isAuthorSuspended: false,
    reasonCounts: [],
    ...fields,
  };
}

export function buildAuthor(fields?: Partial<Api.Author>): Api.Author {
  return { id: randomUUID(), displayName: "Juno", ...fields };
}

function createPostRoutes({ posts, user }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ListPostsData, Api.PaginatedPostList>("GET /posts", ({ query }) =>
      posts.getPage(
        (post) =>
          (query.mine ? post.userId === user.id : post.status === "visible") &&
          (!query.crystalId || post.crystalId === query.crystalId),
      ),
    ),
    defineRoute<Api.CreatePostData, Api.Post>(
      "POST /posts",
      ({ body }) =>
        posts.rows.find(({ id }) => id === body.id) ??
        posts.add({ ...body, userId: user.id, authorName: user.displayName }),
    ),
    defineRoute<Api.GetPostData, Api.Post>("GET /posts/{id}", ({ path }) => posts.get(path.id)),
    defineRoute<Api.DeletePostData, void>("DELETE /posts/{id}", ({ path }) =>
      posts.delete(path.id),
    ),
    defineRoute<Api.LikePostData, Api.Post>("POST /posts/{id}/like", ({ path: { id } }) =>
      posts.update(id, { isLiked: true, likeCount: posts.get(id).likeCount + 1 }),
    ),
    defineRoute<Api.UnlikePostData, Api.Post>("DELETE /posts/{id}/like", ({ path: { id } }) =>
      posts.update(id, { isLiked: false, likeCount: posts.get(id).likeCount - 1 }),
    ),
    defineRoute<Api.ReportPostData, void>("POST /posts/{id}/report", () => {}),
  ];
}

function createModerationRoutes({ posts, suspendedAuthors }: FakeApi): FakeRoute[] {
  const isQueued = (post: Api.Post): boolean => post.status === "hidden" || post.reportCount > 0;

  return [
    defineRoute<Api.ListQueuedPostsData, Api.PaginatedQueuedPostList>("GET /queued-posts", () =>
      posts.getPage(isQueued),
    ),
    defineRoute<Api.CountQueuedPostsData, Api.QueuedPostCount>("GET /queued-posts/count", () => ({
      count: posts.rows.filter(isQueued).length,
    })),
    defineRoute<Api.HidePostData, void>("POST /posts/{id}/hide", ({ path }) => {
      posts.update(path.id, { status: "hidden" });
    }),
    defineRoute<Api.RestorePostData, void>("POST /posts/{id}/restore", ({ path }) => {
      posts.update(path.id, { status: "visible", reportCount: 0 });
    }),
    defineRoute<Api.ListSuspendedAuthorsData, Api.PaginatedAuthorList>(
      "GET /authors/suspended",
      () => suspendedAuthors.getPage(),
    ),
    defineRoute<Api.SuspendAuthorData, void>("POST /authors/{id}/suspension", ({ path }) => {
      suspendedAuthors.add(path);
    }),
    defineRoute<Api.LiftSuspensionData, void>("DELETE /authors/{id}/suspension", ({ path }) =>
      suspendedAuthors.delete(path.id),
    ),
  ];
}

function createBlockRoutes({ blockedAuthors }: FakeApi): FakeRoute[] {
  return [
    defineRoute<Api.ListBlockedAuthorsData, Api.PaginatedAuthorList>("GET /authors/blocked", () =>
      blockedAuthors.getPage(),
    ),
    defineRoute<Api.BlockAuthorData, void>("POST /authors/{id}/block", ({ path }) => {
      blockedAuthors.add(path);
    }),
    defineRoute<Api.UnblockAuthorData, void>("DELETE /authors/{id}/block", ({ path }) =>
      blockedAuthors.delete(path.id),
    ),
  ];
}

export function createCommunityRoutes(api: FakeApi): FakeRoute[] {
  return [...createPostRoutes(api), ...createModerationRoutes(api), ...createBlockRoutes(api)];
}
