import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { type ViewStyle, usePropsAndStyle } from "tamagui";

export type TouchableProps = ViewStyle &
  Omit<PressableProps, keyof ViewStyle | "children" | "style"> & { children?: ReactNode };

/**
 * The base of every control. React Native's Pressable supplies the touch and screen reader
 * behaviour, and Tamagui the style props.
 */
export function Touchable({ disabled, testID, ...props }: TouchableProps): ReactNode {
  // Tamagui can rename or consume `disabled` and `testID`, so they go straight to Pressable.
  const [pressableProps, style] = usePropsAndStyle(props);
  // A busy control's label reports progress, so it keeps its contrast.
  const isDimmed = disabled && !props["aria-busy"];

  return (
    <Pressable
      role="button"
      {...(pressableProps as PressableProps)}
      disabled={disabled}
      testID={testID}
      style={({ pressed }) => [style as object, (pressed || isDimmed) && { opacity: 0.5 }]}
    />
  );
}
