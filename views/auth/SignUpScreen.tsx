import type { ReactNode } from "react";

import { AuthLayout } from "./AuthLayout";
import { ConsentNotice } from "./ConsentNotice";
import { EmailField } from "./EmailField";

import { signUpWithPassword } from "@/api/auth";
import { zSignUpRequest } from "@/api/generated/zod.gen";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { PasswordField } from "@/components/form/PasswordField";
import { TextField } from "@/components/form/TextField";
import { useApiForm } from "@/hooks/useApiForm";

export function SignUpScreen(): ReactNode {
  const form = useApiForm({
    schema: zSignUpRequest,
    defaultValues: { displayName: "", email: "", password: "" },
    onSubmit: signUpWithPassword,
  });

  return (
    <AuthLayout title="Start collecting" message="No adverts. No trial. Nothing to cancel.">
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        placeholder="What other collectors see"
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        placeholder="At least 8 characters"
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <InlineError error={form.submitError} />
      <Button
        label="Create account"
        marginTop={6}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <ConsentNotice />
    </AuthLayout>
  );
}
