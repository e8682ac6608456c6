import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { View, XStack } from "tamagui";

import { Badge } from "@/components/Badge";
import type { ButtonVariant } from "@/components/Button";
import { CreditBadge } from "@/components/CreditBadge";
import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";

export interface CaptureHeaderContent {
  leadingAction: { icon: IconName; label: string; onPress: () => void };
  usesCredit: boolean;
}

interface CaptureHeaderProps extends CaptureHeaderContent {
  buttonVariant?: ButtonVariant;
  /** The trailing button. */
  children?: ReactNode;
}

export function CaptureHeader({
  leadingAction,
  usesCredit,
  buttonVariant,
  children,
}: CaptureHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <XStack
      alignItems="center"
      justifyContent="space-between"
      gap={2}
      paddingTop={insets.top + 6}
      paddingHorizontal={15}
    >
      <IconButton {...leadingAction} variant={buttonVariant} />
      {usesCredit ? (
        <CreditBadge />
      ) : (
        <Badge icon="checkmark" label="Uses no credit" fill="$selectedBackground" />
      )}
      <View width="$touch">{children}</View>
    </XStack>
  );
}
