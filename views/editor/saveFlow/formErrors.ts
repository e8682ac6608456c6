import { ApiError, toApiError } from "@/api/ApiError";

/** Returns `error` with each key of its `fields` replaced as `newNames` says. */
export function renameErrorFields(
  error: unknown,
  newNames: Record<string, PropertyKey> = {},
): ApiError {
  const { code, message, fields } = toApiError(error);
  const entries = Object.entries(fields).map(([name, texts]) => [newNames[name] ?? name, texts]);
  return new ApiError({ code, message, fields: Object.fromEntries(entries) }, error);
}

/** Flattens react-hook-form's error tree into paths such as "photos.0.author". */
function listErrorPaths(errors: object): string[] {
  return Object.entries(errors).flatMap(([key, error = {}]) =>
    "message" in error ? key : listErrorPaths(error).map((path) => `${key}.${path}`),
  );
}

export function findFirstErrorPath(errors: object, orderedNames: string[]): string | undefined {
  const name = orderedNames.find((candidate) => candidate in errors);
  return listErrorPaths(errors).find((path) => path.split(".")[0] === name);
}
