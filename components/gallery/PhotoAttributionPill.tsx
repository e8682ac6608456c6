import type { ReactNode } from "react";

import { Icon } from "../Icon";
import { Text } from "../Text";

import { ScrimPill } from "./ScrimPill";

import type { CrystalPhoto } from "@/api/generated";

/** A one-line attribution in a photo's corner. The viewer shows the full one. */
export function PhotoAttributionPill({
  photo,
  bottom,
}: {
  photo: CrystalPhoto;
  bottom: number;
}): ReactNode {
  return (
    <ScrimPill right={0} bottom={bottom} maxWidth="70%">
      <Icon name="camera-outline" size={13} colour="$mediaText" />
      <Text color="$mediaText" fontSize={11} lineHeight={16} flexShrink={1} numberOfLines={1}>
        {photo.author} · {photo.licence}
      </Text>
    </ScrimPill>
  );
}
