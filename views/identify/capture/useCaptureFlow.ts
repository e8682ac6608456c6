import { useNavigation } from "@react-navigation/native";
import { noop, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import type { ImageResult } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useRef, useState } from "react";

import { hasErrorCode } from "@/api/ApiError";
import type { Identification } from "@/api/generated";
import { accountQuery } from "@/hooks/account";
import type { PhotoJob, PhotoJobInput } from "@/hooks/photoJobs";
import { playSuccessHaptic } from "@/services/playSuccessHaptic";
import { showToast } from "@/stores/toast";
import { type AnyPhoto, isLocalPhoto, renderJpeg } from "@/utils/photos";

/** Twice the upload's size, so that a photo stays sharp when the user zooms in to crop it. */
const CROP_SOURCE_EDGE_PX = 2048;

/** Takes a function, so that a tap that is refused never fires the camera. */
export type SubmitPhoto = (createPhoto: () => Promise<AnyPhoto>) => void;

export interface CaptureOptions {
  job: PhotoJob;
  usesCredit: boolean;
  onDone: (identification: Identification) => void;
}

interface CaptureControls {
  /** True from a tap until its photo has been prepared and its job has settled. */
  isBusy: boolean;
  imageToCrop: ImageResult | null;
  pickImage: () => void;
  submitPhoto: SubmitPhoto;
  retryJob: (input: PhotoJobInput) => void;
  discardPhoto: () => void;
}

/** A failed job is final, and its stored photo may be the cause, so a retry replaces both IDs. */
function renewInput({ photo }: PhotoJobInput): PhotoJobInput {
  return { id: randomUUID(), photo: isLocalPhoto(photo) ? { ...photo, id: randomUUID() } : photo };
}

export function useCaptureFlow({ job, usesCredit, onDone }: CaptureOptions): CaptureControls {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [imageToCrop, setImageToCrop] = useState<ImageResult | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // State changes only at the next render, which is too late for a second tap in the same frame.
  const isLocked = useRef(false);

  /** Reads the cache when called, because the account can refresh while the gallery is open. */
  function isOutOfCredits(): boolean {
    return usesCredit && queryClient.getQueryData(accountQuery.queryKey)?.creditsRemaining === 0;
  }

  function runExclusively(action: () => Promise<void>): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsBusy(true);
    void action()
      .catch(() => showToast("We couldn't get that photo. Please try again."))
      .finally(() => {
        isLocked.current = false;
        setIsBusy(false);
      });
  }

  function openPaywall(): void {
    navigation.navigate("Paywall", { reason: "credits" });
  }

  function discardPhoto(): void {
    setImageToCrop(null);
    job.reset();
  }

  async function runJob(input: PhotoJobInput): Promise<void> {
    // React Query skips these callbacks once the screen has closed.
    const outcome = job.mutateAsync(input, {
      onSuccess: (identification) => {
        playSuccessHaptic();
        onDone(identification);
        discardPhoto();
      },
      onError: (error) => hasErrorCode(error, "no_credits") && openPaywall(),
    });
    // The screen shows a failure from `job.error`.
    await outcome.catch(noop);
  }

  function pickImage(): void {
    runExclusively(async () => {
      const asset = (await launchImageLibraryAsync()).assets?.[0];
      if (!asset) return;
      setImageToCrop(await renderJpeg(asset.uri, CROP_SOURCE_EDGE_PX));
      // The photo stays under the Paywall, so that a new subscriber does not choose it again.
      if (isOutOfCredits()) openPaywall();
    });
  }

  function submitPhoto(createPhoto: () => Promise<AnyPhoto>): void {
    if (isOutOfCredits()) openPaywall();
    else runExclusively(async () => runJob({ id: randomUUID(), photo: await createPhoto() }));
  }

  function retryJob(input: PhotoJobInput): void {
    const hasJobFailed = hasErrorCode(job.error, "identification_failed");
    runExclusively(() => runJob(hasJobFailed ? renewInput(input) : input));
  }

  return { isBusy, imageToCrop, pickImage, submitPhoto, retryJob, discardPhoto };
}
