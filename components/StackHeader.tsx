import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { XStack } from "tamagui";

import type { ButtonVariant } from "./Button";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StackHeaderProps {
  title?: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  buttonVariant?: ButtonVariant;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  isModal = false,
  buttonVariant,
  children,
}: StackHeaderProps): ReactNode {
  const navigation = useNavigation();

  return (
    <XStack
      alignItems="center"
      justifyContent="space-between"
      gap={8}
      paddingHorizontal={15}
      paddingVertical={6}
    >
      <IconButton
        icon={isModal ? "close" : "chevron-back"}
        label={isModal ? "Close" : "Back"}
        variant={buttonVariant}
        onPress={navigation.goBack}
      />
      {title ? (
        <Text role="heading" bold flex={1} numberOfLines={1} textAlign="center">
          {title}
        </Text>
      ) : null}
      <XStack alignItems="center" justifyContent="flex-end" minWidth="$touch">
        {children}
      </XStack>
    </XStack>
  );
}
