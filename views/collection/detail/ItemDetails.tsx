import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View, YStack } from "tamagui";

import { CrystalSections } from "./CrystalSections";
import { IdentifyCard } from "./IdentifyCard";
import { listItemFacts } from "./itemFacts";

import type { CollectionItem } from "@/api/generated";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { CrystalArtwork } from "@/components/CrystalArtwork";
import { FeatureRow } from "@/components/FeatureRow";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PhotoGallery } from "@/components/PhotoGallery";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { SelectableText } from "@/components/SelectableText";
import { Text } from "@/components/Text";
import { CareBadges } from "@/components/crystals/CareBadges";
import { getItemArtwork } from "@/components/items/itemArtwork";
import { getItemName } from "@/components/items/itemNames";
import { useCategories } from "@/hooks/categories";
import { useCrystalsById } from "@/hooks/crystals";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getCareWarnings } from "@/utils/careNotes";

export function ItemDetails({ item }: { item: CollectionItem }): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const crystal = useCrystalsById().get(item.crystalId);
  const category = useCategories().data?.find(({ id }) => id === item.categoryId);
  const name = getItemName(item, crystal);
  const crystalName = crystal?.name ?? item.customCrystalName;

  const shareButton = (
    <Button
      label="Share to community"
      icon="people-outline"
      disabled={isOffline}
      onPress={() => navigation.navigate("ComposePost", { itemId: item.id })}
    />
  );

  return (
    <ScreenBody footer={shareButton}>
      <OfflineBanner detail="Editing is paused." />
      <View aspectRatio={5 / 4} borderRadius="$card" overflow="hidden">
        <PhotoGallery
          photos={item.photos}
          subject={name}
          fallback={<CrystalArtwork {...getItemArtwork(item, crystal)} />}
        />
        {item.photos.length === 0 && !isOffline && (
          <View position="absolute" right={10} bottom={4}>
            <Chip
              icon="camera-outline"
              label="Add your photo"
              onPress={() => navigation.navigate("ItemEdit", { itemId: item.id })}
            />
          </View>
        )}
      </View>
      <YStack>
        <Text role="heading" variant="pageTitle">
          {name}
        </Text>
        {crystalName !== "" && crystalName !== name && <Text secondary>{crystalName}</Text>}
      </YStack>
      {crystal && <CareBadges notes={getCareWarnings(crystal)} />}
      {item.crystalId === null && <IdentifyCard item={item} />}
      {item.intention !== "" && (
        <Card gap={4} backgroundColor="$accentSubtle">
          <Text variant="sectionLabel" color="$accentText">
            Intention
          </Text>
          <Text bold fontSize={17} lineHeight={23}>
            {item.intention}
          </Text>
        </Card>
      )}
      {item.notes !== "" && (
        <Section title="Notes">
          <Card>
            <SelectableText>{item.notes}</SelectableText>
          </Card>
        </Section>
      )}
      <Section title="Details">
        <Card gap={14}>
          {listItemFacts(item, category).map(({ icon, label, value }) => (
            <FeatureRow key={label} icon={icon} label={value} description={label} />
          ))}
        </Card>
      </Section>
      {crystal && <CrystalSections crystal={crystal} />}
    </ScreenBody>
  );
}
