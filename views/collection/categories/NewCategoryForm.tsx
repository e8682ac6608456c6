import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";

import { CategoryNameForm } from "./CategoryNameForm";

import { useCreateCategory, useRenameCategory } from "@/hooks/categories";

export function NewCategoryForm(): ReactNode {
  const { mutateAsync: createCategory } = useCreateCategory();
  const { mutateAsync: renameCategory } = useRenameCategory();
  const [categoryId, setCategoryId] = useState(randomUUID);

  async function addCategory(name: string): Promise<void> {
    const category = await createCategory({ id: categoryId, name });
    // If only the response to an earlier attempt was lost, the server has kept that attempt's name.
    if (category.name !== name) await renameCategory({ id: categoryId, name });
    setCategoryId(randomUUID());
  }

  return (
    <CategoryNameForm
      // Each category gets an empty form.
      key={categoryId}
      label="New category"
      placeholder="Quartz, Altar, Gifts…"
      submitButton={{ icon: "add", label: "Add category" }}
      onSubmit={addCategory}
    />
  );
}
