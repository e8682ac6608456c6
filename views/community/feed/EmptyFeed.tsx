import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";

interface EmptyFeedProps {
  isMine?: boolean;
  crystalName: string | undefined;
  onCompose: () => void;
}

export function EmptyFeed({ isMine, crystalName, onCompose }: EmptyFeedProps): ReactNode {
  const shareButton = <Button label="Share a photo" icon="camera" onPress={onCompose} />;

  if (isMine) {
    return (
      <EmptyState
        specimen="roseQuartz"
        title="You haven't posted yet"
        message="Show everyone a stone you love."
      >
        {shareButton}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon={crystalName ? "pricetag-outline" : undefined}
      title={crystalName ? `No posts tagged ${crystalName} yet` : "No posts yet"}
      message="Yours could be the first."
    >
      {shareButton}
    </EmptyState>
  );
}
