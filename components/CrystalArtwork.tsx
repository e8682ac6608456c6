import { Image } from "expo-image";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { useColourScheme } from "@/hooks/useColourScheme";
import { buildArtworkSvg } from "@/utils/artwork/buildArtworkSvg";
import { createPalette } from "@/utils/artwork/palette";
import type { NamedArtwork } from "@/utils/artwork/types";
import { buildSvgSource } from "@/utils/buildSvgSource";

type CrystalArtworkProps = NamedArtwork & {
  /** When false, only the stone and its shadow are drawn. */
  hasBackdrop?: boolean;
};

/** A decorative drawing of a stone, whole and centred, that fills a parent of any aspect ratio. */
export function CrystalArtwork({
  name,
  artwork,
  hasBackdrop = true,
}: CrystalArtworkProps): ReactElement {
  const colourScheme = useColourScheme();
  const source = useMemo(
    () => buildSvgSource(buildArtworkSvg({ name, artwork, colourScheme, hasBackdrop })),
    [name, artwork, colourScheme, hasBackdrop],
  );
  const backgroundColor = hasBackdrop
    ? createPalette(artwork, colourScheme).backdrop
    : "transparent";

  return (
    <View aria-hidden style={[styles.fill, { backgroundColor }]} testID="crystal-artwork">
      <Image
        accessibilityLabel=""
        cachePolicy="memory"
        contentFit="contain"
        // iOS then rasterises the SVG once, at the size of the view, while it decodes it.
        enforceEarlyResizing
        source={source}
        style={StyleSheet.absoluteFill}
        testID="crystal-artwork-image"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: "100%", height: "100%" },
});
