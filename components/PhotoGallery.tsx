import { type ReactNode, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { View } from "tamagui";

import { PhotoImage } from "./PhotoImage";
import { Touchable } from "./Touchable";
import { GalleryCaption } from "./gallery/GalleryCaption";
import { PhotoViewer } from "./gallery/PhotoViewer";
import type { GalleryPhoto } from "./gallery/galleryPhoto";

interface PhotoGalleryProps {
  photos: GalleryPhoto[];
  /** What the photos show, such as "Amethyst". */
  subject: string;
  /** Shown when there are no photos, and in place of one that cannot be loaded. */
  fallback?: ReactNode;
  /** The height of anything that covers the gallery's bottom edge. */
  bottomInset?: number;
}

/** Fills its parent with swipeable photos. Pressing one opens it full screen, where it zooms. */
export function PhotoGallery({
  photos,
  subject,
  fallback,
  bottomInset = 0,
}: PhotoGalleryProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  // An edit can remove the photo that was showing, and a bounce scrolls past either end.
  const pageIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const currentPhoto = photos[pageIndex];
  if (!currentPhoto) return fallback;

  function closeViewer(lastIndex: number): void {
    scrollViewRef.current?.scrollTo({ x: lastIndex * pageSize.width, animated: false });
    setViewerIndex(null);
  }

  return (
    <View width="100%" height="100%">
      <ScrollView
        ref={scrollViewRef}
        testID="photo-pages"
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setScrolledIndex(Math.round(contentOffset.x / Math.max(1, layoutMeasurement.width)))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`Enlarge photo ${index + 1} of ${photos.length}: ${subject}`}
            width={pageSize.width}
            height={pageSize.height}
            onPress={() => setViewerIndex(index)}
          >
            <PhotoImage photo={photo} size="full" fallback={fallback} />
          </Touchable>
        ))}
      </ScrollView>
      <GalleryCaption photos={photos} currentPhoto={currentPhoto} bottomInset={bottomInset} />
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          subject={subject}
          fallback={fallback}
          initialIndex={viewerIndex}
          onClose={closeViewer}
        />
      )}
    </View>
  );
}
