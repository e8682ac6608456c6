import type { ReactNode } from "react";
import { View } from "tamagui";

import { ScrimPill } from "./ScrimPill";

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
  bottom: number;
}

export function PageDots({ pageCount, pageIndex, bottom }: PageDotsProps): ReactNode {
  return (
    <ScrimPill aria-hidden left={0} bottom={bottom}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          width={6}
          height={6}
          borderRadius="$pill"
          backgroundColor="$mediaText"
          opacity={index === pageIndex ? 1 : 0.4}
        />
      ))}
    </ScrimPill>
  );
}
