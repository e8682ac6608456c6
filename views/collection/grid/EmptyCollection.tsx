import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { RefreshControl } from "react-native";
import { View } from "tamagui";

import { useRefreshCollection } from "./useRefreshCollection";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenBody } from "@/components/ScreenBody";
import { useAddItem } from "@/hooks/useAddItem";
import { useIsOffline } from "@/hooks/useIsOffline";

/** At this width the title breaks between its two sentences. */
const CONTENT_WIDTH = 220;

export function EmptyCollection(): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const addItem = useAddItem();
  const refreshProps = useRefreshCollection();

  return (
    <ScreenBody refreshControl={<RefreshControl {...refreshProps} />}>
      <OfflineBanner detail="Connect to add your first stone." />
      <View flexGrow={1} alignSelf="center" width={CONTENT_WIDTH}>
        <EmptyState specimen="roseQuartz" title="No crystals yet. Identify or add one.">
          <Button
            label="Identify a stone"
            icon="camera"
            disabled={isOffline}
            onPress={() => navigation.navigate("Tabs", { screen: "Identify" })}
          />
          <Button
            label="Add one you know"
            icon="add"
            variant="neutral"
            disabled={isOffline}
            onPress={() => addItem()}
          />
          <Button
            label="Import a spreadsheet"
            icon="download-outline"
            variant="plain"
            disabled={isOffline}
            onPress={() => navigation.navigate("ImportItems")}
          />
        </EmptyState>
      </View>
    </ScreenBody>
  );
}
