import type { ReactNode } from "react";

import { CrystalArtwork } from "../CrystalArtwork";
import { PhotoImage } from "../PhotoImage";

import { getItemArtwork } from "./itemArtwork";

import type { CollectionItem, Crystal } from "@/api/generated";

interface ItemImageProps {
  item: CollectionItem;
  /** The item's guide entry, from `useCrystalsById`. */
  crystal: Crystal | undefined;
}

/** Fills its parent with the thumbnail of the item's cover, or with a drawing. */
export function ItemImage({ item, crystal }: ItemImageProps): ReactNode {
  const [cover] = item.photos;
  const artwork = <CrystalArtwork {...getItemArtwork(item, crystal)} />;

  return cover ? <PhotoImage photo={cover} fallback={artwork} /> : artwork;
}
