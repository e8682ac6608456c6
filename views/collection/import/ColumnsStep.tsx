import { type ReactNode, useState } from "react";

import { ColumnRow } from "./ColumnRow";
import { assignField, FIELD_OPTIONS, hasNamingField } from "./columnFields";

import type { ImportColumn, ImportField } from "@/api/generated";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { PageHeading } from "@/components/PageHeading";
import { RowGroup } from "@/components/RowGroup";
import { ScreenBody } from "@/components/ScreenBody";
import { SelectSheet } from "@/components/SelectSheet";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { formatCount } from "@/utils/formatCount";

const SHEET_OPTIONS = Object.entries(FIELD_OPTIONS).map(([field, option]) => ({
  value: field as ImportField,
  ...option,
}));

interface ColumnsStepProps {
  fileName: string;
  columns: ImportColumn[];
  /** Undefined until the user changes the server's matching. */
  chosenFields: ImportField[] | undefined;
  onContinue: (chosenFields: ImportField[] | undefined) => void;
  onPickFile: () => void;
}

export function ColumnsStep({
  fileName,
  columns,
  chosenFields,
  onContinue,
  onPickFile,
}: ColumnsStepProps): ReactNode {
  const [draftFields, setDraftFields] = useState(chosenFields);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  useDiscardPrompt({ isDirty: draftFields !== undefined });

  const fields = draftFields ?? columns.map(({ field }) => field);
  const filledColumns = columns
    .map((column, index) => ({ ...column, index, field: fields[index] ?? column.field }))
    .filter(({ samples }) => samples.length > 0);
  const ignoredCount = filledColumns.filter(({ field }) => field === "ignored").length;
  const canContinue = hasNamingField(fields);

  const footer = (
    <>
      {!canContinue && <Notice message="Match one column to Crystal or Name to continue." />}
      {canContinue && ignoredCount > 0 && (
        <Notice
          message={`${formatCount(ignoredCount, "column")} will be left out. Anything you want to keep can go into Notes.`}
        />
      )}
      <Button
        label="Preview stones"
        disabled={!canContinue}
        onPress={() => onContinue(draftFields)}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <PageHeading
        title="Match the columns"
        message={`This is how we read ${fileName}. Tap a column to change it.`}
      />
      <RowGroup>
        {filledColumns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            onPress={() => setEditedIndex(column.index)}
          />
        ))}
      </RowGroup>
      <Button label="Choose another file" variant="neutral" onPress={onPickFile} />
      <SelectSheet
        title="What's in this column?"
        isOpen={editedIndex !== null}
        onClose={() => setEditedIndex(null)}
        options={SHEET_OPTIONS}
        selectedValues={fields.filter((_field, index) => index === editedIndex)}
        onSelect={(field) => {
          if (editedIndex !== null) setDraftFields(assignField(fields, editedIndex, field));
        }}
      />
    </ScreenBody>
  );
}
