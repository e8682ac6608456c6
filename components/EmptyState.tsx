import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { YStack } from "tamagui";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { SpecimenCard } from "./SpecimenCard";
import { Text } from "./Text";

import { FEATURED_ARTWORK } from "@/constants/featuredArtwork";

/** On a shorter window, the full-size specimen would push the action out of view. */
const MIN_FULL_SIZE_HEIGHT = 640;

interface EmptyStateProps {
  title: string;
  message?: string;
  specimen?: keyof typeof FEATURED_ARTWORK;
  /** Replaces the specimen card, for errors and searches with no match. */
  icon?: IconName;
  /** What the user can do next. */
  children?: ReactNode;
}

/** Place it in a ScreenBody or a list, so that it scrolls with large text. */
export function EmptyState({
  title,
  message,
  specimen = "amethyst",
  icon,
  children,
}: EmptyStateProps): ReactNode {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;

  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={isCompact ? 14 : 20}
      paddingVertical={isCompact ? 16 : 28}
    >
      {icon ? (
        <IconCircle icon={icon} size={64} fill="$accentSubtle" />
      ) : (
        <SpecimenCard
          specimen={FEATURED_ARTWORK[specimen]}
          width={isCompact ? 92 : 128}
          rotate="-4deg"
        />
      )}
      <YStack gap={6} maxWidth={300}>
        <Text role="heading" variant="cardTitle" textAlign="center">
          {title}
        </Text>
        {message ? (
          <Text secondary textAlign="center">
            {message}
          </Text>
        ) : null}
      </YStack>
      {children && (
        <YStack gap={8} width="100%" maxWidth={260}>
          {children}
        </YStack>
      )}
    </YStack>
  );
}
