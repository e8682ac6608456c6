import { Image } from "expo-image";
import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { buildObservationSvg } from "./buildObservationSvg";
import { OBSERVATION_WORDING } from "./questionWording";

import type { Observation } from "@/api/generated";
import { SelectableCard } from "@/components/SelectableCard";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { Thumbnail } from "@/components/Thumbnail";
import { buildSvgSource } from "@/utils/buildSvgSource";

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
  const source = buildSvgSource(buildObservationSvg(observation));

  return (
    <SelectableCard
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      isSelected={isSelected}
      paddingRight={12}
      onPress={onPress}
    >
      <Thumbnail size={58}>
        <Image source={source} accessibilityLabel="" style={{ flex: 1 }} />
      </Thumbnail>
      <YStack flex={1}>
        <Text bold>{label}</Text>
        <Text variant="small" secondary>
          {description}
        </Text>
      </YStack>
      {isSelected && isSaving && <Spinner />}
    </SelectableCard>
  );
}
