import type { ReactNode } from "react";
import { z } from "zod";

import { AuthLayout } from "./AuthLayout";

import { zSignUpRequest } from "@/api/generated/zod.gen";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { PasswordField } from "@/components/form/PasswordField";
import { TextField } from "@/components/form/TextField";
import { useSetPassword, useUpdateAccount } from "@/hooks/account";
import { useApiForm } from "@/hooks/useApiForm";
import { finishAccountSetup, useSessionStore } from "@/stores/session";

/** Follows a sign-in by email code when the account is new or has no password. */
export function AccountSetupScreen(): ReactNode {
  const isNewAccount = useSessionStore(
    (state) => state.accountSetupStep === "displayNameAndPassword",
  );
  const updateAccount = useUpdateAccount();
  const setPassword = useSetPassword();
  const form = useApiForm({
    schema: z.object({
      displayName: isNewAccount ? zSignUpRequest.shape.displayName : z.string(),
      newPassword: z.string(),
    }),
    defaultValues: { displayName: "", newPassword: "" },
    onSubmit: async ({ displayName, newPassword }) => {
      if (isNewAccount) await updateAccount.mutateAsync({ displayName });
      if (newPassword !== "") await setPassword.mutateAsync({ newPassword });
      finishAccountSetup();
    },
  });

  return (
    <AuthLayout
      canGoBack={false}
      title="You're signed in"
      message={
        isNewAccount
          ? "Choose the name that other collectors will see."
          : "Would you like a password? Any that was set before you confirmed your email no longer works."
      }
    >
      {isNewAccount && (
        <TextField
          control={form.control}
          name="displayName"
          label="Display name"
          autoComplete="nickname"
          autoCorrect={false}
        />
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        label="Password (optional)"
        hint="Without one, you sign in with an emailed link each time."
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <InlineError error={form.submitError} />
      <Button label="Continue" marginTop={6} isLoading={form.isSubmitting} onPress={form.submit} />
    </AuthLayout>
  );
}
