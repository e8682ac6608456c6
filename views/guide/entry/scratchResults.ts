import type { Crystal } from "@/api/generated";

export const EVERYDAY_MATERIALS = [
  { name: "Fingernail", hardness: 2.5 },
  { name: "Copper coin", hardness: 3.5 },
  { name: "Knife or glass", hardness: 5.5 },
  { name: "Quartz sand", hardness: 7 },
];

/** What a material of Mohs hardness `materialHardness` does to the crystal. */
export function describeScratchResult(crystal: Crystal, materialHardness: number): string {
  if (materialHardness > crystal.hardnessMax) return "Scratches it";
  return materialHardness < crystal.hardnessMin ? "Leaves no mark" : "May scratch it";
}
