import type { ReactNode } from "react";

import { VendorDetail } from "./VendorDetail";

import { Button } from "@/components/Button";
import { CardListSkeleton } from "@/components/CardListSkeleton";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useVendor } from "@/hooks/vendors";

export function VendorDetailScreen({ navigation, route }: ScreenProps<"VendorDetail">): ReactNode {
  const query = useVendor(route.params.vendorId);

  const notFoundState = (
    <EmptyState
      icon="storefront-outline"
      title="This vendor is no longer listed"
      message="Our editors may have removed it."
    >
      <Button
        label="Browse vendors"
        onPress={() =>
          navigation.popTo("Tabs", { screen: "Explore", params: { section: "vendors" } })
        }
      />
    </EmptyState>
  );

  return (
    <Screen>
      <StackHeader title="Vendor" />
      <QueryView
        query={query}
        skeleton={<CardListSkeleton hasHeading cardCount={3} cardHeight={150} />}
        notFoundState={notFoundState}
      >
        {(vendor) => <VendorDetail vendor={vendor} />}
      </QueryView>
    </Screen>
  );
}
