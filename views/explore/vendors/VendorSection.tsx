import { type ReactNode, useState } from "react";

import { VendorFilterBar } from "./VendorFilterBar";
import { VendorList } from "./VendorList";
import { buildVendorQuery, NO_VENDOR_FILTERS } from "./vendorFilters";

import { useDebouncedValue } from "@/hooks/useDebouncedValue";

export function VendorSection(): ReactNode {
  const [filters, setFilters] = useState(NO_VENDOR_FILTERS);
  const searchText = useDebouncedValue(filters.searchText);

  return (
    <>
      <VendorFilterBar filters={filters} onChange={setFilters} />
      <VendorList
        vendorQuery={buildVendorQuery({ ...filters, searchText })}
        onClearFilters={() => setFilters(NO_VENDOR_FILTERS)}
      />
    </>
  );
}
