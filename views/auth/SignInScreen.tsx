import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { AuthLayout } from "./AuthLayout";
import { EmailField } from "./EmailField";

import { signInWithPassword } from "@/api/auth";
import { sendMagicCode } from "@/api/generated";
import { zSignInRequest } from "@/api/generated/zod.gen";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { PasswordField } from "@/components/form/PasswordField";
import type { ScreenProps } from "@/constants/routes";
import { useApiForm } from "@/hooks/useApiForm";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const codeRequest = useMutation({
    mutationFn: (email: string) => sendMagicCode({ body: { email } }),
    onSuccess: (_response, email) => navigation.navigate("MagicCode", { email }),
  });
  const form = useApiForm({
    schema: zSignInRequest,
    defaultValues: { email: "", password: "" },
    onSubmit: (credentials) => {
      codeRequest.reset();
      return signInWithPassword(credentials);
    },
  });

  async function requestCode(): Promise<void> {
    form.clearErrors();
    const isEmailValid = await form.trigger("email", { shouldFocus: true });
    if (isEmailValid) codeRequest.mutate(form.getValues("email").trim());
  }

  return (
    <AuthLayout
      title="Welcome to Druzy"
      message="Name your stones, keep their stories and learn where they come from."
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <InlineError error={codeRequest.error ?? form.submitError} />
      <Button label="Sign in" marginTop={6} isLoading={form.isSubmitting} onPress={form.submit} />
      <Button
        label="Email me a sign-in link"
        icon="mail-outline"
        variant="warm"
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
      <Touchable
        minHeight="$touch"
        justifyContent="center"
        onPress={() => navigation.navigate("SignUp")}
      >
        <Text textAlign="center">
          New here? <Text bold>Create an account</Text>
        </Text>
      </Touchable>
      <Text variant="small" color="$accentText" textAlign="center">
        Forgotten your password? Ask for a link.
      </Text>
    </AuthLayout>
  );
}
