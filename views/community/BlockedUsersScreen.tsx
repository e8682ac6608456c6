import type { ReactNode } from "react";

import { AuthorList } from "./actions/AuthorList";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useBlockedAuthors, useUnblockAuthor } from "@/hooks/blocks";

export function BlockedUsersScreen(): ReactNode {
  const authorsQuery = useBlockedAuthors();
  const unblockAuthor = useUnblockAuthor();

  return (
    <Screen>
      <StackHeader title="Blocked users" />
      <AuthorList
        query={authorsQuery}
        description="You don't see posts from these people. They aren't told."
        emptyState={
          <EmptyState
            specimen="lapisLazuli"
            title="You haven't blocked anyone"
            message="You can block someone from the menu on any of their posts."
          />
        }
        actionLabel="Unblock"
        buildAction={(author) => ({
          sendRequest: () => unblockAuthor(author.id),
          successMessage: `${author.displayName} is unblocked`,
        })}
      />
    </Screen>
  );
}
