import type { ReactNode } from "react";

import { CrystalArtwork } from "./CrystalArtwork";
import { PhotoImage } from "./PhotoImage";

import type { Crystal } from "@/api/generated";
import type { PhotoSize } from "@/utils/photoSource";

/** Fills its parent with the crystal's first photo, or with its artwork. */
export function CrystalImage({ crystal, size }: { crystal: Crystal; size?: PhotoSize }): ReactNode {
  const [photo] = crystal.photos;
  const artwork = <CrystalArtwork name={crystal.name} artwork={crystal.artwork} />;

  return photo ? <PhotoImage photo={photo} size={size} fallback={artwork} /> : artwork;
}
