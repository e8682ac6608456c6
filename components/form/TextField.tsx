import { type ReactNode, useRef, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import type { TextInput, TextInputProps } from "react-native";

import { Input } from "../Input";

import { type ControlledFieldProps, Field } from "./Field";
import { FieldFrame } from "./FieldFrame";

export interface TextFieldProps<Values extends FieldValues>
  extends ControlledFieldProps<Values, string | null>, TextInputProps {
  /** Shows a counter. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number | null;
  accessory?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  characterLimit,
  accessory,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const text: string = value ?? "";

  return (
    <Field
      ref={ref}
      label={label}
      hint={hint}
      counter={characterLimit ? `${text.length}/${characterLimit}` : undefined}
      errorMessage={fieldState.error?.message}
      onFocusRequest={() => inputRef.current?.focus()}
    >
      <FieldFrame isFocused={isFocused} isInvalid={fieldState.invalid}>
        <Input
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {accessory}
      </FieldFrame>
    </Field>
  );
}
