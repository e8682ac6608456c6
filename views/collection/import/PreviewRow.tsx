import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { formatPrice, formatWeight } from "../detail/itemFacts";

import type { Crystal, ImportRow } from "@/api/generated";
import { CrystalArtwork } from "@/components/CrystalArtwork";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
import { formatShortDate } from "@/utils/dates";

interface PreviewRowProps {
  row: ImportRow;
  crystal: Crystal | undefined;
}

export function PreviewRow({ row, crystal }: PreviewRowProps): ReactNode {
  const { item } = row;
  const isInvalid = row.status === "invalid";
  const crystalName = crystal?.name ?? item.customCrystalName;
  const name = item.customName || crystalName || "No name";
  const facts = [
    `Row ${row.rowNumber}`,
    crystalName !== name && crystalName,
    item.crystalId === null && "Not in the guide",
    item.locality,
    item.acquiredOn && formatShortDate(item.acquiredOn),
    formatPrice(item),
    formatWeight(item),
  ];

  return (
    <YStack gap={6} paddingVertical={10}>
      <XStack alignItems="center" gap={12}>
        <YStack flex={1}>
          <Text bold numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" secondary numberOfLines={4}>
            {facts.filter(Boolean).join("\u00A0· ")}
          </Text>
        </YStack>
        {crystal && (
          <Thumbnail size={48}>
            <CrystalArtwork name={crystal.name} artwork={crystal.artwork} />
          </Thumbnail>
        )}
      </XStack>
      {row.messages.map((message) => (
        <Notice
          key={message}
          message={message}
          icon={isInvalid ? "alert-circle" : undefined}
          fill={isInvalid ? "$dangerBackground" : undefined}
        />
      ))}
    </YStack>
  );
}
