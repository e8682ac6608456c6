import type { ReactNode } from "react";

import { ContentListScreen } from "../lists/ContentListScreen";

import { ListingList } from "./ListingList";

import type { ScreenProps } from "@/constants/routes";

export function ListingListScreen({ navigation }: ScreenProps<"EditorListings">): ReactNode {
  return (
    <ContentListScreen
      title="Directory listings"
      searchPlaceholder="Search by name or address"
      addAction={{
        label: "New listing",
        onPress: () => navigation.navigate("EditorListingForm", {}),
      }}
    >
      {(search) => <ListingList search={search} />}
    </ContentListScreen>
  );
}
