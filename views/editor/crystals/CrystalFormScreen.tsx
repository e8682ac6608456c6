import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { ContentFormScreen } from "../saveFlow/ContentFormScreen";

import { EntryPreview } from "./EntryPreview";
import { CRYSTAL_CONTENT } from "./crystalContent";
import { ArtworkGroup } from "./groups/ArtworkGroup";
import { CareGroup } from "./groups/CareGroup";
import { DescriptionGroup } from "./groups/DescriptionGroup";
import { LookAlikesGroup } from "./groups/LookAlikesGroup";
import { MineralGroup } from "./groups/MineralGroup";
import { PhotosGroup } from "./groups/PhotosGroup";
import { SourcingGroup } from "./groups/SourcingGroup";
import { TraditionGroup } from "./groups/TraditionGroup";

import { getCrystal } from "@/api/generated";
import type { ScreenProps } from "@/constants/routes";

export function CrystalFormScreen({ route }: ScreenProps<"EditorCrystalForm">): ReactNode {
  const { crystalId: id } = route.params;

  return (
    <ContentFormScreen
      title={id ? "Edit entry" : "New entry"}
      contentType={CRYSTAL_CONTENT}
      fetchRow={async () => (id ? (await getCrystal({ path: { id } })).data : null)}
    >
      {(control, crystal) => (
        <>
          <EntryPreview control={control} crystalId={crystal?.id} />
          <YStack gap={6}>
            <DescriptionGroup control={control} isNew={crystal === null} />
            <PhotosGroup control={control} />
            <ArtworkGroup control={control} />
            <MineralGroup control={control} />
            <CareGroup control={control} />
            <TraditionGroup control={control} />
            <SourcingGroup control={control} />
            <LookAlikesGroup control={control} />
          </YStack>
        </>
      )}
    </ContentFormScreen>
  );
}
