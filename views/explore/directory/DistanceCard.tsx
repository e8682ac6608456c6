import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Compass } from "./Compass";
import { calculateBearing, formatBearing, formatDistance } from "./distance";

import type { DirectoryListing } from "@/api/generated";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { Coordinates } from "@/utils/coordinates";

/** A city, or the device's position, which has no name. */
export type Origin = Coordinates & { name?: string };

interface DistanceCardProps {
  listing: DirectoryListing;
  origin: Origin;
}

export function DistanceCard({ listing, origin }: DistanceCardProps): ReactNode {
  if (listing.distanceKm === null) return null;
  const bearing = calculateBearing(origin, listing);

  return (
    <Card flexDirection="row" alignItems="center" backgroundColor="$accentSubtle">
      <YStack flex={1} paddingLeft={4}>
        <Text variant="welcome">{formatDistance(listing.distanceKm)}</Text>
        <Text>
          {formatBearing(bearing)} of {origin.name ? `central ${origin.name}` : "you"}
        </Text>
        <Text variant="small" color="$accentText">
          in a straight line
        </Text>
      </YStack>
      <Compass bearing={bearing} type={listing.type} />
    </Card>
  );
}
