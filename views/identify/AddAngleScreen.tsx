import type { ReactNode } from "react";

import { CaptureFlow } from "./capture/CaptureFlow";

import type { ScreenProps } from "@/constants/routes";
import { useAddAngle } from "@/hooks/photoJobs";

export function AddAngleScreen({ navigation, route }: ScreenProps<"AddAngle">): ReactNode {
  const job = useAddAngle(route.params.identificationId);

  return (
    <CaptureFlow
      job={job}
      usesCredit={false}
      instruction="Show another side of the same stone"
      onDone={() => navigation.goBack()}
      leadingAction={{ icon: "close", label: "Close", onPress: navigation.goBack }}
    />
  );
}
