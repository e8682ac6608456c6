import type { ReactNode } from "react";

import { AuthorList } from "../actions/AuthorList";
import { useLiftSuspensionAction } from "../actions/usePostActions";

import { EmptyState } from "@/components/EmptyState";
import { useSuspendedAuthors } from "@/hooks/moderation";

export function SuspendedAuthorList(): ReactNode {
  const authorsQuery = useSuspendedAuthors();
  const buildLiftSuspensionAction = useLiftSuspensionAction();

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
      buildAction={buildLiftSuspensionAction}
    />
  );
}
