import type { ReactNode } from "react";

import { AuthorRow } from "../actions/AuthorRow";

import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Text } from "@/components/Text";
import { useSetSuspension, useSuspendedAuthors } from "@/hooks/moderation";

export function SuspendedAuthorList(): ReactNode {
  const authorsQuery = useSuspendedAuthors();
  const setSuspension = useSetSuspension();

  return (
    <PagedList
      query={authorsQuery}
      gap={8}
      header={
        <Text variant="small" secondary paddingBottom={12}>
          {"These people can use Druzy, but they can't post."}
        </Text>
      }
      emptyState={
        <EmptyState
          specimen="citrine"
          title="Nobody is suspended"
          message="You can suspend an author while you review their post."
        />
      }
      renderRow={(author) => (
        <AuthorRow
          author={author}
          actionLabel="Reinstate"
          action={{
            sendRequest: () => setSuspension(author.id, false),
            successMessage: `${author.displayName} can post again`,
          }}
        />
      )}
    />
  );
}
