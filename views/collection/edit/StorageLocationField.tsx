import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { YStack } from "tamagui";

import type { ItemFormControl } from "./itemFormSchema";
import { suggestStorageLocations } from "./suggestStorageLocations";

import { Chip } from "@/components/Chip";
import { HorizontalList } from "@/components/HorizontalList";
import { TextField } from "@/components/form/TextField";
import { useItems } from "@/hooks/items";

interface StorageLocationFieldProps {
  control: ItemFormControl;
  onSuggestionPress: (location: string) => void;
}

export function StorageLocationField({
  control,
  onSuggestionPress,
}: StorageLocationFieldProps): ReactNode {
  const typedText = useWatch({ control, name: "storageLocation" });
  const suggestions = suggestStorageLocations(useItems().data ?? [], typedText);

  return (
    <YStack>
      <TextField
        control={control}
        name="storageLocation"
        label="Storage location"
        placeholder="Where you keep it"
      />
      <HorizontalList>
        {suggestions.map((location) => (
          <Chip
            key={location}
            label={location}
            fill="$accentSubtle"
            onPress={() => onSuggestionPress(location)}
          />
        ))}
      </HorizontalList>
    </YStack>
  );
}
