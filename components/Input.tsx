import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/constants/fonts";
import { useThemeColour } from "@/hooks/useThemeColour";

/** Text entry in the app's type, with no frame of its own. */
export function Input(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  return (
    <TextInput
      placeholderTextColor={useThemeColour("$textSecondary")}
      textAlignVertical={props.multiline ? "top" : "center"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={{
        flex: 1,
        alignSelf: "stretch",
        minWidth: 0,
        minHeight: props.multiline ? 104 : undefined,
        paddingHorizontal: 12,
        paddingVertical: 11,
        outlineWidth: 0,
        outlineStyle: "solid",
        color: useThemeColour("$text"),
        fontFamily: FONT_FAMILIES.medium,
        fontSize: 15,
      }}
    />
  );
}
