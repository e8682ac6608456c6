import type { DefaultValues, FieldValues } from "react-hook-form";
import type { ZodType } from "zod";

import type { EditableResource, EditableRow } from "@/api/editableResource";
import type { AnyPhoto } from "@/utils/photos";

export interface SaveContext<Row> {
  /** The version that the save replaces, or null for a new row. */
  baseRow: Row | null;
  uploadPhoto: (photo: AnyPhoto) => Promise<string>;
}

/** How the save flow converts one type of content: Row → form Values → validated Output → Body. */
export interface ContentType<Row extends EditableRow, Values extends FieldValues, Output, Body> {
  /** As in "Delete article". */
  noun: string;
  /** What a deletion does, for its confirmation. */
  deletionMessage: string;
  resource: EditableResource<Row, Body>;
  schema: ZodType<Output, Values>;
  /** In the order that the form shows the fields. */
  fieldLabels: Record<keyof Values, string>;
  /** The form field that shows a request field's error, where their names differ. */
  formFieldNames?: Record<string, keyof Values>;
  /** Whether deleting `row` also deletes photos, which a later save can then no longer refer to. */
  hasPhotos?: (row: Row) => boolean;
  buildValues: (row: Row | null) => DefaultValues<Values>;
  buildBody: (output: Output, context: SaveContext<Row>) => Body | Promise<Body>;
}

export interface ContentSource<Row extends EditableRow, Values extends FieldValues, Output, Body> {
  contentType: ContentType<Row, Values, Output, Body>;
  /** Downloads the row's current version. Resolves to null for a row that does not exist yet. */
  fetchRow: () => Promise<Row | null>;
}
