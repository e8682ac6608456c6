import type { Crystal } from "@/api/generated";

/** Formats "3.5–4", or "7" when both ends are equal. */
export function formatRange(min: number, max: number): string {
  return min === max ? String(min) : `${min}–${max}`;
}

export function formatHardness(crystal: Pick<Crystal, "hardnessMin" | "hardnessMax">): string {
  return formatRange(crystal.hardnessMin, crystal.hardnessMax);
}

/** Formats "Green, blue": only the first label keeps its capital. */
export function formatLabels<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): string {
  return values
    .map((value, index) => (index === 0 ? labels[value] : labels[value].toLowerCase()))
    .join(", ");
}
