import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { AuthLayout } from "./AuthLayout";
import { ConsentNotice } from "./ConsentNotice";

import { signInWithMagicCode } from "@/api/auth";
import { sendMagicCode } from "@/api/generated";
import { zMagicCodeRequest } from "@/api/generated/zod.gen";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { TextField } from "@/components/form/TextField";
import type { ScreenProps } from "@/constants/routes";
import { useApiForm } from "@/hooks/useApiForm";
import { showToast } from "@/stores/toast";

const codeSchema = zMagicCodeRequest.pick({ code: true });

/** Takes the emailed code by hand, or at once from the email's link. */
export function MagicCodeScreen({ route }: ScreenProps<"MagicCode">): ReactNode {
  const { email = "", code: linkedCode } = route.params ?? {};
  const codeRequest = useMutation({
    mutationFn: () => sendMagicCode({ body: { email } }),
    onSuccess: () => showToast("A new code is on its way."),
  });
  const form = useApiForm({
    schema: codeSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => {
      codeRequest.reset();
      return signInWithMagicCode({ email, code });
    },
  });

  const submitCode = useEffectEvent((code: string) => {
    form.setValue("code", code);
    void form.submit();
  });

  useEffect(() => {
    if (linkedCode) submitCode(linkedCode);
  }, [linkedCode]);

  return (
    <AuthLayout
      title="Check your email"
      message={`Open the link that we sent to ${email}, or enter its code. Both last for 15 minutes.`}
    >
      <TextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <InlineError error={codeRequest.error ?? form.submitError} />
      <Button label="Continue" marginTop={6} isLoading={form.isSubmitting} onPress={form.submit} />
      <Button
        label="Send a new code"
        variant="warm"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
      <ConsentNotice />
    </AuthLayout>
  );
}
