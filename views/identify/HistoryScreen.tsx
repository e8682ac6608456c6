import type { ReactNode } from "react";

import { HistoryRow } from "./HistoryRow";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useIdentificationHistory } from "@/hooks/identifications";

export function HistoryScreen({ navigation }: ScreenProps<"IdentificationHistory">): ReactNode {
  const query = useIdentificationHistory();

  return (
    <Screen>
      <StackHeader title="History" />
      <PagedList
        query={query}
        gap={8}
        renderRow={(identification) => <HistoryRow identification={identification} />}
        emptyState={
          <EmptyState
            specimen="citrine"
            title="Nothing identified yet"
            message="Every result is kept here, and opening one again uses no credit."
          >
            <Button
              label="Identify a stone"
              icon="camera"
              onPress={() => navigation.popTo("Tabs", { screen: "Identify" })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
