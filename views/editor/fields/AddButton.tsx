import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Chip } from "@/components/Chip";

/** Adds a row to a field that holds a list. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <XStack>
      <Chip label={label} icon="add" fill="$secondary" onPress={onPress} />
    </XStack>
  );
}
