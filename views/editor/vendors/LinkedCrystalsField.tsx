import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { XStack } from "tamagui";

import { AddButton } from "../fields/AddButton";

import { LABELS, type VendorControl } from "./vendorContent";

import { Chip } from "@/components/Chip";
import { SelectSheet } from "@/components/SelectSheet";
import { Field } from "@/components/form/Field";
import { useCrystalsById } from "@/hooks/crystals";
import { useCrystalOptions } from "@/hooks/useCrystalOptions";
import { toggleValue } from "@/utils/toggleValue";

export function LinkedCrystalsField({ control }: { control: VendorControl }): ReactNode {
  const {
    field: { ref, value: crystalIds, onChange },
    fieldState,
  } = useController({ control, name: "crystalIds" });
  const crystalsById = useCrystalsById();
  const crystalOptions = useCrystalOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleCrystal(crystalId: string): void {
    onChange(toggleValue(crystalIds, crystalId));
  }

  return (
    <Field
      ref={ref}
      label={LABELS.crystalIds}
      hint="The vendor appears on these guide entries. Tap one to unlink it."
      errorMessage={fieldState.error?.message}
    >
      <XStack flexWrap="wrap" columnGap={6}>
        {crystalIds.map((id) => (
          <Chip
            key={id}
            label={crystalsById.get(id)?.name ?? "Unknown crystal"}
            isSelected
            onPress={() => toggleCrystal(id)}
          />
        ))}
        <AddButton label="Link crystals" onPress={() => setIsSheetOpen(true)} />
      </XStack>
      <SelectSheet
        {...crystalOptions}
        title={LABELS.crystalIds}
        isMultiple
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectedValues={crystalIds}
        onSelect={toggleCrystal}
      />
    </Field>
  );
}
