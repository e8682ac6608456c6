import type { ReactNode } from "react";
import { View, type ViewProps } from "tamagui";

/** A square with rounded corners, for an image that fills its parent. */
export function Thumbnail({ size, ...viewProps }: ViewProps & { size: number }): ReactNode {
  return <View width={size} height={size} borderRadius="$photo" overflow="hidden" {...viewProps} />;
}
