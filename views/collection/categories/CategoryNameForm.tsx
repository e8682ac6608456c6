import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { zCategoryRequest } from "@/api/generated/zod.gen";
import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { InlineError } from "@/components/InlineError";
import { TextField } from "@/components/form/TextField";
import { useApiForm } from "@/hooks/useApiForm";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useIsOffline } from "@/hooks/useIsOffline";
import { playSuccessHaptic } from "@/services/playSuccessHaptic";

const categoryNameSchema = zCategoryRequest.pick({ name: true });

interface CategoryNameFormProps {
  label: string;
  placeholder?: string;
  initialName?: string;
  autoFocus?: boolean;
  submitButton: { icon: IconName; label: string };
  onSubmit: (name: string) => Promise<void>;
  onCancel?: () => void;
}

export function CategoryNameForm({
  initialName = "",
  submitButton,
  onSubmit,
  onCancel,
  ...fieldProps
}: CategoryNameFormProps): ReactNode {
  const isOffline = useIsOffline();
  const form = useApiForm({
    schema: categoryNameSchema,
    defaultValues: { name: initialName },
    onSubmit: async ({ name }) => {
      await onSubmit(name);
      playSuccessHaptic();
    },
  });
  useDiscardPrompt(form.formState);

  return (
    <YStack gap={8}>
      <TextField
        {...fieldProps}
        control={form.control}
        name="name"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        accessory={
          <>
            {onCancel && (
              <IconButton icon="close" label="Cancel" variant="plain" onPress={onCancel} />
            )}
            <IconButton
              {...submitButton}
              variant="primary"
              circleSize={34}
              marginRight={2}
              disabled={isOffline || form.isSubmitting}
              onPress={form.submit}
            />
          </>
        }
      />
      {!form.submitError?.fields.name && <InlineError error={form.submitError} />}
    </YStack>
  );
}
