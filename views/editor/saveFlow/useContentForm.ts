import { useEffect, useEffectEvent, useState } from "react";
import type { FieldValues, Path } from "react-hook-form";

import type { ContentSource } from "./ContentType";
import { findFirstErrorPath } from "./formErrors";
import { listChangedLabels } from "./listChangedLabels";
import { useSaveRow } from "./useSaveRow";

import { hasErrorCode } from "@/api/ApiError";
import type { EditableRow } from "@/api/editableResource";
import { useUploadPhoto } from "@/hooks/photos";
import { type ApiForm, useApiForm } from "@/hooks/useApiForm";
import { useFinishScreen } from "@/hooks/useFinishScreen";

export interface Conflict {
  /** The fields that the other editor changed. */
  changedLabels: string[];
  loadTheirVersion: () => void;
}

interface ContentFormState<Row, Values extends FieldValues, Output> {
  form: ApiForm<Values, Output>;
  /** The version that the form started from, or null for a new row. */
  row: Row | null;
  /** While there is a conflict, `form.submit` replaces the other editor's version. */
  conflict: Conflict | null;
}

export function useContentForm<Row extends EditableRow, Values extends FieldValues, Output, Body>(
  { contentType, fetchRow }: ContentSource<Row, Values, Output, Body>,
  initialRow: Row | null,
): ContentFormState<Row, Values, Output> {
  const { resource, schema, fieldLabels, formFieldNames, buildValues, buildBody } = contentType;
  const [row, setRow] = useState(initialRow);
  const [conflictingRow, setConflictingRow] = useState<Row | null>(null);
  const saveRow = useSaveRow(resource);
  const uploadPhoto = useUploadPhoto();
  const finishScreen = useFinishScreen();
  const form = useApiForm({
    schema,
    defaultValues: buildValues(row),
    formFieldNames,
    onSubmit: saveOutput,
  });

  async function saveOutput(output: Output): Promise<void> {
    const baseRow = conflictingRow ?? row;
    try {
      await saveRow(baseRow, await buildBody(output, { baseRow, uploadPhoto }));
      finishScreen("Saved");
    } catch (error) {
      await handleSaveError(error);
    }
  }

  async function handleSaveError(error: unknown): Promise<void> {
    const currentRow = hasErrorCode(error, "edit_conflict") ? await fetchRow() : null;
    if (currentRow) return setConflictingRow(currentRow);

    // Another editor has deleted the row, so the next save creates it again.
    if (hasErrorCode(error, "not_found")) setBaseRow(null);
    throw error;
  }

  function setBaseRow(baseRow: Row | null): void {
    setRow(baseRow);
    setConflictingRow(null);
  }

  function loadTheirVersion(): void {
    setBaseRow(conflictingRow);
    form.reset(buildValues(conflictingRow));
  }

  // react-hook-form focuses an error before a collapsed group has opened and rendered its field.
  const focusFirstError = useEffectEvent(() => {
    const path = findFirstErrorPath(form.formState.errors, Object.keys(fieldLabels));
    if (path) form.setFocus(path as Path<Values>);
  });
  useEffect(() => focusFirstError(), [form.formState.submitCount, form.submitError]);

  const conflict = conflictingRow && {
    changedLabels: listChangedLabels(fieldLabels, buildValues(row), buildValues(conflictingRow)),
    loadTheirVersion,
  };
  return { form, row, conflict };
}
