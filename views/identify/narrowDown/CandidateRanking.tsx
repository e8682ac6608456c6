import type { ReactNode } from "react";
import { View, XStack } from "tamagui";

import { formatConfidence } from "../resultWording";

import type { Candidate } from "@/api/generated";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";

/** One line for each candidate, so that the user sees what an answer changed. */
export function CandidateRanking({ candidates }: { candidates: Candidate[] }): ReactNode {
  if (candidates.length === 0) {
    return (
      <Text variant="small" secondary textAlign="center">
        No stone stands out yet
      </Text>
    );
  }

  return candidates.map(({ name, confidence }) => (
    <XStack key={name} accessible alignItems="center" gap={8}>
      <Text variant="small" bold flex={2}>
        {name}
      </Text>
      <View flex={3}>
        <ProgressBar fraction={confidence} />
      </View>
      <Text variant="small" bold color="$confidenceText" minWidth={34} textAlign="right">
        {formatConfidence(confidence)}
      </Text>
    </XStack>
  ));
}
