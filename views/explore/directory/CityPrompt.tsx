import type { ReactNode } from "react";

import type { City } from "@/api/generated";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenBody } from "@/components/ScreenBody";
import { CitySearch } from "@/components/cities/CitySearch";
import type { PositionFailure } from "@/services/readPosition";

const FAILURE_MESSAGES: Record<PositionFailure, string> = {
  denied: "Location access is off.",
  unavailable: "We couldn't find your location.",
};

interface CityPromptProps {
  failure: PositionFailure;
  isLocating: boolean;
  onSelectCity: (city: City) => void;
  onLocate: () => void;
}

export function CityPrompt({
  failure,
  isLocating,
  onSelectCity,
  onLocate,
}: CityPromptProps): ReactNode {
  return (
    <ScreenBody>
      <CitySearch onSelect={onSelectCity}>
        <OfflineBanner detail="The directory needs a connection." />
        <EmptyState
          specimen="agate"
          title="Where shall we look?"
          message={`${FAILURE_MESSAGES[failure]} Choose a city to see its shops and readers.`}
        >
          <Button
            label="Use my location"
            icon="locate"
            variant="secondary"
            isLoading={isLocating}
            onPress={onLocate}
          />
        </EmptyState>
      </CitySearch>
    </ScreenBody>
  );
}
