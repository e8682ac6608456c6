import type { CrystalPhoto } from "@/api/generated";
import type { StoredPhoto } from "@/utils/photos";

export interface GalleryPhoto extends StoredPhoto {
  width: number;
  height: number;
}

/** The guide's photos are other people's work, and their licences require attribution. */
export function hasAttribution(photo: GalleryPhoto): photo is CrystalPhoto {
  return "author" in photo;
}
