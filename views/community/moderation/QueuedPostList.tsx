import type { ReactNode } from "react";

import { QueuedPostCard } from "./QueuedPostCard";

import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { useModerationQueue } from "@/hooks/moderation";

export function QueuedPostList(): ReactNode {
  const queueQuery = useModerationQueue();

  return (
    <PagedList
      query={queueQuery}
      gap={10}
      renderRow={(post) => <QueuedPostCard post={post} />}
      emptyState={
        <EmptyState
          specimen="clearQuartz"
          title="All clear"
          message="Reported and hidden posts will wait for you here."
        />
      }
    />
  );
}
