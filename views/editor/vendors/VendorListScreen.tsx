import type { ReactNode } from "react";
import { View } from "tamagui";

import { ContentListScreen } from "../lists/ContentListScreen";

import { VendorList } from "./VendorList";

import { SegmentedControl } from "@/components/SegmentedControl";
import type { ScreenProps } from "@/constants/routes";

const SCOPES = [
  { value: "all", label: "All vendors" },
  { value: "reviewDue", label: "Review due" },
] as const;

export function VendorListScreen({ navigation, route }: ScreenProps<"EditorVendors">): ReactNode {
  const isReviewDue = route.params?.isReviewDue ?? false;

  return (
    <ContentListScreen
      title="Vendors"
      searchPlaceholder="Search vendors"
      addAction={{
        label: "New vendor",
        onPress: () => navigation.navigate("EditorVendorForm", {}),
      }}
    >
      {(search) => (
        <>
          <View paddingHorizontal="$screen" paddingBottom={8}>
            <SegmentedControl
              options={SCOPES}
              value={isReviewDue ? "reviewDue" : "all"}
              onChange={(scope) => navigation.setParams({ isReviewDue: scope === "reviewDue" })}
            />
          </View>
          <VendorList search={search} isReviewDue={isReviewDue} />
        </>
      )}
    </ContentListScreen>
  );
}
