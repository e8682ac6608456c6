import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";

export function OfflinePrompt(): ReactNode {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="You're offline"
      message="Identifying needs a connection. Take a photo with your camera app now, and choose it here later."
    >
      <Button
        label="Search the guide"
        icon="book-outline"
        variant="neutral"
        onPress={() => navigation.navigate("Tabs", { screen: "Guide" }, { pop: true })}
      />
    </EmptyState>
  );
}
