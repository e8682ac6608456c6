import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

import type { ItemFormControl } from "./itemFormSchema";

import type { OptionListProps } from "@/components/OptionList";
import { SelectSheet } from "@/components/SelectSheet";
import { Field } from "@/components/form/Field";
import { PickerButton } from "@/components/form/PickerButton";

interface SelectOrTextFieldProps extends Pick<
  OptionListProps<string>,
  "options" | "searchPlaceholder" | "createVerb" | "emptyContent"
> {
  control: ItemFormControl;
  /** The form value that holds the chosen option. */
  idName: "crystalId" | "categoryId";
  /** The form value that holds search text which names no option. */
  textName: "customCrystalName" | "newCategoryName";
  /** Returns the ID that goes with such text. Without it the ID is null. */
  createId?: () => string;
  label: string;
  placeholder: string;
}

/** A picker whose sheet also accepts its search text as the answer. */
export function SelectOrTextField({
  control,
  idName,
  textName,
  createId,
  label,
  placeholder,
  ...listProps
}: SelectOrTextFieldProps): ReactNode {
  const { field: idField, fieldState: idState } = useController({ control, name: idName });
  const {
    field: { ref, value: text, onChange: setText },
    fieldState: textState,
  } = useController({ control, name: textName });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = listProps.options.find(({ value }) => value === idField.value);
  const error = textState.error ?? idState.error;

  function setValues(id: string | null, newText: string): void {
    idField.onChange(id);
    setText(newText);
  }

  return (
    <Field ref={ref} label={label} errorMessage={error?.message}>
      <PickerButton
        label={label}
        valueText={selectedOption?.label ?? text}
        placeholder={placeholder}
        isInvalid={error !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => setValues(null, "")}
      />
      <SelectSheet
        {...listProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        selectedValues={selectedOption ? [selectedOption.value] : []}
        onSelect={(id) => setValues(id, "")}
        onCreate={(newText) => setValues(createId?.() ?? null, newText)}
      />
    </Field>
  );
}
