import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { type Action, useActionRunner } from "./useActionRunner";

import type { Author } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineError } from "@/components/InlineError";
import { Text } from "@/components/Text";

interface AuthorRowProps {
  author: Author;
  actionLabel: string;
  action: Action;
}

export function AuthorRow({ author, actionLabel, action }: AuthorRowProps): ReactNode {
  const { runAction, isPending, error } = useActionRunner(author.id);

  return (
    <Card padding={10}>
      <XStack alignItems="center" gap={10}>
        <Avatar name={author.displayName} />
        <Text bold flex={1} minWidth={0} numberOfLines={1}>
          {author.displayName}
        </Text>
        <Button
          label={actionLabel}
          aria-label={`${actionLabel}: ${author.displayName}`}
          variant="secondary"
          maxWidth="55%"
          minHeight="$touch"
          paddingHorizontal={12}
          isLoading={isPending}
          onPress={() => runAction(action)}
        />
      </XStack>
      <InlineError error={error} />
    </Card>
  );
}
