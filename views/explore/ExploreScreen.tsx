import type { ReactNode } from "react";
import { View } from "tamagui";

import { IndustrySection } from "./articles/IndustrySection";
import { DirectorySection } from "./directory/DirectorySection";
import { HoroscopeSection } from "./horoscopes/HoroscopeSection";
import { VendorSection } from "./vendors/VendorSection";

import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TabHeader } from "@/components/TabHeader";
import type { TabScreenProps } from "@/constants/routes";

const SECTIONS = [
  { value: "directory", label: "Directory", Content: DirectorySection },
  { value: "vendors", label: "Vendors", Content: VendorSection },
  { value: "industry", label: "Industry", Content: IndustrySection },
  { value: "horoscopes", label: "Horoscopes", Content: HoroscopeSection },
] as const;

export function ExploreScreen({ navigation, route }: TabScreenProps<"Explore">): ReactNode {
  const section = SECTIONS.find(({ value }) => value === route.params?.section) ?? SECTIONS[0];

  return (
    <Screen>
      <TabHeader title="Explore" />
      <View paddingHorizontal="$screen" paddingBottom={8}>
        <SegmentedControl
          options={SECTIONS}
          value={section.value}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      <section.Content />
    </Screen>
  );
}
