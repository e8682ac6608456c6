import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { Control, FieldValues } from "react-hook-form";

import { ConflictActions } from "./ConflictActions";
import type { ContentSource } from "./ContentType";
import { useContentForm } from "./useContentForm";

import { ignoreNotFound } from "@/api/ApiError";
import type { EditableRow } from "@/api/editableResource";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenBody } from "@/components/ScreenBody";
import { DeleteButton } from "@/components/form/DeleteButton";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";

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
  const { noun, deletionMessage, resource, hasPhotos } = source.contentType;
  const queryClient = useQueryClient();
  const { form, row, conflict } = useContentForm(source, initialRow);
  const deletion = useMutation({
    mutationFn: (id: string) => resource.deleteRow({ path: { id } }).catch(ignoreNotFound),
    onSuccess: (_response, id) => resource.updateCache(queryClient, id, null),
  });
  const isDeleting = deletion.isPending || deletion.isSuccess;
  const { isDirty } = form.formState;
  useDiscardPrompt(form.formState);

  function submitForm(): void {
    deletion.reset();
    void form.submit();
  }

  function getErrorDetail(): string {
    const isDeletedElsewhere = initialRow !== null && row === null;
    if (!isDeletedElsewhere) return "Your changes are still here.";
    return hasPhotos?.(initialRow)
      ? `This ${noun} was deleted along with its photos. Remove any old photo here, then save again to add it as a new ${noun}.`
      : `Save again to add it as a new ${noun}.`;
  }

  const footer = (
    <>
      {deletion.error ? (
        <InlineError error={deletion.error} />
      ) : (
        <InlineError error={form.submitError} detail={getErrorDetail()} />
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
        <DeleteButton
          rowId={row.id}
          noun={noun}
          message={deletionMessage}
          deletion={deletion}
          disabled={form.isSubmitting}
        />
      )}
    </ScreenBody>
  );
}
