import { type ReactNode, useEffect } from "react";
import { Portal, View } from "tamagui";

import { Button } from "./Button";
import { Card } from "./Card";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBackButton } from "@/hooks/useBackButton";
import { registerOpenSheet } from "@/stores/sheets";

const TITLE = "Preparing photos…";

/**
 * Blocks the screen, so that its form cannot change or be saved before the picked photos arrive.
 * It uses a portal because iOS cannot present a Modal while it dismisses the picker.
 */
export function PreparingPhotosOverlay({ onCancel }: { onCancel: () => void }): ReactNode {
  useAnnouncement(TITLE);
  useBackButton(true, onCancel);
  useEffect(() => registerOpenSheet(), []);

  return (
    <Portal open>
      <View
        role="dialog"
        aria-modal
        aria-label={TITLE}
        flex={1}
        alignItems="center"
        justifyContent="center"
        padding="$screen"
        backgroundColor="$scrim"
      >
        <Card gap={14} padding={24}>
          <Spinner />
          <Text bold textAlign="center">
            {TITLE}
          </Text>
          <Button label="Cancel" variant="neutral" onPress={onCancel} />
        </Card>
      </View>
    </Portal>
  );
}
