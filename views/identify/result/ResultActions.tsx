import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { Candidate } from "@/api/generated";
import { Button } from "@/components/Button";
import { useAccount } from "@/hooks/account";
import { useAddItem } from "@/hooks/useAddItem";

interface ResultActionsProps {
  identificationId: string;
  /** The collection item that the result names. Without it, saving adds an item. */
  itemId?: string;
  /** The selected candidate. There is none when the stone was not recognised. */
  candidate?: Candidate;
  onRetake: () => void;
}

export function ResultActions({
  identificationId,
  itemId,
  candidate,
  onRetake,
}: ResultActionsProps): ReactNode {
  const addItem = useAddItem();
  const { data: user } = useAccount();

  function saveUnidentified(): void {
    addItem({ itemId, identificationId });
  }

  function saveCandidate({ crystalId, name }: Candidate): void {
    const crystal = crystalId ? { crystalId } : { customCrystalName: name };
    addItem({ itemId, identificationId, ...crystal });
  }

  if (!candidate) {
    const retakeLabel = user?.creditsRemaining ? "Retake (uses a credit)" : "Retake";
    return (
      <>
        <Button label={retakeLabel} icon="camera" onPress={onRetake} />
        <Button label="Save as unidentified" variant="neutral" onPress={saveUnidentified} />
      </>
    );
  }

  return (
    <>
      <Button
        label={itemId ? "Use this name" : "Add to collection"}
        icon={itemId ? "checkmark" : "add"}
        onPress={() => saveCandidate(candidate)}
      />
      <XStack gap={8}>
        <Button label="None of these" variant="neutral" flex={1} onPress={saveUnidentified} />
        <Button label="Retake" variant="neutral" flex={1} onPress={onRetake} />
      </XStack>
    </>
  );
}
