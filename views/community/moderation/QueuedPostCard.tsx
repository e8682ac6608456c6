import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { useActionRunner } from "../actions/useActionRunner";
import { usePostActions } from "../actions/usePostActions";

import { QueuedPostSummary } from "./QueuedPostSummary";

import type { QueuedPost } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineError } from "@/components/InlineError";
import { TextLink } from "@/components/TextLink";

export function QueuedPostCard({ post }: { post: QueuedPost }): ReactNode {
  const actions = usePostActions(post);
  const { runAction, isPending, error } = useActionRunner(post.id);
  const isHidden = post.status === "hidden";
  const buttonProps = { flexGrow: 1, paddingHorizontal: 10, disabled: isPending };

  return (
    <Card gap={10} paddingBottom={2}>
      <QueuedPostSummary post={post} />
      <InlineError error={error} />
      <XStack flexWrap="wrap" gap={6}>
        <Button
          {...buttonProps}
          label={isHidden ? "Restore" : "Keep"}
          variant="secondary"
          onPress={() => runAction(actions.restore)}
        />
        {!isHidden && (
          <Button
            {...buttonProps}
            label="Hide"
            variant="neutral"
            onPress={() => runAction(actions.hide)}
          />
        )}
        <Button
          {...buttonProps}
          label="Remove"
          variant="danger"
          onPress={() => runAction(actions.remove)}
        />
      </XStack>
      <TextLink
        label={post.isAuthorSuspended ? "Reinstate suspended author" : "Suspend author"}
        disabled={isPending}
        justifyContent="center"
        marginTop={-8}
        onPress={() => runAction(post.isAuthorSuspended ? actions.liftSuspension : actions.suspend)}
      />
    </Card>
  );
}
