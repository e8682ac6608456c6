import type { ReactNode } from "react";

import { Questionnaire } from "./narrowDown/Questionnaire";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useIdentification } from "@/hooks/identifications";

export function NarrowDownScreen({ navigation, route }: ScreenProps<"NarrowDown">): ReactNode {
  const query = useIdentification(route.params.identificationId);

  return (
    <Screen>
      <StackHeader title="Narrow it down" />
      <QueryView query={query}>
        {(identification) => (
          <Questionnaire identification={identification} onDone={navigation.goBack} />
        )}
      </QueryView>
    </Screen>
  );
}
