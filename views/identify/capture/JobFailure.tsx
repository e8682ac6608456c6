import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { hasErrorCode } from "@/api/ApiError";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";

interface JobFailureProps {
  error: Error;
  onRetry: () => void;
  onDiscard: () => void;
}

export function JobFailure({ error, onRetry, onDiscard }: JobFailureProps): ReactNode {
  // After a lost connection the job may have finished, so only a failed job promises no charge.
  const detail = hasErrorCode(error, "identification_failed")
    ? "No credit was used."
    : "Your photo is still here.";

  return (
    <YStack alignSelf="stretch" gap={8}>
      <InlineError error={error} detail={detail} />
      <Button label="Try again" icon="refresh" onPress={onRetry} />
      <Button label="Use another photo" variant="neutral" onPress={onDiscard} />
    </YStack>
  );
}
