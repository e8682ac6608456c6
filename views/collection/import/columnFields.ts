import type { ImportField } from "@/api/generated";

export const FIELD_OPTIONS: Record<ImportField, { label: string; description?: string }> = {
  ignored: { label: "Leave out" },
  notes: { label: "Notes", description: "Takes several columns, each with its heading" },
  crystal: { label: "Crystal", description: "Matched to the guide by any of its names" },
  custom_name: { label: "Name", description: "Your own name for the stone" },
  catalogue_number: { label: "Catalogue no." },
  category: { label: "Category" },
  locality: { label: "Locality", description: "Where it was found" },
  storage_location: { label: "Storage location", description: "Where you keep it" },
  acquired_on: { label: "Acquired on" },
  source: { label: "Source", description: "Who sold it or gave it to you" },
  price: { label: "Price" },
  currency: { label: "Currency" },
  weight_grams: { label: "Weight", description: "In grams, unless a unit is given" },
  weight_unit: { label: "Weight unit" },
  intention: { label: "Intention" },
  custom_crystal_name: {
    label: "Other crystal",
    description: "Kept as written, with no guide link",
  },
  created_at: { label: "Date added" },
  druzy_id: { label: "Druzy ID", description: "From a Druzy export" },
};

const REPEATABLE_FIELDS: ImportField[] = ["ignored", "notes"];
const NAMING_FIELDS: ImportField[] = ["crystal", "custom_name", "custom_crystal_name"];

/** Gives `field` to one column, and takes it from any other column that cannot share it. */
export function assignField(
  fields: ImportField[],
  columnIndex: number,
  field: ImportField,
): ImportField[] {
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !REPEATABLE_FIELDS.includes(field) ? "ignored" : currentField;
  });
}

export function hasNamingField(fields: ImportField[]): boolean {
  return fields.some((field) => NAMING_FIELDS.includes(field));
}
