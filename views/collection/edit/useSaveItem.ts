import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import type { ItemFormOutput } from "./itemFormSchema";

import { useCreateCategory } from "@/hooks/categories";
import { type ItemInput, useCreateItem, useUpdateItem } from "@/hooks/items";
import { useUploadPhoto } from "@/hooks/photos";

/**
 * Returns a function that stores a form's photos, its new category and then its item. Each has an
 * ID that lasts as long as the form, so a save can be repeated after a failure at any step.
 */
export function useSaveItem(existingItemId?: string): (output: ItemFormOutput) => Promise<void> {
  const uploadPhoto = useUploadPhoto();
  const { mutateAsync: createCategory } = useCreateCategory();
  const { mutateAsync: createItem } = useCreateItem();
  const { mutateAsync: updateItem } = useUpdateItem();
  const [itemId] = useState(() => existingItemId ?? randomUUID());
  const hasSentCreateRef = useRef(false);

  async function saveNewItem(input: ItemInput): Promise<void> {
    const isRepeat = hasSentCreateRef.current;
    hasSentCreateRef.current = true;
    await createItem(input);
    // If only the response to an earlier attempt was lost, the server has kept that attempt's fields.
    if (isRepeat) await updateItem(input);
  }

  return async ({ photos, newCategoryName, ...fields }) => {
    const photoIds = await Promise.all(photos.map(uploadPhoto));
    if (fields.categoryId && newCategoryName) {
      await createCategory({ id: fields.categoryId, name: newCategoryName });
    }

    const currency = fields.price === null ? "" : fields.currency;
    const input = { ...fields, id: itemId, photoIds, currency };
    await (existingItemId ? updateItem(input) : saveNewItem(input));
  };
}
