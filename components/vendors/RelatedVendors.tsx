import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Avatar } from "../Avatar";
import { ExpandableSection } from "../ExpandableSection";
import { ListRow } from "../ListRow";

import { describeClaims } from "./describeVendor";

import { useVendors } from "@/hooks/vendors";

/** Renders nothing until it has vendors, so that a guide entry stays complete offline. */
export function RelatedVendors({ crystalId }: { crystalId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: vendors = [] } = useVendors({ crystalId });

  return (
    <ExpandableSection title="Related vendors">
      {vendors.map((vendor) => (
        <ListRow
          key={vendor.id}
          title={vendor.name}
          description={describeClaims(vendor.claims)}
          thumbnail={<Avatar name={vendor.name} size={48} />}
          onPress={() => navigation.navigate("VendorDetail", { vendorId: vendor.id })}
        />
      ))}
    </ExpandableSection>
  );
}
