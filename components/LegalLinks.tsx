import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { XStack } from "tamagui";

import { TextLink } from "./TextLink";

/** Links to the Terms and the Privacy notice, after any links in `children`. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactNode {
  const navigation = useNavigation();

  return (
    <XStack flexWrap="wrap" justifyContent="center" columnGap={20}>
      {children}
      <TextLink
        label="Terms"
        justifyContent="center"
        onPress={() => navigation.navigate("Terms")}
      />
      <TextLink label="Privacy" onPress={() => navigation.navigate("Privacy")} />
    </XStack>
  );
}
