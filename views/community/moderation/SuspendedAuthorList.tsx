import type { ReactNode } from "react";

import { AuthorList } from "../actions/AuthorList";

import { EmptyState } from "@/components/EmptyState";
import { useSetSuspension, useSuspendedAuthors } from "@/hooks/moderation";

export function SuspendedAuthorList(): ReactNode {
  const authorsQuery = useSuspendedAuthors();
  const setSuspension = useSetSuspension();

  return (
    <AuthorList
      query={authorsQuery}
      description="These people can use Druzy, but they can't post."
      emptyState={
        <EmptyState
          specimen="citrine"
          title="Nobody is suspended"
          message="You can suspend an author while you review their post."
        />
      }
      actionLabel="Reinstate"
      buildAction={(author) => ({
        sendRequest: () => setSuspension(author.id, false),
        successMessage: `${author.displayName} can post again`,
      })}
    />
  );
}
