import type { User } from "@/api/generated";

/** Reads the server's decision, because `plan` still names a subscription that has ended. */
export function hasUnlimitedPlan(user: User): boolean {
  return user.itemLimit === null;
}
