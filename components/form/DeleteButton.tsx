import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "../Button";

import { useConfirmation } from "@/hooks/useConfirmation";
import { useFinishScreen } from "@/hooks/useFinishScreen";

interface DeleteButtonProps {
  rowId: string;
  /** As in "Delete article". */
  noun: string;
  /** What the deletion does, for its confirmation. */
  message: string;
  deletion: UseMutationResult<unknown, Error, string>;
  disabled: boolean;
  /** Defaults to going back. */
  closeScreen?: () => void;
}

/** Asks for confirmation, deletes a form's row and closes the form's screen. */
export function DeleteButton({
  rowId,
  noun,
  message,
  deletion,
  disabled,
  closeScreen,
}: DeleteButtonProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const finishScreen = useFinishScreen();

  function deleteRow(): void {
    deletion.mutate(rowId, { onSuccess: () => finishScreen("Deleted", closeScreen) });
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: `Delete this ${noun}?`,
      message,
      confirmLabel: "Delete",
      onConfirm: deleteRow,
    });
  }

  return (
    <Button
      label={`Delete ${noun}`}
      icon="trash-outline"
      variant="danger"
      marginTop={6}
      isLoading={deletion.isPending || deletion.isSuccess}
      disabled={disabled}
      onPress={confirmDeletion}
    />
  );
}
