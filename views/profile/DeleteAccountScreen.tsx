import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { DeletedDataList } from "./DeletedDataList";
import { SubscriptionWarning } from "./SubscriptionWarning";

import { deleteAccountAndSignOut } from "@/api/auth";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { MenuRow } from "@/components/MenuRow";
import { PageHeading } from "@/components/PageHeading";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { Section } from "@/components/Section";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/constants/routes";
import { useItems } from "@/hooks/items";
import { useConfirmation } from "@/hooks/useConfirmation";
import { showToast } from "@/stores/toast";

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">): ReactNode {
  const itemCount = useItems().data?.length ?? 0;
  const requestConfirmation = useConfirmation();
  const deletion = useMutation({
    mutationFn: deleteAccountAndSignOut,
    onSuccess: () => showToast("Your account has been deleted."),
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: "Delete your account?",
      message: "Your stones, photos and posts will be gone for good.",
      confirmLabel: "Delete",
      onConfirm: deletion.mutate,
    });
  }

  return (
    <Screen>
      <StackHeader title="Delete account" />
      <ScreenBody
        footer={
          <>
            <InlineError error={deletion.error} />
            <Button
              label="Delete my account"
              icon="trash-outline"
              variant="danger"
              isLoading={deletion.isPending}
              onPress={confirmDeletion}
            />
          </>
        }
      >
        <PageHeading
          title="This can't be undone"
          message="Deletion is immediate, and signs you out on every device."
        />
        <SubscriptionWarning />
        <Section title="What we delete">
          <DeletedDataList itemCount={itemCount} />
        </Section>
        {itemCount > 0 && (
          <RowGroup>
            <MenuRow
              icon="share-outline"
              label="Export your collection first"
              description="Keep a copy of your stones and notes."
              onPress={() => navigation.navigate("ExportItems")}
            />
          </RowGroup>
        )}
      </ScreenBody>
    </Screen>
  );
}
