import { type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { View, YStack } from "tamagui";

import { EntryArtwork } from "./EntryArtwork";
import { EntryHeader } from "./EntryHeader";
import { EntrySections } from "./EntrySections";

import type { Crystal } from "@/api/generated";
import { Button } from "@/components/Button";
import { PhotoGallery } from "@/components/PhotoGallery";
import { Screen } from "@/components/Screen";
import { ScreenFooter } from "@/components/ScreenFooter";
import { useAddItem } from "@/hooks/useAddItem";

/** Leaves the name and key facts above the footer on a 568-point screen. */
const GALLERY_HEIGHT_RATIO = 0.4;
/** The text's rounded top corners cover this much of the gallery. */
const GALLERY_OVERLAP = 16;
const HEADER_HEIGHT = 56;

export function GuideEntry({ crystal }: { crystal: Crystal }): ReactNode {
  const addItem = useAddItem();
  const insets = useSafeAreaInsets();
  const galleryHeight = Math.round(useWindowDimensions().height * GALLERY_HEIGHT_RATIO);
  const galleryEndOffset = galleryHeight - GALLERY_OVERLAP - HEADER_HEIGHT - insets.top;
  const [isHeaderOverGallery, setIsHeaderOverGallery] = useState(true);

  return (
    <Screen paddingTop={0}>
      <EntryHeader crystal={crystal} isOverGallery={isHeaderOverGallery} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOverGallery(nativeEvent.contentOffset.y < galleryEndOffset)
        }
      >
        <View height={galleryHeight}>
          <PhotoGallery
            photos={crystal.photos}
            subject={crystal.name}
            fallback={<EntryArtwork crystal={crystal} />}
            bottomInset={GALLERY_OVERLAP}
          />
        </View>
        <YStack
          gap={12}
          marginTop={-GALLERY_OVERLAP}
          padding="$screen"
          borderTopLeftRadius="$card"
          borderTopRightRadius="$card"
          backgroundColor="$background"
        >
          <EntrySections crystal={crystal} />
        </YStack>
      </ScrollView>
      <ScreenFooter>
        <Button
          label="Add to collection"
          icon="add"
          onPress={() => addItem({ crystalId: crystal.id })}
        />
      </ScreenFooter>
    </Screen>
  );
}
