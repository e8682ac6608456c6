import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Crystal } from "@/api/generated";
import { CrystalArtwork } from "@/components/CrystalArtwork";
import { useColourScheme } from "@/hooks/useColourScheme";
import { createPalette } from "@/utils/artwork/palette";

/** The drawing stays clear of the status bar, and its backdrop runs on underneath. */
export function EntryArtwork({ crystal }: { crystal: Crystal }): ReactNode {
  const insets = useSafeAreaInsets();
  const { backdrop } = createPalette(crystal.artwork, useColourScheme());

  return (
    <View style={{ flex: 1, paddingTop: insets.top, paddingBottom: 8, backgroundColor: backdrop }}>
      <CrystalArtwork name={crystal.name} artwork={crystal.artwork} />
    </View>
  );
}
