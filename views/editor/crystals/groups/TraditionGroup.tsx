import type { ReactNode } from "react";

import { ChipsField } from "../../fields/ChipsField";
import { LABELS, type CrystalFieldsProps } from "../crystalFormSchema";

import { CollapsibleFieldGroup } from "@/components/form/CollapsibleFieldGroup";
import { TextField } from "@/components/form/TextField";
import { CHAKRA_LABELS, INTENTION_LABELS, ZODIAC_SIGN_LABELS } from "@/constants/crystalLabels";

export function TraditionGroup({ control }: CrystalFieldsProps): ReactNode {
  return (
    <CollapsibleFieldGroup
      control={control}
      names={["properties", "chakraTags", "intentionTags", "zodiacSigns"]}
      icon="moon-outline"
      title="Tradition"
      description="Lore, chakras and intentions"
    >
      <TextField
        control={control}
        name="properties"
        label={LABELS.properties}
        hint="Describe beliefs as beliefs. Never say that a stone treats anything."
        multiline
      />
      <ChipsField
        control={control}
        name="chakraTags"
        label={LABELS.chakraTags}
        optionLabels={CHAKRA_LABELS}
      />
      <ChipsField
        control={control}
        name="intentionTags"
        label={LABELS.intentionTags}
        optionLabels={INTENTION_LABELS}
      />
      <ChipsField
        control={control}
        name="zodiacSigns"
        label={LABELS.zodiacSigns}
        optionLabels={ZODIAC_SIGN_LABELS}
      />
    </CollapsibleFieldGroup>
  );
}
