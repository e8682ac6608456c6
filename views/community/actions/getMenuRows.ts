import type { PostActionName } from "./usePostActions";

import type { Post, User } from "@/api/generated";
import type { MenuRowProps } from "@/components/MenuRow";

interface PostMenuRow extends Omit<MenuRowProps, "onPress"> {
  actionName: PostActionName | "report";
}

const DELETE_ROW: PostMenuRow = {
  actionName: "delete",
  icon: "trash-outline",
  label: "Delete post",
  description: "Your collection isn't affected",
  isDestructive: true,
};
const REPORT_ROW: PostMenuRow = {
  actionName: "report",
  icon: "flag-outline",
  label: "Report post",
  description: "Ask an editor to review it",
};
const BLOCK_ROW: PostMenuRow = {
  actionName: "block",
  icon: "ban-outline",
  label: "Block author",
  description: "Stop seeing their posts",
  isDestructive: true,
};
const HIDE_ROW: PostMenuRow = {
  actionName: "hide",
  icon: "eye-off-outline",
  label: "Hide post",
  description: "Move it to the moderation queue",
};
const RESTORE_ROW: PostMenuRow = {
  actionName: "restore",
  icon: "eye-outline",
  label: "Restore post",
  description: "Return it to the feed",
};
const REMOVE_ROW: PostMenuRow = {
  actionName: "remove",
  icon: "trash-outline",
  label: "Remove post",
  description: "Delete it for everyone",
  isDestructive: true,
};

export function getMenuRows(post: Post, user: User | undefined): PostMenuRow[] {
  if (post.userId === user?.id) return [DELETE_ROW];
  if (user?.role !== "editor") return [REPORT_ROW, BLOCK_ROW];
  return [post.status === "hidden" ? RESTORE_ROW : HIDE_ROW, REMOVE_ROW, BLOCK_ROW];
}
