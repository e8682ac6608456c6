import { type ReactNode, useState } from "react";

import { CameraPrompt } from "./CameraPrompt";
import { CaptureHeader, type CaptureHeaderContent } from "./CaptureHeader";
import { OfflinePrompt } from "./OfflinePrompt";
import { SavedPhotoBar } from "./SavedPhotoBar";
import { Viewfinder, type ViewfinderActions } from "./Viewfinder";
import { useCameraAccess } from "./useCameraAccess";

import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { useAccount } from "@/hooks/account";
import { useIsOffline } from "@/hooks/useIsOffline";
import { formatDayAndMonth } from "@/utils/dates";
import type { StoredPhoto } from "@/utils/photos";

export interface SourceOptions extends CaptureHeaderContent {
  instruction?: string;
  /** A photo of the stone that is already uploaded, offered beside the camera. */
  savedPhoto?: StoredPhoto;
}

/** The camera, or what to do when it cannot be used. */
export function SourceStep({
  usesCredit,
  leadingAction,
  instruction = "Fill the frame with one stone",
  savedPhoto,
  ...actions
}: SourceOptions & ViewfinderActions): ReactNode {
  const { data: user } = useAccount();
  const isOffline = useIsOffline();
  const { permission, requestPermission, isOnScreen } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const header = { leadingAction, usesCredit };
  const savedPhotoBar = savedPhoto && (
    <SavedPhotoBar photo={savedPhoto} onPress={() => actions.onSubmit(async () => savedPhoto)} />
  );

  if (permission?.granted && !hasCameraFailed && !isOffline) {
    const caption =
      usesCredit && user?.creditsRemaining === 0
        ? {
            instruction: "Tap the shutter to see plans",
            hint: `Free identifications return on ${formatDayAndMonth(user.creditsResetOn)}`,
          }
        : { instruction, hint: "Daylight and a plain background work best" };

    return (
      <Viewfinder
        {...actions}
        isActive={isOnScreen}
        header={header}
        caption={caption}
        onCameraError={() => setHasCameraFailed(true)}
      >
        {savedPhotoBar}
      </Viewfinder>
    );
  }

  return (
    <Screen paddingTop={0}>
      <CaptureHeader {...header} />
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
    </Screen>
  );
}
