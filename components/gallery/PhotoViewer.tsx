import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { Modal, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { fitContainer, Gallery, type VerticalPullOptions } from "react-native-zoom-toolkit";
import { styled, View, XStack } from "tamagui";

import { IconButton } from "../IconButton";
import { PhotoImage } from "../PhotoImage";
import { Text } from "../Text";

import { PhotoAttribution } from "./PhotoAttribution";
import { type GalleryPhoto, hasAttribution } from "./galleryPhoto";

/** Far enough that a slanted swipe between photos does not close the viewer. */
const DISMISS_DRAG_DISTANCE = 110;
/** Photos are at most 1024 pixels wide, so further zoom shows no more detail. */
const MAX_ZOOM_SCALE = 3;

const Toolbar = styled(View, {
  position: "absolute",
  left: 0,
  right: 0,
  backgroundColor: "$scrim",
});

interface PhotoViewerProps {
  photos: GalleryPhoto[];
  subject: string;
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Full-screen photos: pinch or double-tap to zoom, swipe to page, and drag up or down to close. */
export function PhotoViewer({
  photos,
  subject,
  initialIndex,
  onIndexChange,
  onClose,
}: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const currentPhoto = photos[index];

  function changeIndex(newIndex: number): void {
    setIndex(newIndex);
    onIndexChange(newIndex);
  }

  function closeAfterDrag({ translateY, released }: VerticalPullOptions): void {
    "worklet";
    if (released && Math.abs(translateY) > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
  }

  return (
    <Modal
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* An Android modal is a separate window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <View flex={1} zIndex={0} backgroundColor="$mediaBackground">
          <Gallery
            data={photos}
            keyExtractor={(photo) => photo.id}
            initialIndex={initialIndex}
            gap={16}
            maxScale={MAX_ZOOM_SCALE}
            onIndexChange={changeIndex}
            onVerticalPull={closeAfterDrag}
            renderItem={(photo) => (
              <View {...fitContainer(photo.width / photo.height, windowSize)}>
                <PhotoImage
                  photo={photo}
                  size="full"
                  contentFit="contain"
                  label={subject}
                  fallback={<LoadFailure />}
                />
              </View>
            )}
          />
        </View>
        <Toolbar top={0} paddingTop={insets.top}>
          <XStack alignItems="center" gap={4} paddingLeft={6} paddingRight="$screen">
            <IconButton icon="close" label="Close photo" variant="overlay" onPress={onClose} />
            <Text role="heading" bold color="$mediaText" flex={1} numberOfLines={1}>
              {subject}
            </Text>
            {photos.length > 1 && (
              <Text variant="small" color="$mediaText">
                {index + 1} of {photos.length}
              </Text>
            )}
          </XStack>
        </Toolbar>
        {currentPhoto && hasAttribution(currentPhoto) && (
          <Toolbar bottom={0} paddingBottom={insets.bottom}>
            <PhotoAttribution photo={currentPhoto} />
          </Toolbar>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

function LoadFailure(): ReactNode {
  return (
    <Text color="$mediaText" margin="auto">
      We couldn&apos;t load this photo.
    </Text>
  );
}
