import { type ReactNode, useState } from "react";
import { Theme } from "tamagui";

import { CameraPrompt } from "./CameraPrompt";
import { CaptureHeader } from "./CaptureHeader";
import { OfflinePrompt } from "./OfflinePrompt";
import { SavedPhotoBar } from "./SavedPhotoBar";
import { Viewfinder, type ViewfinderActions } from "./Viewfinder";
import { useCameraAccess } from "./useCameraAccess";

import { Badge } from "@/components/Badge";
import { CreditBadge } from "@/components/CreditBadge";
import { ScreenBody } from "@/components/ScreenBody";
import { useAccount } from "@/hooks/account";
import { useIsOffline } from "@/hooks/useIsOffline";
import { formatDayAndMonth } from "@/utils/dates";
import type { StoredPhoto } from "@/utils/photos";

interface SourceStepProps extends ViewfinderActions {
  usesCredit: boolean;
  leadingButton: ReactNode;
  instruction?: string;
  savedPhoto?: StoredPhoto;
}

/** The camera, or what to do when it cannot be used. */
export function SourceStep({
  usesCredit,
  leadingButton,
  instruction = "Fill the frame with one stone",
  savedPhoto,
  ...actions
}: SourceStepProps): ReactNode {
  const { data: user } = useAccount();
  const isOffline = useIsOffline();
  const { permission, requestPermission, isOnScreen } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const badge = (
    <Theme name="light">
      {usesCredit ? (
        <CreditBadge />
      ) : (
        <Badge icon="checkmark" label="Uses no credit" fill="$selectedBackground" />
      )}
    </Theme>
  );
  const savedPhotoBar = savedPhoto && (
    <SavedPhotoBar photo={savedPhoto} onPress={() => actions.onSubmit(async () => savedPhoto)} />
  );

  if (permission?.granted && !hasCameraFailed && !isOffline) {
    const hint =
      usesCredit && user?.creditsRemaining === 0
        ? `Free identifications return on ${formatDayAndMonth(user.creditsResetOn)}`
        : "Daylight and a plain background work best";

    return (
      <Viewfinder
        {...actions}
        isActive={isOnScreen}
        header={{ leadingButton, badge }}
        caption={{ instruction, hint }}
        onCameraError={() => setHasCameraFailed(true)}
      >
        {savedPhotoBar}
      </Viewfinder>
    );
  }

  return (
    <>
      <CaptureHeader leadingButton={leadingButton} badge={badge} />
      <ScreenBody>
        {isOffline && <OfflinePrompt />}
        {!isOffline && permission && (
          <>
            <CameraPrompt
              permission={permission}
              onRequestPermission={requestPermission}
              onRestartCamera={() => setHasCameraFailed(false)}
              onPickImage={actions.onPickImage}
            />
            {savedPhotoBar}
          </>
        )}
      </ScreenBody>
    </>
  );
}
