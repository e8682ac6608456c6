import { tamaguiConfig } from "@/tamagui.config";

/**
 * Reanimated gives `nativeID` to every animated view. In a browser Tamagui passes it to the DOM,
 * where React logs an error unless it is named `id`.
 */
export function renameNativeIdProp(): void {
  Object.assign(tamaguiConfig.shorthands, { nativeID: "id" });
}
