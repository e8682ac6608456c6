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
