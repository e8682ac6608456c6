import { useRef } from "react";

import { createPhoto } from "@/api/generated";
import { serializeMultipartBody } from "@/api/multipart";
import { useServices } from "@/services/Services";
import { type AnyPhoto, isLocalPhoto } from "@/utils/photos";

/** Returns a function that uploads a photo unless it is already stored, and resolves to its ID. */
export function useUploadPhoto(): (photo: AnyPhoto) => Promise<string> {
  const { readFile } = useServices();

  return async (photo) => {
    if (isLocalPhoto(photo)) {
      await createPhoto({
        body: { id: photo.id, file: await readFile(photo.uri) },
        bodySerializer: serializeMultipartBody,
      });
    }
    return photo.id;
  };
}

/** Like `useUploadPhoto`, for a list. A repeated call skips the photos that it has uploaded. */
export function useUploadPhotos(): (photos: AnyPhoto[]) => Promise<string[]> {
  const uploadPhoto = useUploadPhoto();
  const uploadedIdsRef = useRef(new Set<string>());

  return async (photos) => {
    const uploadedIds = uploadedIdsRef.current;
    // One at a time, so that each upload has the whole connection within its timeout.
    for (const photo of photos) {
      if (!uploadedIds.has(photo.id)) uploadedIds.add(await uploadPhoto(photo));
    }
    return photos.map(({ id }) => id);
  };
}
