/** Compares a photo by its ID, because a signed URL differs between responses. */
function serialiseValue(value: unknown): string {
  return JSON.stringify(value, (_key, nestedValue) => nestedValue?.id ?? nestedValue);
}

/** Returns the labels of the fields whose values differ. */
export function listChangedLabels(
  fieldLabels: Record<string, string>,
  oldValues: Record<string, unknown>,
  newValues: Record<string, unknown>,
): string[] {
  return Object.entries(fieldLabels)
    .filter(([name]) => serialiseValue(oldValues[name]) !== serialiseValue(newValues[name]))
    .map(([, label]) => label);
}
