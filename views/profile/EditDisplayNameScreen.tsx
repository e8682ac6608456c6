import type { ReactNode } from "react";

import { zPatchedUserRequest } from "@/api/generated/zod.gen";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import { TextField } from "@/components/form/TextField";
import { useAccount, useUpdateAccount } from "@/hooks/account";
import { useApiForm } from "@/hooks/useApiForm";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFinishScreen } from "@/hooks/useFinishScreen";

const displayNameSchema = zPatchedUserRequest.pick({ displayName: true });
const MAX_DISPLAY_NAME_LENGTH = displayNameSchema.shape.displayName.unwrap().maxLength;

export function EditDisplayNameScreen(): ReactNode {
  const { data: user } = useAccount();
  const updateAccount = useUpdateAccount();
  const finishScreen = useFinishScreen();
  const form = useApiForm({
    schema: displayNameSchema,
    defaultValues: { displayName: user?.displayName },
    onSubmit: async (body) => {
      await updateAccount.mutateAsync(body);
      finishScreen("Your display name is saved.");
    },
  });
  useDiscardPrompt(form.formState);

  return (
    <Screen>
      <StackHeader title="Change display name" />
      <ScreenBody
        footer={
          <>
            <InlineError error={form.submitError} detail="Your name hasn't changed." />
            <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
          </>
        }
      >
        <TextField
          control={form.control}
          name="displayName"
          label="Display name"
          hint="Other collectors see this on your posts. They never see your email."
          characterLimit={MAX_DISPLAY_NAME_LENGTH}
          autoComplete="nickname"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </ScreenBody>
    </Screen>
  );
}
