import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { Conflict } from "./useContentForm";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useConfirmation } from "@/hooks/useConfirmation";

/** More labels would let the footer cover a small phone's form. The confirmation lists all. */
const MAX_NOTICE_LABEL_COUNT = 3;

interface ConflictActionsProps {
  conflict: Conflict;
  isSaving: boolean;
  onOverwrite: () => void;
}

function describeChanges(labels: string[]): string {
  if (labels.length === 0) return "saved this";
  return `changed ${labels.map((label) => `“${label}”`).join(", ")}`;
}

export function ConflictActions({
  conflict: { changedLabels, loadTheirVersion },
  isSaving,
  onOverwrite,
}: ConflictActionsProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const changes = describeChanges(changedLabels);
  const summary =
    changedLabels.length > MAX_NOTICE_LABEL_COUNT
      ? `changed ${changedLabels.length} fields`
      : changes;
  const message = `Another editor ${summary} while you were editing. Your changes are still here.`;
  useAnnouncement(message);

  function confirmLoad(): void {
    requestConfirmation({
      title: "Load their version?",
      message: "It replaces everything that you've changed here.",
      confirmLabel: "Load",
      onConfirm: loadTheirVersion,
    });
  }

  function confirmOverwrite(): void {
    requestConfirmation({
      title: "Save over their version?",
      message: `They ${changes}. Your version replaces all of theirs.`,
      confirmLabel: "Replace",
      onConfirm: onOverwrite,
    });
  }

  return (
    <>
      <Notice icon="people-outline" fill="$warningBackground" message={message} />
      <XStack gap={8}>
        <Button
          label="Load theirs"
          variant="neutral"
          flex={1}
          disabled={isSaving}
          onPress={confirmLoad}
        />
        <Button label="Save mine" flex={1} isLoading={isSaving} onPress={confirmOverwrite} />
      </XStack>
    </>
  );
}
