import type { ReactNode } from "react";

import { DeletedState } from "../DeletedState";

import { ReferencePhotos } from "./ReferencePhotos";

import { CardListSkeleton } from "@/components/CardListSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useCrystalReferences } from "@/hooks/referencePhotos";

export function ReferencePhotosScreen({ route }: ScreenProps<"EditorReferencePhotos">): ReactNode {
  const query = useCrystalReferences(route.params.crystalId);

  return (
    <Screen>
      <StackHeader title="Reference photos" />
      <QueryView
        query={query}
        skeleton={<CardListSkeleton cardCount={3} cardHeight={120} />}
        notFoundState={<DeletedState noun="entry" />}
      >
        {(references) => <ReferencePhotos {...references} />}
      </QueryView>
    </Screen>
  );
}
