import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";

import { type ApiError, toApiError } from "@/api/ApiError";
import { showToast } from "@/stores/toast";
import { describeValidationIssue } from "@/utils/validationMessages";

interface ApiFormOptions<Values extends FieldValues, Output> {
  /** The request's generated schema, or one derived from it. */
  schema: ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** The form field that shows a request field's error, where their names differ. */
  formFieldNames?: Record<string, keyof NoInfer<Values>>;
  onSubmit: (output: Output) => Promise<unknown>;
}

export type ApiForm<Values extends FieldValues, Output = Values> = UseFormReturn<
  Values,
  unknown,
  Output
> & {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The last submission's failure, for an InlineError. */
  submitError: ApiError | null;
};

function trimValue(value: unknown): unknown {
  if (typeof value === "string") return value.trim();
  if (Array.isArray(value)) return value.map(trimValue);
  return typeof value === "object" && value !== null ? trimStrings(value) : value;
}

function trimStrings<Values extends FieldValues>(values: Values): Values {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    /password/i.test(name) ? value : trimValue(value),
  ]);
  return Object.fromEntries(entries);
}

/** A form that trims and validates its text, submits once, and shows server errors at their fields. */
export function useApiForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  formFieldNames = {},
  onSubmit,
}: ApiFormOptions<Values, Output>): ApiForm<Values, Output> {
  const navigation = useNavigation();
  const validate = zodResolver(schema, { error: describeValidationIssue });
  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, context, options) => validate(trimStrings(values), context, options),
  });
  const [submitError, setSubmitError] = useState<ApiError | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isSubmittingRef = useRef(false);

  function showError(error: ApiError): void {
    setSubmitError(error);
    // A user who left during the request cannot see the form's errors.
    if (!navigation.isFocused()) showToast(`That didn't go through. ${error.message}`);

    Object.entries(error.fields).forEach(([name, messages], index) => {
      const fieldName = (formFieldNames[name] ?? name) as Path<Values>;
      form.setError(fieldName, { message: messages.join(" ") }, { shouldFocus: index === 0 });
    });
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit((output) => onSubmit(output))();
    } catch (error) {
      showError(toApiError(error));
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, submit, isSubmitting: form.formState.isSubmitting, submitError };
}
