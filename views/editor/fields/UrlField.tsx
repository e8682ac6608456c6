import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/form/TextField";

export function UrlField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      {...props}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
    />
  );
}
