import type { ReactNode } from "react";
import { View } from "tamagui";

import { CrystalArtwork } from "../CrystalArtwork";
import { PhotoGallery } from "../PhotoGallery";
import { PhotoImage } from "../PhotoImage";

import type { Article } from "@/api/generated";
import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";
import { useCrystals } from "@/hooks/crystals";

interface ArticleCoverProps {
  article: Pick<Article, "coverPhoto" | "coverCrystalId">;
  /** Shows the full-size photo with its credit, and enlarges it when pressed. */
  isZoomable?: boolean;
}

/** Fills its parent with the editor's photo, or else the cover crystal's photo or artwork. */
export function ArticleCover({ article, isZoomable = false }: ArticleCoverProps): ReactNode {
  const { data: crystals, isPending } = useCrystals();
  const crystal = crystals?.find(({ id }) => id === article.coverCrystalId);
  const photo = article.coverPhoto ?? crystal?.photos[0];
  const { name, artwork } = crystal ?? FEATURED_ARTWORK.agate;

  const fallback = isPending ? (
    <View flex={1} backgroundColor="$inputBackground" />
  ) : (
    <CrystalArtwork name={name} artwork={artwork} />
  );

  if (!photo) return fallback;
  if (isZoomable) return <PhotoGallery photos={[photo]} subject="Cover" fallback={fallback} />;
  return <PhotoImage photo={photo} fallback={fallback} />;
}
