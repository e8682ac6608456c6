import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { View, YStack } from "tamagui";

import { CaptureHeader, type CaptureHeaderContent } from "./CaptureHeader";
import { JobFailure } from "./JobFailure";
import { ScanLine } from "./ScanLine";
import { calculateFrameSize } from "./frameGeometry";

import { PhotoImage } from "@/components/PhotoImage";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { AnyPhoto } from "@/utils/photos";

const PROGRESS_MESSAGE = "Taking a close look";

interface JobStepProps {
  header: CaptureHeaderContent;
  photo: AnyPhoto;
  /** Null while the job runs. */
  error: Error | null;
  onRetry: () => void;
  onDiscard: () => void;
}

export function JobStep({ header, photo, error, onRetry, onDiscard }: JobStepProps): ReactNode {
  // A smaller photo leaves room for the failure's buttons on a 320 × 568 screen.
  const frameSize = calculateFrameSize(useWindowDimensions()) * (error ? 0.75 : 1);
  useAnnouncement(error ? null : PROGRESS_MESSAGE);

  return (
    <Screen paddingTop={0}>
      <CaptureHeader {...header} />
      <ScreenBody>
        <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={20} paddingTop={12}>
          <View width={frameSize} height={frameSize} borderRadius="$card" overflow="hidden">
            <PhotoImage photo={photo} size="full" label="Your photo" />
            {!error && <ScanLine height={frameSize} />}
          </View>
          {error ? (
            <JobFailure error={error} onRetry={onRetry} onDiscard={onDiscard} />
          ) : (
            <YStack accessible role="progressbar" aria-label={PROGRESS_MESSAGE} gap={6}>
              <Text variant="cardTitle" textAlign="center">
                {PROGRESS_MESSAGE}
              </Text>
              <Text secondary textAlign="center" marginBottom={12}>
                Comparing it with hundreds of crystals
              </Text>
              <Spinner colour="$confidenceText" />
            </YStack>
          )}
        </YStack>
      </ScreenBody>
    </Screen>
  );
}
