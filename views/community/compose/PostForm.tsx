import type { ReactNode } from "react";

import { PostPhotoField } from "./PostPhotoField";
import { postFormSchema } from "./postFormSchema";
import { useSavePost } from "./useSavePost";

import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenBody } from "@/components/ScreenBody";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { useApiForm } from "@/hooks/useApiForm";
import { useCrystalOptions } from "@/hooks/useCrystalOptions";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFinishScreen } from "@/hooks/useFinishScreen";
import type { AnyPhoto } from "@/utils/photos";

const MAX_CAPTION_LENGTH = postFormSchema.shape.caption.unwrap().maxLength;

interface PostFormProps {
  initialPhoto: AnyPhoto | null;
  initialCrystalId: string | null;
  onPosted: () => void;
}

export function PostForm({ initialPhoto, initialCrystalId, onPosted }: PostFormProps): ReactNode {
  const crystalOptions = useCrystalOptions();
  const savePost = useSavePost();
  const finishScreen = useFinishScreen();
  const form = useApiForm({
    schema: postFormSchema,
    defaultValues: { photo: initialPhoto, caption: "", crystalId: initialCrystalId },
    onSubmit: async (output) => {
      await savePost(output);
      finishScreen("Your post is shared", onPosted);
    },
  });
  useDiscardPrompt(form.formState);

  const footer = (
    <>
      {form.submitError ? (
        <InlineError error={form.submitError} detail="Your draft is still here." />
      ) : (
        <OfflineBanner detail="You can share this once you're back." />
      )}
      <Button
        label="Share"
        icon="paper-plane"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <PostPhotoField
        control={form.control}
        name="photo"
        label="Photo"
        onPickItem={({ crystalId }) => {
          if (crystalId) form.setValue("crystalId", crystalId);
        }}
      />
      <TextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="What do you love about this one?"
        characterLimit={MAX_CAPTION_LENGTH}
        multiline
      />
      <SelectField
        {...crystalOptions}
        control={form.control}
        name="crystalId"
        label="Crystal tag"
        placeholder="Choose from the guide"
        isNullable
      />
      <Notice
        icon="earth-outline"
        message="Anyone can see this post and your display name. The rest of your collection stays private."
      />
    </ScreenBody>
  );
}
