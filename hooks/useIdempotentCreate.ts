import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

/** Returns a function that, however often it is retried, yields one row with the latest `body`. */
export function useIdempotentCreate<Row, Body>(
  createRow: (id: string, body: Body) => Promise<Row>,
  updateRow: (row: Row, body: Body) => Promise<Row>,
): (body: Body) => Promise<Row> {
  const [rowId] = useState(randomUUID);
  const hasSentCreateRef = useRef(false);

  return async (body) => {
    const isRepeat = hasSentCreateRef.current;
    hasSentCreateRef.current = true;
    const row = await createRow(rowId, body);
    // After a lost response, a repeat returns the first attempt's row without the later changes.
    return isRepeat ? updateRow(row, body) : row;
  };
}
