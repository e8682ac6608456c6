import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { CONTENT_ROW_GAP, ContentRow, THUMBNAIL_SIZE } from "../lists/ContentRow";
import { EmptyList } from "../lists/EmptyList";

import { formatCoordinates } from "./coordinatesText";

import { PagedList } from "@/components/PagedList";
import { ListingIcon } from "@/components/directory/ListingIcon";
import { useAllListings } from "@/hooks/listings";

const INACTIVE_STATUS = { label: "Inactive", icon: "eye-off-outline" } as const;

export function ListingList({ search }: { search: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const query = useAllListings(search);

  return (
    <PagedList
      // A new search starts at the top.
      key={search}
      query={query}
      gap={CONTENT_ROW_GAP}
      emptyState={<EmptyList pluralNoun="listings" search={search} />}
      renderRow={(listing) => (
        <ContentRow
          title={listing.name}
          description={listing.addressText || `Coordinates ${formatCoordinates(listing)}`}
          thumbnail={<ListingIcon type={listing.type} size={THUMBNAIL_SIZE} />}
          status={listing.active ? undefined : INACTIVE_STATUS}
          onPress={() => navigation.navigate("EditorListingForm", { listingId: listing.id })}
        />
      )}
    />
  );
}
