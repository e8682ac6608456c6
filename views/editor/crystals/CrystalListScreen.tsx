import type { ReactNode } from "react";

import { ContentListScreen } from "../lists/ContentListScreen";

import { CrystalList } from "./CrystalList";

import type { ScreenProps } from "@/constants/routes";

export function CrystalListScreen({ navigation }: ScreenProps<"EditorCrystals">): ReactNode {
  return (
    <ContentListScreen
      title="Guide entries"
      searchPlaceholder="Search by any name"
      addAction={{
        label: "New entry",
        onPress: () => navigation.navigate("EditorCrystalForm", {}),
      }}
    >
      {(search) => <CrystalList search={search} />}
    </ContentListScreen>
  );
}
