import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { CrystalFieldsProps } from "./crystalFormSchema";

import { zArtworkRequest } from "@/api/generated/zod.gen";
import { CrystalArtwork } from "@/components/CrystalArtwork";
import { COLOUR_SWATCHES } from "@/constants/colourSwatches";

/** The stone is grey while a colour is half typed. */
const previewColoursSchema = zArtworkRequest.shape.colours.catch([...COLOUR_SWATCHES.grey]);

/** Fills its parent with the drawing that the form's values describe. */
export function ArtworkPreview({ control }: CrystalFieldsProps): ReactNode {
  const [name, artwork] = useWatch({ control, name: ["name", "artwork"] });
  const colours = previewColoursSchema.parse(artwork.colours);

  return <CrystalArtwork name={name.trim()} artwork={{ ...artwork, colours }} />;
}
