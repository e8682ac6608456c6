import { type ReactNode, useState } from "react";
import { View } from "tamagui";

import { ScopePill } from "@/components/ScopePill";
import { SelectSheet } from "@/components/SelectSheet";
import { useCrystalOptions } from "@/hooks/useCrystalOptions";

const ANY_CRYSTAL_OPTION = { value: undefined, label: "Any crystal" };

interface CrystalFilterProps {
  crystalId: string | undefined;
  onChange: (crystalId: string | undefined) => void;
}

export function CrystalFilter({ crystalId, onChange }: CrystalFilterProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { options, ...searchProps } = useCrystalOptions();
  const selectedOption = options.find(({ value }) => value === crystalId);

  return (
    <View maxWidth="42%">
      <ScopePill
        label="Filter by"
        value={selectedOption?.label ?? "Crystal"}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet<string | undefined>
        {...searchProps}
        title="Vendors that sell"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={crystalId ? [ANY_CRYSTAL_OPTION, ...options] : options}
        selectedValues={[crystalId]}
        onSelect={onChange}
      />
    </View>
  );
}
