type Part = Blob | string | boolean;

/**
 * The `bodySerializer` of every upload. The generated one keeps only `instanceof Blob` values, so
 * it would turn expo-file-system's File into JSON.
 */
export function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, Part | Part[] | undefined>)) {
    if (value === undefined) continue;
    for (const part of Array.isArray(value) ? value : [value]) {
      formData.append(name, typeof part === "boolean" ? String(part) : part);
    }
  }
  return formData;
}
