import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { Badge, type BadgeProps } from "../Badge";
import type { IconName } from "../Icon";

import type { ThemeColour } from "@/tamagui.config";
import type { CareNote } from "@/utils/careNotes";

const TOPIC_ICONS: Record<CareNote["topic"], IconName> = {
  toxicity: "hand-left",
  water: "water",
  sunlight: "sunny",
  scratching: "cut",
};

const RATING_FILLS: Record<CareNote["rating"], ThemeColour> = {
  safe: "$selectedBackground",
  caution: "$warningBackground",
  avoid: "$warningBackground",
  toxic: "$dangerBackground",
  unknown: "$inputBackground",
};

interface CareBadgesProps {
  notes: readonly CareNote[];
  isCompact?: boolean;
}

/** Shows the result of `getCareWarnings` or `getCareNotes`. Renders nothing for an empty list. */
export function CareBadges({ notes, isCompact }: CareBadgesProps): ReactNode {
  if (notes.length === 0) return null;

  return (
    <XStack flexWrap="wrap" gap="$grid">
      {notes.map((note) => (
        <Badge key={note.topic} {...getBadgeProps(note)} isCompact={isCompact} />
      ))}
    </XStack>
  );
}

function getBadgeProps({ topic, rating, label }: CareNote): BadgeProps {
  const isHealthHazard = topic === "toxicity" && (rating === "caution" || rating === "toxic");
  if (isHealthHazard) return { label, icon: "warning", fill: RATING_FILLS.toxic };

  const icon = rating === "unknown" ? "help-circle" : TOPIC_ICONS[topic];
  return { label, icon, fill: RATING_FILLS[rating] };
}
