import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View, YStack } from "tamagui";

import { buildObservationSvg } from "./buildObservationSvg";
import { OBSERVATION_WORDING } from "./questionWording";

import type { Observation } from "@/api/generated";
import { RadioCard } from "@/components/RadioCard";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";

interface ObservationOptionProps {
  observation: Observation;
  isSelected: boolean;
  isSaving: boolean;
  onPress: () => void;
}

export function ObservationOption({
  observation,
  isSelected,
  isSaving,
  onPress,
}: ObservationOptionProps): ReactNode {
  const { label, description } = OBSERVATION_WORDING[observation];
  const uri = `data:image/svg+xml;base64,${btoa(buildObservationSvg(observation))}`;

  return (
    <RadioCard
      aria-label={label}
      accessibilityHint={description}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View borderRadius="$photo" overflow="hidden">
        <Image source={{ uri }} accessibilityLabel="" style={{ width: 58, height: 58 }} />
      </View>
      <YStack flex={1}>
        <Text bold>{label}</Text>
        <Text variant="small" secondary>
          {description}
        </Text>
      </YStack>
      {isSelected && isSaving && <Spinner />}
    </RadioCard>
  );
}
