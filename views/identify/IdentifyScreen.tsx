import type { ReactNode } from "react";

import { CaptureFlow } from "./capture/CaptureFlow";

import type { Identification } from "@/api/generated";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { TabHeader } from "@/components/TabHeader";
import type { TabScreenProps } from "@/constants/routes";
import { useIdentifyPhoto } from "@/hooks/photoJobs";
import { useIsSignedIn } from "@/stores/session";
import { showToast } from "@/stores/toast";

export function IdentifyScreen({ navigation }: TabScreenProps<"Identify">): ReactNode {
  const isSignedIn = useIsSignedIn();
  const job = useIdentifyPhoto();

  function showResult({ id }: Identification): void {
    if (navigation.isFocused()) navigation.navigate("Result", { identificationId: id });
    else showToast("Your result is ready in your identification history.");
  }

  if (!isSignedIn) {
    return (
      <Screen>
        <TabHeader title="Identify" />
        <SignInPrompt
          title="Name a stone from a photo"
          message="Sign in to get free identifications every month. No trial, no card."
        />
      </Screen>
    );
  }

  return (
    <CaptureFlow
      job={job}
      usesCredit
      onDone={showResult}
      leadingAction={{
        icon: "time-outline",
        label: "History",
        onPress: () => navigation.navigate("IdentificationHistory"),
      }}
    />
  );
}
