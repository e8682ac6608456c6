import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { type ReactNode, useState } from "react";

import { PostPhotoField } from "./PostPhotoField";
import { postFormSchema } from "./postFormSchema";

import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenBody } from "@/components/ScreenBody";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { useUploadPhoto } from "@/hooks/photos";
import { useCreatePost } from "@/hooks/posts";
import { useApiForm } from "@/hooks/useApiForm";
import { useCrystalOptions } from "@/hooks/useCrystalOptions";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import type { AnyPhoto } from "@/utils/photos";

const MAX_CAPTION_LENGTH = postFormSchema.shape.caption.unwrap().maxLength ?? undefined;

interface PostFormProps {
  initialPhoto: AnyPhoto | null;
  initialCrystalId: string | null;
  onPosted: () => void;
}

export function PostForm({ initialPhoto, initialCrystalId, onPosted }: PostFormProps): ReactNode {
  const [postId] = useState(randomUUID);
  const crystalOptions = useCrystalOptions();
  const uploadPhoto = useUploadPhoto();
  const createPost = useCreatePost();
  const form = useApiForm({
    schema: postFormSchema,
    defaultValues: { photo: initialPhoto, caption: "", crystalId: initialCrystalId },
    onSubmit: async ({ photo, ...fields }) => {
      await createPost({ ...fields, id: postId, photoId: await uploadPhoto(photo) });
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      onPosted();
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
        onPickItem={(item) => form.setValue("crystalId", item.crystalId)}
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
