import type { ReactNode } from "react";

import { ResultView } from "./result/ResultView";

import type { Identification } from "@/api/generated";
import { Button } from "@/components/Button";
import { DetailSkeleton } from "@/components/DetailSkeleton";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useIdentification } from "@/hooks/identifications";

export function ResultScreen({ navigation, route }: ScreenProps<"Result">): ReactNode {
  const { identificationId, itemId } = route.params;
  const query = useIdentification(identificationId);

  function retakePhoto(): void {
    if (itemId) navigation.replace("IdentifyItem", { itemId });
    else navigation.popTo("Tabs", { screen: "Identify" });
  }

  // The camera opens only finished results. A link can open any.
  function renderResult(identification: Identification): ReactNode {
    switch (identification.status) {
      case "done":
        return (
          <ResultView identification={identification} itemId={itemId} onRetake={retakePhoto} />
        );
      case "pending":
        return (
          <ScreenBody>
            <DetailSkeleton />
          </ScreenBody>
        );
      case "failed":
        return (
          <ScreenBody>
            <EmptyState
              icon="alert-circle-outline"
              title="Identification failed, try again"
              message="No credit was used."
            >
              <Button label="Retake" icon="camera" onPress={retakePhoto} />
            </EmptyState>
          </ScreenBody>
        );
    }
  }

  const notFoundState = (
    <EmptyState
      icon="search-outline"
      title="We couldn't find this result"
      message="It may belong to another account."
    >
      <Button label="Identify a stone" icon="camera" onPress={retakePhoto} />
    </EmptyState>
  );

  return (
    <Screen>
      <StackHeader title="Result" />
      <QueryView query={query} skeleton={<DetailSkeleton />} notFoundState={notFoundState}>
        {renderResult}
      </QueryView>
    </Screen>
  );
}
