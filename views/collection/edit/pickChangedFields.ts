import { buildDefaultValues } from "./buildDefaultValues";

import type { CollectionItem, CollectionItemRequest } from "@/api/generated";

type FieldName = Exclude<keyof CollectionItemRequest, "id">;

/** Each group holds one value between its fields, so they are sent together. */
const FIELD_GROUPS: FieldName[][] = [
  ["crystalId", "customCrystalName"],
  ["price", "currency"],
];

/**
 * Returns the fields of `body` that differ from `item`, so that an update keeps another device's
 * changes to the rest. It also compares with `sentBodies`, whose responses may have been lost.
 */
export function pickChangedFields(
  body: CollectionItemRequest,
  item: CollectionItem,
  sentBodies: CollectionItemRequest[],
): CollectionItemRequest {
  const baselines: CollectionItemRequest[] = [
    { ...buildDefaultValues(item, {}), photoIds: item.photoIds },
    ...sentBodies,
  ];

  function isFieldChanged(name: FieldName): boolean {
    // The form holds an empty decimal as "", and `body` holds it as null.
    return baselines.some((baseline) => String(baseline[name] ?? "") !== String(body[name] ?? ""));
  }

  function isGroupChanged(name: FieldName): boolean {
    const group = FIELD_GROUPS.find((names) => names.includes(name)) ?? [name];
    return group.some(isFieldChanged);
  }

  return Object.fromEntries(
    Object.entries(body).filter(([name]) => isGroupChanged(name as FieldName)),
  );
}
