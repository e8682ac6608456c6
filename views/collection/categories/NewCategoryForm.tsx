import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";

import { CategoryNameForm } from "./CategoryNameForm";

import { useCreateCategory } from "@/hooks/categories";

export function NewCategoryForm(): ReactNode {
  const { mutateAsync: createCategory } = useCreateCategory();
  const [categoryId, setCategoryId] = useState(randomUUID);

  async function addCategory(name: string): Promise<void> {
    await createCategory({ id: categoryId, name });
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
