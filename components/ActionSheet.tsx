import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { MenuRow, type MenuRowProps } from "./MenuRow";
import { Sheet, type SheetProps } from "./Sheet";
import { SheetScrollView } from "./SheetScrollView";

interface ActionSheetProps extends SheetProps {
  actions: MenuRowProps[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <SheetScrollView>
        <YStack paddingHorizontal="$screen">
          {actions.map((action) => (
            <MenuRow
              key={action.label}
              {...action}
              accessory={null}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
        </YStack>
      </SheetScrollView>
    </Sheet>
  );
}
