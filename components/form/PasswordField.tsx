import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";

import { IconButton } from "../IconButton";

import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide characters" : "Show characters"}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
