import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import type { PostFormOutput } from "./postFormSchema";

import { createPost } from "@/api/generated";
import { useUploadPhoto } from "@/hooks/photos";
import { useDeletePost, useResetPostLists } from "@/hooks/posts";

/** Returns a function that publishes a form's photo and post, and can be repeated after a failure. */
export function useSavePost(): (output: PostFormOutput) => Promise<void> {
  const uploadPhoto = useUploadPhoto();
  const deletePost = useDeletePost();
  const resetPostLists = useResetPostLists();
  const postIdRef = useRef<string>(null);
  const outdatedPostIdsRef = useRef<string[]>([]);

  return async ({ photo, caption, crystalId }) => {
    const photoId = await uploadPhoto(photo);
    const fields = { photoId, caption, crystalId };
    postIdRef.current ??= randomUUID();
    const { data: post } = await createPost({ body: { ...fields, id: postIdRef.current } });

    if (post.photoId !== photoId || post.caption !== caption || post.crystalId !== crystalId) {
      // An earlier draft was published and its response was lost. The API cannot update a post.
      outdatedPostIdsRef.current.push(post.id);
      postIdRef.current = randomUUID();
      await createPost({ body: { ...fields, id: postIdRef.current } });
    }
    // After the create, because deleting the only post that uses a photo deletes the photo.
    for (const id of outdatedPostIdsRef.current) await deletePost(id);
    resetPostLists();
  };
}
