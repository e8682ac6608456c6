import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View, XStack, YStack } from "tamagui";

import { ArtworkPreview } from "./ArtworkPreview";
import type { CrystalFieldsProps } from "./crystalFormSchema";

import { Card } from "@/components/Card";
import { MenuRow } from "@/components/MenuRow";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { useCrystalsById } from "@/hooks/crystals";

interface EntryPreviewProps extends CrystalFieldsProps {
  /** Undefined for a new entry. */
  crystalId: string | undefined;
}

export function EntryPreview({ control, crystalId }: EntryPreviewProps): ReactNode {
  const navigation = useNavigation();
  const [name, summary] = useWatch({ control, name: ["name", "summary"] });
  // Read from the guide, because reference photos change the flag while this form is open.
  const isIdentifiable = useCrystalsById().get(crystalId)?.identifiable;

  return (
    <Card>
      <XStack alignItems="center" gap={14}>
        <View width={88} height={88} borderRadius="$control" overflow="hidden">
          <ArtworkPreview control={control} />
        </View>
        <YStack flex={1} gap={2}>
          <Text variant="cardTitle">{name.trim() || "New crystal"}</Text>
          <Text variant="small" secondary>
            {summary.trim() || "No summary yet"}
          </Text>
        </YStack>
      </XStack>
      {crystalId ? (
        <View marginBottom={-8}>
          <MenuRow
            icon="aperture-outline"
            label="Reference photos"
            description={isIdentifiable ? "Identifiable by photo" : "Not identifiable by photo yet"}
            onPress={() => navigation.navigate("EditorReferencePhotos", { crystalId })}
          />
        </View>
      ) : (
        <Notice
          icon="aperture-outline"
          message="Once it's saved, add reference photos to make it identifiable."
        />
      )}
    </Card>
  );
}
