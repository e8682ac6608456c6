import { type ReactNode, useEffect, useRef } from "react";
import { type FieldError, type FieldValues, useFormState } from "react-hook-form";
import { YStack } from "tamagui";

import { type ControlledFieldProps, Field } from "@/components/form/Field";

interface RowListFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  object[]
> {
  children: ReactNode;
}

/** The label around the rows of a `useFieldArray`, and the server's error for the whole list. */
export function RowListField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  children,
}: RowListFieldProps<Values>): ReactNode {
  const fieldRef = useRef<{ focus: () => void }>(null);
  const { errors } = useFormState({ control, name });
  const errorMessage = (errors[name] as FieldError | undefined)?.message;

  // react-hook-form registers a list's rows but not the list, so it cannot scroll to this error.
  useEffect(() => {
    if (errorMessage) fieldRef.current?.focus();
  }, [errorMessage]);

  return (
    <Field ref={fieldRef} label={label} hint={hint} errorMessage={errorMessage}>
      <YStack gap={6}>{children}</YStack>
    </Field>
  );
}
