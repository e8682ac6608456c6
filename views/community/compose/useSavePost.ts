import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { PostFormOutput } from "./postFormSchema";

import { useUploadPhoto } from "@/hooks/photos";
import { useCreatePost, useDeletePost } from "@/hooks/posts";

/** Returns a function that publishes a form's photo and post, and can be repeated after a failure. */
export function useSavePost(): (output: PostFormOutput) => Promise<void> {
  const uploadPhoto = useUploadPhoto();
  const createPost = useCreatePost();
  const deletePost = useDeletePost();
  const [postId] = useState(randomUUID);
  const [replacementId] = useState(randomUUID);

  return async ({ photo, caption, crystalId }) => {
    const photoId = await uploadPhoto(photo);
    const post = await createPost({ id: postId, photoId, caption, crystalId });
    if (post.photoId === photoId && post.caption === caption && post.crystalId === crystalId)
      return;

    // An earlier draft was published and its response was lost. The API cannot update a post.
    await createPost({ id: replacementId, photoId, caption, crystalId });
    await deletePost(postId);
  };
}
