/**
 * The `bodySerializer` of every upload. The generated one keeps only `instanceof Blob` values, so
 * it would turn expo-file-system's File into JSON.
 */
export function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, Blob | string | undefined>)) {
    if (value !== undefined) formData.append(name, value);
  }
  return formData;
}
