import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { CropStep } from "./CropStep";
import { JobStep } from "./JobStep";
import { PhotoTipsSheet } from "./PhotoTipsSheet";
import { type SourceOptions, SourceStep } from "./SourceStep";
import { type CaptureOptions, useCaptureFlow } from "./useCaptureFlow";

import { useBackButton } from "@/hooks/useBackButton";

type CaptureFlowProps = CaptureOptions & SourceOptions;

/** Takes or crops a photo, runs `job` on it, and keeps the photo until the job succeeds. */
export function CaptureFlow({ job, onDone, ...sourceProps }: CaptureFlowProps): ReactNode {
  const isFocused = useIsFocused();
  const flow = useCaptureFlow({ job, onDone, usesCredit: sourceProps.usesCredit });
  const [areTipsOpen, setAreTipsOpen] = useState(false);
  const canDiscardPhoto = isFocused && !flow.isBusy && (flow.imageToCrop !== null || job.isError);

  useBackButton(canDiscardPhoto, flow.discardPhoto);

  function renderStep(): ReactNode {
    if (!job.isIdle) {
      return (
        <JobStep
          header={sourceProps}
          photo={job.variables.photo}
          error={job.error}
          onRetry={() => flow.retryJob(job.variables)}
          onDiscard={flow.discardPhoto}
        />
      );
    }
    if (flow.imageToCrop) {
      return (
        <CropStep
          image={flow.imageToCrop}
          isBusy={flow.isBusy}
          onSubmit={flow.submitPhoto}
          onCancel={flow.discardPhoto}
        />
      );
    }
    return (
      <SourceStep
        {...sourceProps}
        isBusy={flow.isBusy}
        onSubmit={flow.submitPhoto}
        onPickImage={flow.pickImage}
        onOpenTips={() => setAreTipsOpen(true)}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <PhotoTipsSheet isOpen={areTipsOpen} onClose={() => setAreTipsOpen(false)} />
    </>
  );
}
