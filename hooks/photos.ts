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
