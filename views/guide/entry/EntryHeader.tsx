import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { View } from "tamagui";

import type { Crystal } from "@/api/generated";
import { StackHeader } from "@/components/StackHeader";

interface EntryHeaderProps {
  crystal: Crystal;
  isOverGallery: boolean;
}

/** A back button that floats over the gallery, and becomes a titled bar once that scrolls away. */
export function EntryHeader({ crystal, isOverGallery }: EntryHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // A photo can be any colour, so the status bar turns white over a shade. Artwork needs neither.
  const isOverPhoto = isOverGallery && crystal.photos.length > 0;

  return (
    <View
      position="absolute"
      top={0}
      left={0}
      right={0}
      zIndex={1}
      paddingTop={insets.top}
      borderBottomWidth={isOverGallery ? 0 : 1}
      borderColor="$border"
      backgroundColor={isOverGallery ? "transparent" : "$background"}
      pointerEvents={isOverGallery ? "box-none" : "auto"}
    >
      {isOverPhoto && isFocused && <StatusBar style="light" animated />}
      {isOverPhoto && (
        <View
          position="absolute"
          top={0}
          width="100%"
          height={2 * insets.top}
          backgroundImage="linear-gradient(to bottom, $scrim, transparent)"
          pointerEvents="none"
        />
      )}
      <StackHeader title={isOverGallery ? undefined : crystal.name} buttonVariant="surface" />
    </View>
  );
}
