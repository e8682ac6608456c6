import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import type { EditableResource, EditableRow } from "@/api/editableResource";

/** Returns a function that replaces `baseRow` with `body`, or creates a row when it is null. */
export function useSaveRow<Row extends EditableRow, Body>(
  resource: EditableResource<Row, Body>,
): (baseRow: Row | null, body: Body) => Promise<void> {
  const queryClient = useQueryClient();
  const [newRowId] = useState(randomUUID);
  const hasSentCreateRef = useRef(false);

  async function updateRow({ id, updatedAt }: Row, body: Body): Promise<Row> {
    return (await resource.updateRow({ path: { id }, body: { ...body, updatedAt } })).data;
  }

  async function createRow(body: Body): Promise<Row> {
    const isRepeat = hasSentCreateRef.current;
    hasSentCreateRef.current = true;
    const { data: row } = await resource.createRow({ body: { ...body, id: newRowId } });
    // After a lost response, a repeat returns the first attempt's row without the later changes.
    return isRepeat ? updateRow(row, body) : row;
  }

  return async (baseRow, body) => {
    const savedRow = await (baseRow ? updateRow(baseRow, body) : createRow(body));
    await resource.updateCache(queryClient, savedRow.id, savedRow);
  };
}
