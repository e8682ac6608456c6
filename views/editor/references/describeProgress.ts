import { MIN_REFERENCE_PHOTO_COUNT } from "@/hooks/referencePhotos";
import { formatCount } from "@/utils/formatCount";

export function describeProgress(isIdentifiable: boolean, photoCount: number): string {
  if (isIdentifiable) return "Identifiable by photo. More photos refine how it's recognised.";

  const missingCount = MIN_REFERENCE_PHOTO_COUNT - photoCount;
  if (missingCount <= 0) return "It becomes identifiable once its photos are processed.";
  return `Add ${formatCount(missingCount, photoCount === 0 ? "photo" : "more photo")} to make it identifiable.`;
}
