import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

import { ApiError } from "@/api/ApiError";

/** The server's limit, checked here to save the upload. */
const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;

/**
 * Android greys out files of any other type. It reports a CSV as text/csv or
 * text/comma-separated-values, or with whichever type the sender of the file gave it.
 */
const CSV_MIME_TYPES = [
  "text/*",
  "application/csv",
  "application/x-csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];

/** Resolves to null if the user closes the picker. */
export async function pickCsvFile(): Promise<DocumentPickerAsset | null> {
  const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES });
  const file = assets?.[0] ?? null;
  if ((file?.size ?? 0) > MAX_FILE_BYTE_COUNT) {
    const message = "This file is larger than 5 MB. Split it and import each part.";
    throw new ApiError({ code: "file_too_large", message });
  }
  return file;
}
