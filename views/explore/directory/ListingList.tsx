import type { ReactNode } from "react";
import { View } from "tamagui";

import { ListingCard } from "./ListingCard";
import { ListingSkeleton } from "./ListingSkeleton";
import { NoListings, type NoListingsProps } from "./NoListings";

import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { useNearbyListings } from "@/hooks/listings";
import { useIsOffline } from "@/hooks/useIsOffline";
import type { Coordinates } from "@/utils/coordinates";

const offlineHeader = (
  <View paddingBottom={8}>
    <OfflineBanner detail="These listings may be out of date." />
  </View>
);

interface ListingListProps extends NoListingsProps {
  origin: Coordinates;
}

export function ListingList({ origin, filters, onChangeFilters }: ListingListProps): ReactNode {
  const query = useNearbyListings(origin, filters);
  const isOffline = useIsOffline();

  return (
    <PagedList
      // Other filters start again from the nearest listing.
      key={JSON.stringify(filters)}
      query={query}
      gap={8}
      header={isOffline ? offlineHeader : undefined}
      skeleton={<ListingSkeleton />}
      renderRow={(listing) => <ListingCard listing={listing} />}
      emptyState={<NoListings filters={filters} onChangeFilters={onChangeFilters} />}
    />
  );
}
