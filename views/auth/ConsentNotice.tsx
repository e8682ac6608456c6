import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { LegalLinks } from "@/components/LegalLinks";
import { Text } from "@/components/Text";

/** Belongs on each screen whose button can create an account. */
export function ConsentNotice(): ReactNode {
  return (
    <YStack>
      <Text variant="small" color="$accentText" textAlign="center">
        By continuing, you agree to our Terms and confirm that you&apos;ve read our Privacy notice.
      </Text>
      <LegalLinks />
    </YStack>
  );
}
