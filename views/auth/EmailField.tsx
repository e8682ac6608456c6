import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/form/TextField";

export function EmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, "label">,
): ReactNode {
  return (
    <TextField
      {...props}
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
    />
  );
}
