import type { ReactNode } from "react";

import { AuthorRow } from "./actions/AuthorRow";

import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";
import { useBlockedAuthors, useUnblockAuthor } from "@/hooks/blocks";

export function BlockedUsersScreen(): ReactNode {
  const authorsQuery = useBlockedAuthors();
  const unblockAuthor = useUnblockAuthor();

  return (
    <Screen>
      <StackHeader title="Blocked users" />
      <PagedList
        query={authorsQuery}
        gap={8}
        header={
          <Text variant="small" secondary paddingBottom={12}>
            {"You don't see posts from these people. They aren't told."}
          </Text>
        }
        emptyState={
          <EmptyState
            specimen="lapisLazuli"
            title="You haven't blocked anyone"
            message="You can block someone from the menu on any of their posts."
          />
        }
        renderRow={(author) => (
          <AuthorRow
            author={author}
            actionLabel="Unblock"
            action={{
              sendRequest: () => unblockAuthor(author.id),
              successMessage: `${author.displayName} is unblocked`,
            }}
          />
        )}
      />
    </Screen>
  );
}
