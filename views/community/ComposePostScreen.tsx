import type { ReactNode } from "react";

import { GuidelinesAgreement } from "./compose/GuidelinesAgreement";
import { PostForm } from "./compose/PostForm";
import { SuspensionNotice } from "./compose/SuspensionNotice";

import { DetailSkeleton } from "@/components/DetailSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useAccount } from "@/hooks/account";
import { useItems } from "@/hooks/items";

export function ComposePostScreen({ navigation, route }: ScreenProps<"ComposePost">): ReactNode {
  const { itemId, crystalId = null } = route.params ?? {};
  const accountQuery = useAccount();
  const item = useItems().data?.find(({ id }) => id === itemId);

  function openFeed(): void {
    navigation.popTo("Tabs", { screen: "Community", params: {} });
  }

  return (
    <Screen>
      <StackHeader title="New post" isModal />
      <QueryView query={accountQuery} skeleton={<DetailSkeleton />}>
        {(user) => {
          if (user.isSuspended) return <SuspensionNotice />;
          if (!user.hasAcceptedGuidelines) return <GuidelinesAgreement />;
          // An item gives only its cover and its crystal. Its other fields are private.
          return (
            <PostForm
              initialPhoto={item?.photos[0] ?? null}
              initialCrystalId={item?.crystalId ?? crystalId}
              onPosted={openFeed}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
