import type { Practice } from "@/api/generated";
import type { VendorQuery } from "@/hooks/vendors";

export interface VendorFilters {
  searchText: string;
  practices: Practice[];
  crystalId?: string;
}

export const NO_VENDOR_FILTERS: VendorFilters = { searchText: "", practices: [] };

/** An unset filter is undefined. `false` would ask for the vendors that lack a badge. */
export function buildVendorQuery({ searchText, practices, crystalId }: VendorFilters): VendorQuery {
  return {
    search: searchText.trim() || undefined,
    crystalId,
    ethicalSourcing: practices.includes("ethical_sourcing") || undefined,
    sustainability: practices.includes("sustainability") || undefined,
    transparency: practices.includes("transparency") || undefined,
  };
}
