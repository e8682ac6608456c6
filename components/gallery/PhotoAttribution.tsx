import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Chip } from "../Chip";
import { Text } from "../Text";

import type { CrystalPhoto } from "@/api/generated";
import { openWebPage } from "@/services/openWebPage";

/** A photo's full attribution, on a dark background. */
export function PhotoAttribution({ photo }: { photo: CrystalPhoto }): ReactNode {
  const links = [
    { label: "Original photo", url: photo.sourceUrl },
    { label: "Licence", url: photo.licenceUrl },
  ].filter(({ url }) => url !== "");

  return (
    <YStack paddingHorizontal="$screen" paddingTop={12} paddingBottom={4} gap={4}>
      <Text variant="small" color="$mediaText">
        Photo: {photo.author} · {photo.licence}
      </Text>
      <XStack flexWrap="wrap" columnGap="$grid">
        {links.map(({ label, url }) => (
          <Chip
            key={label}
            label={label}
            trailingIcon="open-outline"
            fill="$paperText"
            colour="$mediaText"
            onPress={() => openWebPage(url)}
          />
        ))}
      </XStack>
    </YStack>
  );
}
