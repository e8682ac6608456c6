import type { Action } from "./useActionRunner";

import type { Author, Post } from "@/api/generated";
import { useBlockAuthor } from "@/hooks/blocks";
import { useHidePost, useRestorePost, useSetSuspension } from "@/hooks/moderation";
import { useDeletePost } from "@/hooks/posts";

export type PostActionName =
  "delete" | "block" | "hide" | "restore" | "remove" | "suspend" | "liftSuspension";

/** Returns a function that builds the action that lets an author post again. */
export function useLiftSuspensionAction(): (author: Author) => Action {
  const setSuspension = useSetSuspension();

  return ({ id, displayName }) => ({
    sendRequest: () => setSuspension(id, false),
    successMessage: `${displayName} can post again`,
  });
}

/** What the post menu and the moderation queue can do to a post and its author. */
export function usePostActions(post: Post): Record<PostActionName, Action> {
  const deletePost = useDeletePost();
  const blockAuthor = useBlockAuthor();
  const hidePost = useHidePost();
  const restorePost = useRestorePost();
  const setSuspension = useSetSuspension();
  const buildLiftSuspensionAction = useLiftSuspensionAction();

  return {
    delete: {
      confirmation: {
        title: "Delete this post?",
        message: "This can't be undone. If the photo is in your collection, it stays there.",
        confirmLabel: "Delete",
      },
      sendRequest: () => deletePost(post.id),
      successMessage: "Post deleted",
    },
    block: {
      confirmation: {
        title: `Block ${post.authorName}?`,
        message: "You won't see their posts, and they won't be told. You can undo this in Profile.",
        confirmLabel: "Block",
      },
      sendRequest: () => blockAuthor(post.userId),
      successMessage: `${post.authorName} is blocked`,
    },
    hide: {
      sendRequest: () => hidePost(post.id),
      successMessage: "Post hidden. It's in the moderation queue.",
    },
    restore: {
      sendRequest: () => restorePost(post.id),
      successMessage: post.status === "hidden" ? "Post restored" : "Reports dismissed",
    },
    remove: {
      confirmation: {
        title: "Remove this post?",
        message: "It will be deleted for everyone, including its author. This can't be undone.",
        confirmLabel: "Remove",
      },
      sendRequest: () => deletePost(post.id),
      successMessage: "Post removed",
    },
    suspend: {
      confirmation: {
        title: `Suspend ${post.authorName}?`,
        message: "They can't post until an editor lifts the suspension. Their other posts stay.",
        confirmLabel: "Suspend",
      },
      sendRequest: () => setSuspension(post.userId, true),
      successMessage: `${post.authorName} can no longer post`,
    },
    liftSuspension: buildLiftSuspensionAction({ id: post.userId, displayName: post.authorName }),
  };
}
