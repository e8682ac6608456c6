import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { CrystalStrip } from "./CrystalStrip";
import { PracticeBadges } from "./PracticeBadges";
import { getLinkedCrystals } from "./getLinkedCrystals";

import type { Vendor } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { describeClaims, describeVendor } from "@/components/vendors/describeVendor";
import type { CrystalsById } from "@/hooks/crystals";

interface VendorCardProps {
  vendor: Vendor;
  crystalsById: CrystalsById;
}

export function VendorCard({ vendor, crystalsById }: VendorCardProps): ReactNode {
  const navigation = useNavigation();
  const crystals = getLinkedCrystals(vendor, crystalsById);

  return (
    <Touchable
      aria-label={`${vendor.name}. ${describeVendor(vendor)}. ${describeClaims(vendor.claims)}`}
      onPress={() => navigation.navigate("VendorDetail", { vendorId: vendor.id })}
    >
      <Card gap={10}>
        <XStack alignItems="center" gap={10}>
          <Avatar name={vendor.name} size={42} />
          <YStack flex={1}>
            <Text bold>{vendor.name}</Text>
            <Text variant="small" secondary>
              {describeVendor(vendor)}
            </Text>
          </YStack>
        </XStack>
        <PracticeBadges claims={vendor.claims} />
        {crystals.length > 0 && <CrystalStrip crystals={crystals} />}
      </Card>
    </Touchable>
  );
}
