import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { MenuRow } from "@/components/MenuRow";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";

export function ContentSection(): ReactNode {
  const { navigate } = useNavigation();

  return (
    <Section title="Content">
      <RowGroup>
        <MenuRow
          icon="book-outline"
          label="Guide entries"
          onPress={() => navigate("EditorCrystals")}
        />
        <MenuRow
          icon="newspaper-outline"
          label="Articles"
          onPress={() => navigate("EditorArticles")}
        />
        <MenuRow
          icon="moon-outline"
          label="Horoscopes"
          onPress={() => navigate("EditorHoroscopes")}
        />
        <MenuRow
          icon="location-outline"
          label="Directory listings"
          onPress={() => navigate("EditorListings")}
        />
        <MenuRow
          icon="storefront-outline"
          label="Vendors"
          onPress={() => navigate("EditorVendors")}
        />
      </RowGroup>
    </Section>
  );
}
