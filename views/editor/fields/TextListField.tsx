import { type ReactNode, useState } from "react";
import { type FieldError, type FieldValues, useController } from "react-hook-form";

import { AddButton } from "./AddButton";

import { IconButton } from "@/components/IconButton";
import { Input } from "@/components/Input";
import { type ControlledFieldProps, Field } from "@/components/form/Field";
import { FieldFrame } from "@/components/form/FieldFrame";

interface TextListFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  string[]
> {
  addLabel: string;
  multiline?: boolean;
}

/** Edits a list of texts, one input for each. */
export function TextListField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  addLabel,
  multiline,
}: TextListFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [hasAddedRow, setHasAddedRow] = useState(false);
  const texts: string[] = value;
  // The schema reports an error for each text, and the server one for the whole list.
  const rowErrors: (FieldError | undefined)[] = Array.isArray(error) ? error : [];

  function addRow(): void {
    setHasAddedRow(true);
    onChange([...texts, ""]);
  }

  return (
    <Field
      ref={ref}
      label={label}
      hint={hint}
      errorMessage={(rowErrors.find(Boolean) ?? error)?.message}
    >
      {texts.map((text, index) => (
        <FieldFrame key={index} alignItems="flex-start" isInvalid={rowErrors[index] !== undefined}>
          <Input
            aria-label={`${label} ${index + 1}`}
            autoFocus={hasAddedRow}
            multiline={multiline}
            value={text}
            onChangeText={(newText) =>
              onChange(
                texts.map((oldText, otherIndex) => (otherIndex === index ? newText : oldText)),
              )
            }
          />
          <IconButton
            icon="close"
            label={`Remove ${text || "empty row"}`}
            variant="plain"
            onPress={() => onChange(texts.filter((_text, otherIndex) => otherIndex !== index))}
          />
        </FieldFrame>
      ))}
      <AddButton label={addLabel} onPress={addRow} />
    </Field>
  );
}
