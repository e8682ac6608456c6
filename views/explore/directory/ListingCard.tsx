import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { openDirections } from "./directions";
import { formatDistance } from "./distance";

import type { DirectoryListing } from "@/api/generated";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ListingIcon } from "@/components/directory/ListingIcon";
import { LISTING_TYPE_LABELS } from "@/constants/listingLabels";

export function ListingCard({ listing }: { listing: DirectoryListing }): ReactNode {
  const navigation = useNavigation();
  const { id, name, type, distanceKm, addressText } = listing;
  const typeLabel = LISTING_TYPE_LABELS[type];
  const facts = distanceKm === null ? typeLabel : `${typeLabel} · ${formatDistance(distanceKm)}`;

  return (
    <Card flexDirection="row" alignItems="center" gap={0} padding={0} paddingRight={10}>
      <Touchable
        aria-label={`${name}, ${facts}`}
        onPress={() => navigation.navigate("ListingDetail", { listingId: id })}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap={10}
        padding={12}
        paddingRight={0}
      >
        <ListingIcon type={type} size={40} />
        <YStack flex={1}>
          <Text bold>{name}</Text>
          <Text variant="small">{facts}</Text>
          {addressText ? (
            <Text variant="small" secondary numberOfLines={1}>
              {addressText}
            </Text>
          ) : null}
        </YStack>
      </Touchable>
      <IconButton
        icon="navigate"
        label={`Directions to ${name}`}
        onPress={() => openDirections(listing)}
      />
    </Card>
  );
}
