import type { ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { YStack } from "tamagui";

import { Notice } from "../Notice";
import { Sheet, type SheetProps } from "../Sheet";
import { SheetScrollView } from "../SheetScrollView";

import { CitySearch, type CitySearchProps } from "./CitySearch";

import type { City } from "@/api/generated";

export function CitySheet({
  onSelect,
  children,
  ...sheetProps
}: SheetProps & CitySearchProps): ReactNode {
  const keyboardHeight = useKeyboardState((state) => state.height);

  function selectCity(city: City): void {
    onSelect(city);
    sheetProps.onClose();
  }

  return (
    <Sheet isTall {...sheetProps}>
      <SheetScrollView>
        <YStack gap={12} paddingHorizontal="$screen" paddingBottom={keyboardHeight}>
          <CitySearch onSelect={selectCity}>
            {children}
            <Notice message="Add a state or country after a comma, as in “Salem, Oregon”." />
          </CitySearch>
        </YStack>
      </SheetScrollView>
    </Sheet>
  );
}
