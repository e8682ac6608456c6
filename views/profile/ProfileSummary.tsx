import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { describeUsage } from "./describeUsage";

import type { User } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Text } from "@/components/Text";
import { useItems } from "@/hooks/items";

export const AVATAR_SIZE = 76;

export function ProfileSummary({ user }: { user: User }): ReactNode {
  const { data: items = [] } = useItems();

  return (
    <YStack alignItems="center" gap={8} paddingBottom={6}>
      <Avatar name={user.displayName} size={AVATAR_SIZE} />
      <YStack alignSelf="stretch">
        <Text role="heading" variant="pageTitle" textAlign="center">
          {user.displayName}
        </Text>
        <Text variant="small" secondary textAlign="center">
          {user.email}
        </Text>
      </YStack>
      <Text maxWidth={280} textAlign="center">
        {describeUsage(items, user.createdAt)}
      </Text>
    </YStack>
  );
}
