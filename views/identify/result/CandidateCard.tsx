import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View, XStack, YStack } from "tamagui";

import { describeHazard, formatConfidence } from "../resultWording";

import type { Candidate, Crystal } from "@/api/generated";
import { CrystalImage } from "@/components/CrystalImage";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { SelectableCard } from "@/components/SelectableCard";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { Thumbnail } from "@/components/Thumbnail";
import { formatHardness } from "@/utils/crystalFacts";

interface CandidateCardProps {
  candidate: Candidate;
  crystal?: Crystal;
  isSelected: boolean;
  onSelect: () => void;
}

export function CandidateCard({
  candidate,
  crystal,
  isSelected,
  onSelect,
}: CandidateCardProps): ReactNode {
  const navigation = useNavigation();
  const { name, confidence, crystalId } = candidate;

  return (
    <View>
      <SelectableCard
        role="radio"
        aria-label={`${name}, ${formatConfidence(confidence)}`}
        isSelected={isSelected}
        paddingRight={12}
        onPress={onSelect}
      >
        <Thumbnail
          size={58}
          alignItems="center"
          justifyContent="center"
          backgroundColor="$inputBackground"
        >
          {crystal ? (
            <CrystalImage crystal={crystal} />
          ) : (
            <Icon name="diamond-outline" size={24} colour="$textSecondary" />
          )}
        </Thumbnail>
        <YStack flex={1} gap={5}>
          <XStack alignItems="center" gap={5}>
            <Text bold flexShrink={1}>
              {name}
            </Text>
            {describeHazard(name, crystal) !== null && (
              <Icon name="warning" size={15} colour="$dangerText" />
            )}
            <Text bold color="$confidenceText" marginLeft="auto">
              {formatConfidence(confidence)}
            </Text>
          </XStack>
          <ProgressBar fraction={confidence} />
          <Text variant="small" secondary maxWidth="68%" minHeight={18}>
            {crystal && `Hardness ${formatHardness(crystal)}`}
            {crystalId === null && "Not in the guide"}
          </Text>
        </YStack>
      </SelectableCard>
      {/* A sibling of the radio, because screen readers cannot reach a nested control. */}
      {crystalId !== null && (
        <TextLink
          label="Guide"
          icon="chevron-forward"
          aria-label={`${name} in the guide`}
          position="absolute"
          right={0}
          bottom={0}
          paddingHorizontal={11}
          onPress={() => navigation.navigate("GuideEntry", { crystalId })}
        />
      )}
    </View>
  );
}
