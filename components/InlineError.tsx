import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Icon } from "./Icon";
import { Text } from "./Text";

import { toApiError } from "@/api/ApiError";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface InlineErrorProps {
  error: Error | null;
  /** What became of the user's input, such as "Your changes are still here." */
  detail?: string;
}

/** A failed action's sentence with its code or a hint beneath. Renders nothing when `error` is null. */
export function InlineError({ error, detail }: InlineErrorProps): ReactNode {
  const apiError = error && toApiError(error);
  useAnnouncement(apiError?.message);
  if (!apiError) return null;

  return (
    <XStack
      role="alert"
      gap={8}
      padding={12}
      borderRadius="$control"
      backgroundColor="$dangerBackground"
    >
      <Icon name="alert-circle" colour="$dangerText" />
      <YStack flex={1}>
        <Text color="$dangerText">{apiError.message}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
        <Text variant="small" secondary>
          {apiError.code === "offline" ? "Check your connection and try again." : apiError.code}
        </Text>
      </YStack>
    </XStack>
  );
}
