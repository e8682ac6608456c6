import { useRef } from "react";

import type { ItemFormOutput } from "./itemFormSchema";
import { pickChangedFields } from "./pickChangedFields";

import type { CollectionItem, CollectionItemRequest } from "@/api/generated";
import { useCreateCategory } from "@/hooks/categories";
import { useCreateItem, useUpdateItem } from "@/hooks/items";
import { useUploadPhotos } from "@/hooks/photos";
import { useIdempotentCreate } from "@/hooks/useIdempotentCreate";

/**
 * Returns a function that stores a form's photos, its new category and then its item. Each has an
 * ID that lasts as long as the form, so a save can be repeated after a failure at any step.
 */
export function useSaveItem(
  existingItem?: CollectionItem,
): (output: ItemFormOutput) => Promise<void> {
  const uploadPhotos = useUploadPhotos();
  const { mutateAsync: createCategory } = useCreateCategory();
  const { mutateAsync: createItem } = useCreateItem();
  const { mutateAsync: updateItem } = useUpdateItem();
  const saveNewItem = useIdempotentCreate<CollectionItem, CollectionItemRequest>(
    (id, body) => createItem({ ...body, id }),
    ({ id }, body) => updateItem({ ...body, id }),
  );
  const sentBodiesRef = useRef<CollectionItemRequest[]>([]);

  async function saveChanges(item: CollectionItem, body: CollectionItemRequest): Promise<void> {
    const changedFields = pickChangedFields(body, item, sentBodiesRef.current);
    sentBodiesRef.current.push(body);
    await updateItem({ ...changedFields, id: item.id });
  }

  return async ({ photos, newCategoryName, ...fields }) => {
    const photoIds = await uploadPhotos(photos);
    if (fields.categoryId && newCategoryName) {
      await createCategory({ id: fields.categoryId, name: newCategoryName });
    }

    const currency = fields.price === null ? "" : fields.currency;
    const body = { ...fields, photoIds, currency };
    await (existingItem ? saveChanges(existingItem, body) : saveNewItem(body));
  };
}
