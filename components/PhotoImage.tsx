import { Image, type ImageContentFit } from "expo-image";
import { type ReactNode, useState } from "react";
import { View } from "tamagui";

import { Icon } from "./Icon";

import { useIsOffline } from "@/hooks/useIsOffline";
import { useThemeColour } from "@/hooks/useThemeColour";
import { buildPhotoSource, type PhotoSize } from "@/utils/photoSource";
import type { AnyPhoto } from "@/utils/photos";

interface PhotoImageProps {
  photo: AnyPhoto;
  size?: PhotoSize;
  contentFit?: ImageContentFit;
  /** Leave out when nearby text says what the photo shows. */
  label?: string;
  /** Shown when the photo cannot be loaded. */
  fallback?: ReactNode;
  /** Positioned content, such as a credit, that is shown with the photo but not the fallback. */
  overlay?: ReactNode;
}

/** Fills its parent. The thumbnail shows while a full-size photo loads, and if it cannot. */
export function PhotoImage(props: PhotoImageProps): ReactNode {
  const { photo, size = "thumbnail", contentFit = "cover", label = "", fallback, overlay } = props;
  const loadingColour = useThemeColour("$inputBackground");
  const source = buildPhotoSource(photo, size);
  // A recycled list cell, a newly signed URL or a connection that returns makes a new attempt.
  const attemptKey = `${source.uri}:${useIsOffline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  if (failedAttemptKey === attemptKey) {
    if (size === "full") return <PhotoImage {...props} size="thumbnail" />;
    return fallback ?? <MissingPhoto />;
  }

  return (
    <>
      <Image
        source={source}
        placeholder={size === "full" ? buildPhotoSource(photo, "thumbnail") : undefined}
        placeholderContentFit={contentFit}
        recyclingKey={photo.id}
        cachePolicy="memory-disk"
        contentFit={contentFit}
        accessible={label !== ""}
        accessibilityLabel={label}
        onError={() => setFailedAttemptKey(attemptKey)}
        style={{
          width: "100%",
          height: "100%",
          backgroundColor: contentFit === "cover" ? loadingColour : undefined,
        }}
      />
      {overlay}
    </>
  );
}

function MissingPhoto(): ReactNode {
  return (
    <View flex={1} alignItems="center" justifyContent="center" backgroundColor="$inputBackground">
      <Icon name="image-outline" size={24} colour="$textSecondary" />
    </View>
  );
}
