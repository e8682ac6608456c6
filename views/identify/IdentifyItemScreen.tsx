import type { ReactNode } from "react";

import { CaptureFlow } from "./capture/CaptureFlow";

import type { ScreenProps } from "@/constants/routes";
import { useItems } from "@/hooks/items";
import { useIdentifyPhoto } from "@/hooks/photoJobs";

export function IdentifyItemScreen({ navigation, route }: ScreenProps<"IdentifyItem">): ReactNode {
  const { itemId } = route.params;
  const item = useItems().data?.find(({ id }) => id === itemId);
  const job = useIdentifyPhoto();

  return (
    <CaptureFlow
      job={job}
      usesCredit
      savedPhoto={item?.photos[0]}
      onDone={({ id }) => navigation.replace("Result", { identificationId: id, itemId })}
      leadingAction={{ icon: "close", label: "Close", onPress: navigation.goBack }}
    />
  );
}
