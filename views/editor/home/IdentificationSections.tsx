import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { IdentificationStatistics } from "@/api/generated";
import { Card } from "@/components/Card";
import { ExpandableSection } from "@/components/ExpandableSection";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { CrystalRow } from "@/components/crystals/CrystalRow";
import { useCrystalsById } from "@/hooks/crystals";
import { formatCount } from "@/utils/formatCount";

export function IdentificationSections({
  statistics,
}: {
  statistics: IdentificationStatistics;
}): ReactNode {
  const navigation = useNavigation();
  const crystalsById = useCrystalsById();
  const { firstCandidateRate, mostCorrectedCrystals } = statistics;

  const correctedRows = mostCorrectedCrystals.flatMap(
    ({ crystalId, choiceCount, correctionCount }) => {
      const crystal = crystalsById.get(crystalId);
      if (!crystal) return [];

      return (
        <CrystalRow
          key={crystalId}
          crystal={crystal}
          description={`Corrected in ${correctionCount} of ${formatCount(choiceCount, "result")}`}
          onPress={() => navigation.navigate("EditorReferencePhotos", { crystalId })}
        />
      );
    },
  );

  return (
    <>
      <Section title="Identification">
        {firstCandidateRate === null ? (
          <Card>
            <Text secondary>
              Once collectors save their results, you&apos;ll see how often they chose the first
              candidate.
            </Text>
          </Card>
        ) : (
          <Card>
            <XStack alignItems="center" gap={12}>
              <Text variant="welcome" color="$confidenceText">
                {Math.round(firstCandidateRate * 100)}%
              </Text>
              <Text bold flex={1}>
                chose the first candidate
              </Text>
            </XStack>
            <ProgressBar fraction={firstCandidateRate} />
            <Text variant="small" secondary>
              {`Of ${formatCount(statistics.choiceCount, "result")} that collectors saved`}
            </Text>
          </Card>
        )}
      </Section>
      <ExpandableSection title="Most corrected">{correctedRows}</ExpandableSection>
      {correctedRows.length > 0 && (
        <Notice message="Tap a crystal to give it more reference photos." />
      )}
    </>
  );
}
