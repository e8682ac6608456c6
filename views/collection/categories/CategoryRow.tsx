import { type ReactNode, useState } from "react";
import { View, XStack, YStack } from "tamagui";

import { CategoryNameForm } from "./CategoryNameForm";

import type { Category } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { InlineError } from "@/components/InlineError";
import { Text } from "@/components/Text";
import { useDeleteCategory, useRenameCategory } from "@/hooks/categories";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useIsOffline } from "@/hooks/useIsOffline";
import { formatCount } from "@/utils/formatCount";

interface CategoryRowProps {
  category: Category;
  itemCount: number;
}

export function CategoryRow({ category, itemCount }: CategoryRowProps): ReactNode {
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: renameCategory } = useRenameCategory();
  const deletion = useDeleteCategory();
  const [isRenaming, setIsRenaming] = useState(false);
  const isDisabled = isOffline || deletion.isPending;

  async function saveName(name: string): Promise<void> {
    await renameCategory({ id: category.id, name });
    setIsRenaming(false);
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: `Delete “${category.name}”?`,
      message: "Any stones in it stay in your collection, uncategorised.",
      confirmLabel: "Delete",
      onConfirm: () => deletion.mutate(category.id),
    });
  }

  if (isRenaming) {
    return (
      <View paddingHorizontal={14} paddingVertical={10}>
        <CategoryNameForm
          label="Category name"
          initialName={category.name}
          autoFocus
          submitButton={{ icon: "checkmark", label: "Save name" }}
          onSubmit={saveName}
          onCancel={() => setIsRenaming(false)}
        />
      </View>
    );
  }

  return (
    <YStack gap={8} paddingHorizontal={14} paddingVertical={8}>
      <XStack alignItems="center" marginRight={-5}>
        <YStack flex={1}>
          <Text bold>{category.name}</Text>
          <Text variant="small" secondary>
            {formatCount(itemCount, "stone")}
          </Text>
        </YStack>
        <IconButton
          icon="pencil"
          label={`Rename ${category.name}`}
          circleSize={34}
          disabled={isDisabled}
          onPress={() => setIsRenaming(true)}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete ${category.name}`}
          variant="danger"
          circleSize={34}
          disabled={isDisabled}
          onPress={confirmDeletion}
        />
      </XStack>
      <InlineError error={deletion.error} detail="The category wasn't deleted." />
    </YStack>
  );
}
