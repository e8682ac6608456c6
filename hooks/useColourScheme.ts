import { useThemeName } from "tamagui";

/** Not useColorScheme: a listener for each drawing in a list exceeds React's nested update limit. */
export function useColourScheme(): "light" | "dark" {
  return useThemeName() === "dark" ? "dark" : "light";
}
