import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { YStack } from "tamagui";

import { MenuRow, type MenuRowProps } from "./MenuRow";
import { Sheet, type SheetProps } from "./Sheet";

interface ActionSheetProps extends SheetProps {
  actions: MenuRowProps[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ScrollView alwaysBounceVertical={false}>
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
      </ScrollView>
    </Sheet>
  );
}
