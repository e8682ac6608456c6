import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { SHOW_COLLECTION_ACTION } from "../showCollectionAction";

import { ItemFields } from "./ItemFields";
import { buildDefaultValues, type Prefill } from "./buildDefaultValues";
import { type ItemFormOutput, itemFormSchema } from "./itemFormSchema";
import { useSaveItem } from "./useSaveItem";

import { hasErrorCode } from "@/api/ApiError";
import type { CollectionItem } from "@/api/generated";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ScreenBody } from "@/components/ScreenBody";
import { DeleteButton } from "@/components/form/DeleteButton";
import { useDeleteItem } from "@/hooks/items";
import { useApiForm } from "@/hooks/useApiForm";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useFinishScreen } from "@/hooks/useFinishScreen";
import { showToast } from "@/stores/toast";

interface ItemFormProps {
  /** Undefined for a new item. */
  initialItem: CollectionItem | undefined;
  prefill: Prefill;
}

export function ItemForm({ initialItem, prefill }: ItemFormProps): ReactNode {
  const navigation = useNavigation();
  const finishScreen = useFinishScreen();
  // A deletion or a sync can take the item out of the cache while its form is still on screen.
  const [item] = useState(initialItem);
  const saveItem = useSaveItem(item);
  const deletion = useDeleteItem();
  const form = useApiForm({
    schema: itemFormSchema,
    defaultValues: buildDefaultValues(item, prefill),
    formFieldNames: { name: "newCategoryName" },
    onSubmit: submitItem,
  });
  const isDeleting = deletion.isPending || deletion.isSuccess;
  useDiscardPrompt(form.formState);

  async function submitItem(output: ItemFormOutput): Promise<void> {
    deletion.reset();
    try {
      await saveItem(output);
      finishScreen(item ? "Saved" : "Added to your collection", leaveAfterSave);
    } catch (error) {
      if (!hasErrorCode(error, "collection_limit_exceeded") || !navigation.isFocused()) throw error;
      showToast("Not saved yet, but your changes are still here.");
      navigation.navigate("Paywall", { reason: "collection" });
    }
  }

  function leaveAfterSave(): void {
    if (item) {
      navigation.dispatch(StackActions.popTo("ItemDetail", { itemId: item.id }));
    } else if (prefill.identificationId) {
      // Back on the Result, "Add to collection" could create a duplicate.
      navigation.dispatch(SHOW_COLLECTION_ACTION);
    } else {
      navigation.goBack();
    }
  }

  const errorDetail = form.submitError?.fields.photoIds
    ? "A photo is no longer stored. Remove it and save again."
    : "Your changes are still here.";
  const footer = (
    <>
      <InlineError error={form.submitError} detail={errorDetail} />
      <InlineError error={deletion.error} detail="The stone wasn't deleted." />
      <Button
        label="Save"
        isLoading={form.isSubmitting}
        disabled={isDeleting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <OfflineBanner detail="Connect before you save." />
      <ItemFields form={form} />
      {item && (
        <DeleteButton
          rowId={item.id}
          noun="stone"
          message="Its notes and photos are deleted too. A photo that you've posted stays on its post."
          deletion={deletion}
          disabled={form.isSubmitting}
          closeScreen={() => navigation.dispatch(SHOW_COLLECTION_ACTION)}
        />
      )}
    </ScreenBody>
  );
}
