import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";

export function DeletedState({ noun }: { noun: string }): ReactNode {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="trash-outline"
      title={`This ${noun} is gone`}
      message="Another editor has deleted it."
    >
      <Button label="Go back" variant="neutral" onPress={navigation.goBack} />
    </EmptyState>
  );
}
