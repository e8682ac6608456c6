import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { VendorCard } from "./VendorCard";

import { Button } from "@/components/Button";
import { CardListSkeleton } from "@/components/CardListSkeleton";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { PagedList } from "@/components/PagedList";
import { useCrystalsById } from "@/hooks/crystals";
import { useVendors, type VendorQuery } from "@/hooks/vendors";

const header = (
  <YStack gap={8} paddingBottom={8}>
    <OfflineBanner detail="These vendors may be out of date." />
    <Notice message="Badges show what each seller says. A shield marks an independent check." />
  </YStack>
);

const skeleton = <CardListSkeleton hasHeading cardCount={3} cardHeight={150} />;

const noVendorsState = (
  <EmptyState
    specimen="clearQuartz"
    title="No vendors yet"
    message="Check back soon for shops, mines and creators that say how they source their stones."
  />
);

interface VendorListProps {
  vendorQuery: VendorQuery;
  onClearFilters: () => void;
}

export function VendorList({ vendorQuery, onClearFilters }: VendorListProps): ReactNode {
  const query = useVendors(vendorQuery);
  const crystalsById = useCrystalsById();
  const isFiltered = Object.values(vendorQuery).some((value) => value !== undefined);

  const noMatchesState = (
    <EmptyState
      icon="search"
      title="No vendors match"
      message="Try fewer badges, another crystal or other words."
    >
      <Button label="Clear filters" variant="neutral" onPress={onClearFilters} />
    </EmptyState>
  );

  return (
    <PagedList
      // Other filters start again from the top.
      key={JSON.stringify(vendorQuery)}
      query={query}
      gap={8}
      header={header}
      skeleton={skeleton}
      renderRow={(vendor) => <VendorCard vendor={vendor} crystalsById={crystalsById} />}
      emptyState={isFiltered || query.isPlaceholderData ? noMatchesState : noVendorsState}
    />
  );
}
