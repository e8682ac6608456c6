import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { ReportForm } from "./ReportForm";
import { getMenuRows } from "./getMenuRows";
import { useActionRunner } from "./useActionRunner";
import { usePostActions } from "./usePostActions";

import type { Post, ReportReason } from "@/api/generated";
import { InlineError } from "@/components/InlineError";
import { MenuRow } from "@/components/MenuRow";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { SheetScrollView } from "@/components/SheetScrollView";
import { useAccount } from "@/hooks/account";
import { useReportPost } from "@/hooks/posts";

interface PostMenuProps extends Omit<SheetProps, "title"> {
  post: Post;
  onActionSuccess?: () => void;
}

/** Unlike an ActionSheet, it stays open until its action succeeds, to show a failure inline. */
export function PostMenu({ post, isOpen, onClose, onActionSuccess }: PostMenuProps): ReactNode {
  const { data: user } = useAccount();
  const actions = usePostActions(post);
  const reportPost = useReportPost();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { runAction, isPending, error, clearError } = useActionRunner(post.id, {
    isErrorVisible: isOpen || isReportOpen,
    onSuccess: () => {
      setIsReportOpen(false);
      onClose();
      onActionSuccess?.();
    },
  });

  function dismissSheet(): void {
    clearError();
    setIsReportOpen(false);
    onClose();
  }

  function openReportSheet(): void {
    dismissSheet();
    setIsReportOpen(true);
  }

  function sendReport(reason: ReportReason): void {
    runAction({
      sendRequest: () => reportPost(post.id, reason),
      successMessage: "Thank you. An editor will take a look.",
    });
  }

  return (
    <>
      <Sheet title={`Post by ${post.authorName}`} isOpen={isOpen} onClose={dismissSheet}>
        <SheetScrollView>
          <YStack gap={2} paddingHorizontal="$screen">
            {getMenuRows(post, user).map(({ actionName, ...row }) => (
              <MenuRow
                key={actionName}
                {...row}
                accessory={null}
                disabled={isPending}
                onPress={
                  actionName === "report" ? openReportSheet : () => runAction(actions[actionName])
                }
              />
            ))}
            <InlineError error={error} />
          </YStack>
        </SheetScrollView>
      </Sheet>
      <Sheet title="What's wrong with it?" isOpen={isReportOpen} onClose={dismissSheet}>
        <ReportForm isSending={isPending} error={error} onSend={sendReport} />
      </Sheet>
    </>
  );
}
