import { type ReactNode, useState } from "react";

import { zSetPasswordRequest } from "@/api/generated/zod.gen";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineError } from "@/components/InlineError";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";
import { PasswordField } from "@/components/form/PasswordField";
import { useAccount, useSetPassword } from "@/hooks/account";
import { useApiForm } from "@/hooks/useApiForm";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFinishScreen } from "@/hooks/useFinishScreen";

export function EditPasswordScreen(): ReactNode {
  const { data: user } = useAccount();
  // Read once, so that saving a first password does not add a field while the screen closes.
  const [hasPassword] = useState(user?.hasPassword);
  const setPassword = useSetPassword();
  const finishScreen = useFinishScreen();
  const form = useApiForm({
    schema: zSetPasswordRequest,
    defaultValues: { currentPassword: "", newPassword: "" },
    onSubmit: async (body) => {
      await setPassword.mutateAsync(body);
      finishScreen("Your password is saved.");
    },
  });
  useDiscardPrompt(form.formState);

  return (
    <Screen>
      <StackHeader title={hasPassword ? "Change password" : "Set a password"} />
      <ScreenBody
        footer={
          <>
            <InlineError error={form.submitError} />
            <Button label="Save password" isLoading={form.isSubmitting} onPress={form.submit} />
          </>
        }
      >
        {hasPassword ? (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("newPassword")}
          />
        ) : (
          <Text secondary>With a password, you can sign in without waiting for an email.</Text>
        )}
        <PasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          placeholder="At least 8 characters"
          hint="Saving signs you out on your other devices."
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        {hasPassword && (
          <Card gap={4} marginTop={8} backgroundColor="$secondary">
            <Text bold>Forgotten your password?</Text>
            <Text variant="small">
              Sign out, then choose “Email me a sign-in link”. For 15 minutes after you use the link
              or its code, you can leave the current password empty here.
            </Text>
          </Card>
        )}
      </ScreenBody>
    </Screen>
  );
}
