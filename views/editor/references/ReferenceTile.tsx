import type { ReactNode } from "react";
import { View, XStack } from "tamagui";

import { Icon } from "@/components/Icon";
import { PhotoImage } from "@/components/PhotoImage";
import { Text } from "@/components/Text";
import { GRID_GAP } from "@/constants/layout";
import type { AnyPhoto } from "@/utils/photos";

const STATUSES = {
  uploading: { label: "Uploading", icon: "cloud-upload-outline", colour: "$textSecondary" },
  processing: { label: "Processing", icon: "hourglass-outline", colour: "$textSecondary" },
  embedded: { label: "Ready", icon: "checkmark-circle", colour: "$selectedBorder" },
} as const;

interface ReferenceTileProps {
  photo: AnyPhoto;
  status: keyof typeof STATUSES;
  /** A control for the photo's top corner. */
  children?: ReactNode;
}

/** A cell of a three-column grid. */
export function ReferenceTile({ photo, status, children }: ReferenceTileProps): ReactNode {
  const { label, icon, colour } = STATUSES[status];

  return (
    <View width="33.33%" gap={4} padding={GRID_GAP / 2} paddingBottom={GRID_GAP}>
      <View aspectRatio={1} borderRadius="$photo" overflow="hidden">
        <PhotoImage photo={photo} />
        <View position="absolute" right={0}>
          {children}
        </View>
      </View>
      <XStack alignItems="center" gap={4}>
        <Icon name={icon} size={14} colour={colour} />
        <Text variant="small" flexShrink={1}>
          {label}
        </Text>
      </XStack>
    </View>
  );
}
