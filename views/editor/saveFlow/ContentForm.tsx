import { useMutation, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import type { Control, FieldValues } from "react-hook-form";

import { ConflictActions } from "./ConflictActions";
import type { ContentSource } from "./ContentType";
import { useContentForm } from "./useContentForm";

import { hasErrorCode, ignoreNotFound } from "@/api/ApiError";
import type { EditableRow } from "@/api/editableResource";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenBody } from "@/components/ScreenBody";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFinishScreen } from "@/hooks/useFinishScreen";

export interface ContentFormProps<
  Row extends EditableRow,
  Values extends FieldValues,
  Output,
  Body,
> extends ContentSource<Row, Values, Output, Body> {
  /** Renders the fields. `row` is null for a new row. */
  children: (control: Control<Values, unknown, Output>, row: Row | null) => ReactNode;
}

export function ContentForm<Row extends EditableRow, Values extends FieldValues, Output, Body>({
  initialRow,
  children,
  ...source
}: ContentFormProps<Row, Values, Output, Body> & { initialRow: Row | null }): ReactNode {
  const { noun, deletionMessage, resource } = source.contentType;
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const finishScreen = useFinishScreen();
  const { form, row, conflict } = useContentForm(source, initialRow);
  const deletion = useMutation({
    mutationFn: (id: string) => resource.deleteRow({ path: { id } }).catch(ignoreNotFound),
    onSuccess: (_response, id) => resource.updateCache(queryClient, id, null),
  });
  const isDeleting = deletion.isPending || deletion.isSuccess;
  const { isDirty } = form.formState;
  useDiscardPrompt({ isDirty, isSubmitting: form.isSubmitting || isDeleting });

  // An effect, so that the discard prompt is off by the time that the screen closes.
  const finishDeletion = useEffectEvent(() => finishScreen("Deleted"));
  useEffect(() => {
    if (deletion.isSuccess) finishDeletion();
  }, [deletion.isSuccess]);

  function submitForm(): void {
    deletion.reset();
    void form.submit();
  }

  function confirmDeletion(id: string): void {
    requestConfirmation({
      title: `Delete this ${noun}?`,
      message: deletionMessage,
      confirmLabel: "Delete",
      onConfirm: () => deletion.mutate(id),
    });
  }

  const errorDetail = hasErrorCode(form.submitError, "not_found")
    ? `Save again to add it as a new ${noun}.`
    : "Your changes are still here.";
  const footer = (
    <>
      {deletion.error ? (
        <InlineError error={deletion.error} />
      ) : (
        <InlineError error={form.submitError} detail={errorDetail} />
      )}
      {conflict ? (
        <ConflictActions
          conflict={conflict}
          isSaving={form.isSubmitting}
          onOverwrite={submitForm}
        />
      ) : (
        <Button
          label="Save"
          isLoading={form.isSubmitting}
          // Even an unchanged save would stop later releases from updating a starter row.
          disabled={isDeleting || (row !== null && !isDirty)}
          onPress={submitForm}
        />
      )}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <OfflineBanner detail="Connect before you save." />
      {children(form.control, row)}
      {row && (
        <Button
          label={`Delete ${noun}`}
          icon="trash-outline"
          variant="danger"
          marginTop={6}
          isLoading={isDeleting}
          disabled={form.isSubmitting}
          onPress={() => confirmDeletion(row.id)}
        />
      )}
    </ScreenBody>
  );
}
