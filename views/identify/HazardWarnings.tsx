import type { ReactNode } from "react";

import { describeHazard } from "./resultWording";

import type { Candidate } from "@/api/generated";
import { Notice } from "@/components/Notice";
import { useCrystalsById } from "@/hooks/crystals";

/** Warns about every candidate, because the stone may be any of them. */
export function HazardWarnings({ candidates }: { candidates: Candidate[] }): ReactNode {
  const crystalsById = useCrystalsById();

  return candidates
    .flatMap(({ name, crystalId }) => describeHazard(name, crystalsById.get(crystalId)) ?? [])
    .map((message) => (
      <Notice key={message} icon="warning-outline" fill="$dangerBackground" message={message} />
    ));
}
