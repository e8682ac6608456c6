import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { HazardWarnings } from "../HazardWarnings";
import { formatHeadline } from "../resultWording";

import { CandidateCard } from "./CandidateCard";
import { RefinementCards } from "./RefinementCards";
import { ResultActions } from "./ResultActions";
import { ResultPhotos } from "./ResultPhotos";

import type { Identification } from "@/api/generated";
import { Notice } from "@/components/Notice";
import { ScreenBody } from "@/components/ScreenBody";
import { Text } from "@/components/Text";
import { FakesSection } from "@/components/crystals/FakesSection";
import { LookAlikeList } from "@/components/crystals/LookAlikeList";
import { useCrystalsById } from "@/hooks/crystals";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface ResultViewProps {
  identification: Identification;
  itemId?: string;
  onRetake: () => void;
}

export function ResultView({ identification, itemId, onRetake }: ResultViewProps): ReactNode {
  const { candidates, tip } = identification;
  const crystalsById = useCrystalsById();
  // A name, because an angle or an answer can reorder the candidates or drop the selected one.
  const [selectedName, setSelectedName] = useState<string>();
  const selectedCandidate = candidates.find(({ name }) => name === selectedName) ?? candidates[0];
  const selectedCrystal = crystalsById.get(selectedCandidate?.crystalId);
  const headline = formatHeadline(candidates[0]);
  useAnnouncement(headline);

  return (
    <ScreenBody
      footer={
        <ResultActions
          identificationId={identification.id}
          itemId={itemId}
          candidate={selectedCandidate}
          onRetake={onRetake}
        />
      }
    >
      <ResultPhotos identification={identification} />
      <Text role="heading" variant="pageTitle">
        {headline}
      </Text>
      {selectedCandidate && (
        <YStack role="radiogroup" aria-label="Candidates" gap={8}>
          {candidates.map((candidate) => (
            <CandidateCard
              key={candidate.name}
              candidate={candidate}
              crystal={crystalsById.get(candidate.crystalId)}
              isSelected={candidate === selectedCandidate}
              onSelect={() => setSelectedName(candidate.name)}
            />
          ))}
        </YStack>
      )}
      <HazardWarnings candidates={candidates} />
      <Notice icon="bulb-outline" message={selectedCrystal?.careTips ?? tip} />
      <RefinementCards identification={identification} />
      {selectedCrystal && <LookAlikeList crystal={selectedCrystal} />}
      {selectedCrystal && <FakesSection crystal={selectedCrystal} />}
      {selectedCandidate && (
        <Notice message="A photo can't prove that a stone is genuine. Ask a gemmologist before you pay a lot for one." />
      )}
    </ScreenBody>
  );
}
