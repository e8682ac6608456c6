import type { ReactNode } from "react";
import { View } from "tamagui";

import { Text } from "./Text";

const FILLS = ["$secondary", "$accent", "$selectedBackground", "$confidenceBackground"] as const;

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  // Destructuring splits by code point, so an emoji initial stays whole.
  const [initial = ""] = name;

  return (
    <View
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={FILLS[name.length % FILLS.length]}
    >
      <Text bold allowFontScaling={false} fontSize={size * 0.42} lineHeight={size * 0.6}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
