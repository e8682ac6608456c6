import type { ReactNode } from "react";
import { View } from "tamagui";

import { Spinner } from "@/components/Spinner";
import { Touchable } from "@/components/Touchable";

interface ShutterButtonProps {
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, disabled, onPress }: ShutterButtonProps): ReactNode {
  return (
    <Touchable
      aria-label="Take a photo"
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      width={78}
      height={78}
      padding={3}
      borderWidth={4}
      borderRadius="$pill"
      borderColor="$mediaText"
    >
      <View flex={1} justifyContent="center" borderRadius="$pill" backgroundColor="$shutter">
        {isBusy && <Spinner colour="$mediaBackground" />}
      </View>
    </Touchable>
  );
}
