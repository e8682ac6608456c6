import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "tamagui";

import type { CrystalFieldsProps } from "../crystalFormSchema";

import { zArtworkRequest } from "@/api/generated/zod.gen";
import { SelectSheet } from "@/components/SelectSheet";
import { Touchable } from "@/components/Touchable";
import { TextField } from "@/components/form/TextField";
import { COLOUR_SWATCHES } from "@/constants/colourSwatches";
import { COLOUR_LABELS } from "@/constants/crystalLabels";
import { buildSelectOptions } from "@/utils/buildSelectOptions";

interface ArtworkColourFieldProps extends CrystalFieldsProps {
  index: 0 | 1;
  label: string;
}

function renderSwatch(colour: string): ReactNode {
  const isValid = zArtworkRequest.shape.colours.safeParse([colour, colour]).success;
  const style = { backgroundColor: isValid ? colour : undefined };
  return <View flex={1} borderWidth={1} borderColor="$border" borderRadius="$pill" style={style} />;
}

/** A hex colour, typed or chosen from a palette. */
export function ArtworkColourField({ control, index, label }: ArtworkColourFieldProps): ReactNode {
  const name = `artwork.colours.${index}` as const;
  const {
    field: { value: colour, onChange },
  } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = buildSelectOptions(COLOUR_LABELS).map((option) => {
    const value = COLOUR_SWATCHES[option.value][index];
    return { value, label: option.label, thumbnail: renderSwatch(value) };
  });

  return (
    <View flex={1}>
      <TextField
        control={control}
        name={name}
        label={label}
        autoCapitalize="characters"
        autoCorrect={false}
        accessory={
          <Touchable
            aria-label={`Choose ${label.toLowerCase()}`}
            onPress={() => setIsSheetOpen(true)}
            width="$touch"
            height="$touch"
            padding={8}
            marginLeft={-16}
          >
            {renderSwatch(colour)}
          </Touchable>
        }
      />
      <SelectSheet<string>
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={options}
        selectedValues={[colour]}
        onSelect={onChange}
      />
    </View>
  );
}
