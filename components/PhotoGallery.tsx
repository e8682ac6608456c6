import { type ReactNode, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { View } from "tamagui";

import { PhotoImage } from "./PhotoImage";
import { Touchable } from "./Touchable";
import { PageDots } from "./gallery/PageDots";
import { PhotoAttributionPill } from "./gallery/PhotoAttributionPill";
import { PhotoViewer } from "./gallery/PhotoViewer";
import { type GalleryPhoto, hasAttribution } from "./gallery/galleryPhoto";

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

  if (photos.length === 0) return fallback;

  // An edit can remove the photo that was showing, and a bounce scrolls past either end.
  const pageIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));

  function scrollToPage(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * pageSize.width, animated: false });
  }

  return (
    <View width="100%" height="100%">
      <ScrollView
        ref={scrollViewRef}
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
            <PhotoImage
              photo={photo}
              size="full"
              fallback={fallback}
              overlay={
                hasAttribution(photo) && <PhotoAttributionPill photo={photo} bottom={bottomInset} />
              }
            />
          </Touchable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <PageDots pageCount={photos.length} pageIndex={pageIndex} bottom={bottomInset} />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          subject={subject}
          initialIndex={viewerIndex}
          onIndexChange={scrollToPage}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
