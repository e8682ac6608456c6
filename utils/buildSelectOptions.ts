/** Turns a record of labels into options for a SelectSheet or a SelectField, in the same order. */
export function buildSelectOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  const values = Object.keys(labels) as Value[];
  return values.map((value) => ({ value, label: labels[value] }));
}
