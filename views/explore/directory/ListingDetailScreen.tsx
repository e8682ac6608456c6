import type { ReactNode } from "react";

import { ListingDetail } from "./ListingDetail";
import { useChosenCity } from "./chosenCity";

import { Button } from "@/components/Button";
import { DetailSkeleton } from "@/components/DetailSkeleton";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useListing } from "@/hooks/listings";
import { useCurrentPosition } from "@/hooks/position";

export function ListingDetailScreen({
  navigation,
  route,
}: ScreenProps<"ListingDetail">): ReactNode {
  const city = useChosenCity();
  // A link to one listing is no reason to ask for the user's location.
  const position = useCurrentPosition({ isEnabled: false });
  const origin = city ?? position?.coordinates;
  const query = useListing(route.params.listingId, origin);

  const notFoundState = (
    <EmptyState
      icon="storefront-outline"
      title="This place is no longer listed"
      message="It may have closed or moved."
    >
      <Button
        label="Browse the directory"
        onPress={() =>
          navigation.popTo("Tabs", { screen: "Explore", params: { section: "directory" } })
        }
      />
    </EmptyState>
  );

  return (
    <Screen>
      <StackHeader title="Listing" />
      <QueryView query={query} skeleton={<DetailSkeleton />} notFoundState={notFoundState}>
        {(listing) => <ListingDetail listing={listing} origin={origin} />}
      </QueryView>
    </Screen>
  );
}
