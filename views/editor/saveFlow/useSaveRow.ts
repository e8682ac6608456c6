import { useQueryClient } from "@tanstack/react-query";

import type { EditableResource, EditableRow } from "@/api/editableResource";
import { useIdempotentCreate } from "@/hooks/useIdempotentCreate";

/** Returns a function that replaces `baseRow` with `body`, or creates a row when it is null. */
export function useSaveRow<Row extends EditableRow, Body>(
  resource: EditableResource<Row, Body>,
): (baseRow: Row | null, body: Body) => Promise<void> {
  const queryClient = useQueryClient();
  const saveNewRow = useIdempotentCreate(createRow, updateRow);

  async function createRow(id: string, body: Body): Promise<Row> {
    return (await resource.createRow({ body: { ...body, id } })).data;
  }

  async function updateRow({ id, updatedAt }: Row, body: Body): Promise<Row> {
    return (await resource.updateRow({ path: { id }, body: { ...body, updatedAt } })).data;
  }

  return async (baseRow, body) => {
    const savedRow = await (baseRow ? updateRow(baseRow, body) : saveNewRow(body));
    await resource.updateCache(queryClient, savedRow.id, savedRow);
  };
}
