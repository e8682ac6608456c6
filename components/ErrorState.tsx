import type { ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Text } from "./Text";

import { toApiError } from "@/api/ApiError";

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { code, message } = toApiError(error);
  const retryButton = <Button label="Retry" icon="refresh" onPress={() => onRetry()} />;

  if (code === "offline") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={message}
        message="Check your connection. This will load as soon as you're back."
      >
        {retryButton}
      </EmptyState>
    );
  }

  return (
    <EmptyState icon="alert-circle-outline" title="This didn't load" message={message}>
      {retryButton}
      <Text variant="small" secondary textAlign="center">
        {code}
      </Text>
    </EmptyState>
  );
}
