import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { CrystalImage } from "../CrystalImage";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import type { TouchableProps } from "../Touchable";

import type { Crystal } from "@/api/generated";
import { COLOUR_LABELS } from "@/constants/crystalLabels";
import { formatHardness, formatLabels } from "@/utils/crystalFacts";

/** More colours would wrap the line on a small phone. */
const MAX_COLOUR_COUNT = 2;

type CrystalRowProps = TouchableProps & {
  crystal: Crystal;
  /** Replaces the colours and hardness. */
  description?: string;
};

function describeCrystal(crystal: Crystal): string {
  const colours = formatLabels(crystal.colours.slice(0, MAX_COLOUR_COUNT), COLOUR_LABELS);
  // A no-break space and a word joiner keep "Hardness 6–6.5" whole when the line wraps.
  return `${colours} · Hardness\u00A0${formatHardness(crystal).replace("–", "–\u2060")}`;
}

/** Opens the crystal's guide entry, unless it is given another `onPress`. */
export function CrystalRow({
  crystal,
  description = describeCrystal(crystal),
  ...touchableProps
}: CrystalRowProps): ReactNode {
  const navigation = useNavigation();
  const spokenName = crystal.identifiable ? `${crystal.name}, identifiable by photo` : crystal.name;

  return (
    <ListRow
      aria-label={`${spokenName}. ${description}`}
      title={crystal.name}
      titleAccessory={
        crystal.identifiable && <Icon name="aperture" size={14} colour="$confidenceText" />
      }
      description={description}
      thumbnail={<CrystalImage crystal={crystal} />}
      // From another guide entry, `navigate` would replace that entry instead of stacking this one.
      onPress={() =>
        navigation.dispatch(StackActions.push("GuideEntry", { crystalId: crystal.id }))
      }
      {...touchableProps}
    />
  );
}
